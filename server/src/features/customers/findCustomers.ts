import type { DebtEntry } from '@tiemloc/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { Customer } from './schemas';
import { customers, debtEntries } from './tables';

export function findCustomers(database: Queryable, shopId: string, ids: string[]): Promise<Customer[]> {
  return database
    .select({ id: customers.id, name: customers.name, phone: customers.phone })
    .from(customers)
    .where(and(eq(customers.shopId, shopId), equalsAny(customers.id, ids)));
}

export async function findDebtEntries(database: Queryable, shopId: string, ids: string[]): Promise<DebtEntry[]> {
  const { shopId: shopIdColumn, ...columns } = getTableColumns(debtEntries);
  const rows = await database
    .select(columns)
    .from(debtEntries)
    .where(and(eq(shopIdColumn, shopId), equalsAny(debtEntries.id, ids)));
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
