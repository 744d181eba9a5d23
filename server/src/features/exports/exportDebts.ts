import { formatPhone, type DebtKind } from '@tiemloc/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { renderXlsx } from '../../documents/renderXlsx';
import { customers, debtEntries } from '../customers/tables';
import { createTableSheet, createTimeColumns, payMethodLabels, type ExportColumn } from './createTableSheet';

type ExportedEntry = typeof debtEntries.$inferSelect & { name: string | null; phone: string | null };
type Balance = Pick<ExportedEntry, 'name' | 'phone'> & { debtVnd: number };

const kindLabels: Record<DebtKind, string> = {
  opening: 'Ghi nợ',
  repayment: 'Trả nợ',
  sale: 'Mua chịu',
  return: 'Trả hàng',
};

const balanceColumns: ExportColumn<Balance>[] = [
  { header: 'Khách hàng', width: 30, getValue: balance => balance.name },
  { header: 'Điện thoại', width: 16, getValue: balance => balance.phone && formatPhone(balance.phone) },
  { header: 'Còn nợ', width: 16, getValue: balance => balance.debtVnd },
];

const entryColumns: ExportColumn<ExportedEntry>[] = [
  ...createTimeColumns(),
  { header: 'Khách hàng', width: 30, getValue: entry => entry.name },
  { header: 'Nội dung', width: 12, getValue: entry => kindLabels[entry.kind] },
  { header: 'Nợ tăng, giảm', width: 16, getValue: entry => entry.amountVnd },
  { header: 'Trả bằng', width: 14, getValue: entry => entry.payMethod && payMethodLabels[entry.payMethod] },
  { header: 'Ghi chú', width: 40, getValue: entry => entry.note },
];

/** The largest debt comes first. */
function calculateBalances(entries: readonly ExportedEntry[]): Balance[] {
  const balances = new Map<string, Balance>();
  for (const { customerId, name, phone, amountVnd } of entries) {
    balances.set(customerId, { name, phone, debtVnd: (balances.get(customerId)?.debtVnd ?? 0) + amountVnd });
  }
  return [...balances.values()].sort((a, b) => b.debtVnd - a.debtVnd);
}

export async function exportDebts({ database }: Dependencies, shopId: string): Promise<Buffer> {
  const entries = await database
    .select({ ...getTableColumns(debtEntries), name: customers.name, phone: customers.phone })
    .from(debtEntries)
    .leftJoin(customers, and(eq(customers.shopId, debtEntries.shopId), eq(customers.id, debtEntries.customerId)))
    .where(and(eq(debtEntries.shopId, shopId), eq(debtEntries.voided, false)))
    .orderBy(debtEntries.createdAt, debtEntries.id);
  return renderXlsx([
    createTableSheet('Sổ nợ', balanceColumns, calculateBalances(entries)),
    createTableSheet('Lịch sử', entryColumns, entries),
  ]);
}
