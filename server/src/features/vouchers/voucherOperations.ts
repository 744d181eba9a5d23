import { asc, desc, eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { Voucher, VoucherInput, VoucherUpdate } from './schemas';
import { vouchers } from './tables';

export function listVouchers(database: Queryable): Promise<Voucher[]> {
  return database.select().from(vouchers).orderBy(desc(vouchers.validTo), asc(vouchers.code));
}

/** Repeating the same terms returns the stored voucher, without resetting usesLeft. */
export async function createVoucher(database: Queryable, input: VoucherInput): Promise<Voucher> {
  await database.insert(vouchers).values(input).onConflictDoNothing();
  const voucher = getOnlyRow(await database.select().from(vouchers).where(eq(vouchers.code, input.code)));
  const { usesLeft, isListed, ...terms } = input;
  if (!isDeepStrictEqual({ ...voucher, ...terms }, voucher)) {
    throw new ApiError(409, 'voucher_code_taken', `A voucher with code ${input.code} exists with different terms`);
  }
  return voucher;
}

export async function updateVoucher(database: Queryable, code: string, update: VoucherUpdate): Promise<Voucher> {
  const [voucher] = await database.update(vouchers).set(update).where(eq(vouchers.code, code)).returning();
  if (!voucher) {
    throw createNotFoundError('Voucher', code);
  }
  return voucher;
}
