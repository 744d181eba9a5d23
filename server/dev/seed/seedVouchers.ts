import { addDays, getBusinessDate } from '@tiemloc/domain';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies';
import { claimVoucher } from '../../src/features/vouchers/claimVoucher';
import { voucherInputSchema } from '../../src/features/vouchers/schemas';
import { vouchers } from '../../src/features/vouchers/tables';
import { createVoucher } from '../../src/features/vouchers/voucherOperations';

/** The demo shop owns this one. */
const CLAIMED_CODE = 'LOC50';

const demoVouchers = [
  {
    code: CLAIMED_CODE,
    title: 'Quà tiệm quen',
    discountType: 'amount',
    value: 50_000,
    minOrderVnd: 1_000_000,
    dayCount: 21,
  },
  {
    code: 'TET5',
    title: 'Nhập hàng Tết',
    discountType: 'percent',
    value: 5,
    minOrderVnd: 500_000,
    maxDiscountVnd: 150_000,
    dayCount: 26,
  },
  {
    code: 'BAC100',
    title: 'Riêng hạng Bạc',
    discountType: 'amount',
    value: 100_000,
    minOrderVnd: 3_000_000,
    minTier: 'Silver',
    dayCount: 45,
  },
  {
    code: 'VANG8',
    title: 'Riêng hạng Vàng',
    discountType: 'percent',
    value: 8,
    maxDiscountVnd: 400_000,
    minTier: 'Gold',
    dayCount: 60,
  },
  { code: 'MOTIEM', title: 'Mừng mở tiệm', discountType: 'amount', value: 30_000, isListed: false, dayCount: 365 },
];

export async function seedVouchers(dependencies: Dependencies, shopId: string): Promise<void> {
  const { database, clock } = dependencies;
  if ((await database.$count(vouchers, eq(vouchers.code, CLAIMED_CODE))) > 0) {
    return;
  }
  const today = getBusinessDate(clock.now());
  for (const { dayCount, ...terms } of demoVouchers) {
    const input = { ...terms, validFrom: today, validTo: addDays(today, dayCount), usesLeft: 10_000 };
    await createVoucher(database, voucherInputSchema.parse(input));
  }
  await claimVoucher(dependencies, shopId, CLAIMED_CODE);
}
