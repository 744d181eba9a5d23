import { and, eq, max, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { InvoiceKey } from './InvoiceDocument';
import { invoiceArchive, invoices } from './tables';

type NumberedTable = typeof invoices | typeof invoiceArchive;
type NumberSequence = Omit<InvoiceKey, 'number'>;

export function matchSequence(table: NumberedTable, { sellerTaxCode, form, series }: NumberSequence): SQL | undefined {
  return and(eq(table.sellerTaxCode, sellerTaxCode), eq(table.form, form), eq(table.series, series));
}

async function findLastNumber(
  transaction: Transaction,
  table: NumberedTable,
  sequence: NumberSequence,
): Promise<number> {
  const rows = await transaction
    .select({ lastNumber: max(table.number) })
    .from(table)
    .where(matchSequence(table, sequence));
  return getOnlyRow(rows).lastNumber ?? 0;
}

/**
 * Numbers belong to the seller's tax code, which several shops can share and a deleted shop leaves behind. The lock
 * lasts until the transaction has stored the number, and the archive holds the numbers of deleted shops.
 */
export async function allocateInvoiceNumber(transaction: Transaction, sequence: NumberSequence): Promise<number> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${sequence.sellerTaxCode}, 0))`);
  const lastStoredNumber = await findLastNumber(transaction, invoices, sequence);
  const lastArchivedNumber = await findLastNumber(transaction, invoiceArchive, sequence);
  return Math.max(lastStoredNumber, lastArchivedNumber) + 1;
}
