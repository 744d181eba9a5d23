import { z } from '@hono/zod-openapi';
import {
  discountTypes,
  limits,
  normalizeVoucherCode,
  shopVoucherStatuses,
  tiers,
  VOUCHER_CODE_MAX_LENGTH,
} from '@tiemloc/domain';
import { amountSchema, createTextSchema, dateSchema } from '../../http/schemas';

const MAX_USES = 1_000_000_000;

const typedCodeSchema = createTextSchema(VOUCHER_CODE_MAX_LENGTH).overwrite(normalizeVoucherCode);
const usesLeftSchema = z.int().min(0).max(MAX_USES);

const voucherTermsSchema = z.object({
  id: z.string(),
  code: z.string(),
  title: z.string(),
  discountType: z.enum(discountTypes),
  value: z.int(),
  minOrderVnd: z.int(),
  maxDiscountVnd: z.int().nullable(),
  minTier: z.enum(tiers),
  validFrom: z.iso.date(),
  validTo: z.iso.date(),
});

export const voucherSchema = z
  .object({ ...voucherTermsSchema.shape, usesLeft: z.int(), isListed: z.boolean() })
  .openapi('Voucher');

export const voucherListSchema = z.object({ vouchers: z.array(voucherSchema) }).openapi('VoucherList');

/** Its id is the voucher's id. */
export const shopVoucherSchema = z
  .object({ ...voucherTermsSchema.shape, status: z.enum(shopVoucherStatuses) })
  .openapi('ShopVoucher');

export const voucherClaimSchema = z.object({ code: typedCodeSchema }).openapi('VoucherClaim');

export const voucherCodeParamsSchema = z.object({ code: typedCodeSchema });

export const voucherInputSchema = z
  .object({
    code: typedCodeSchema.regex(/^[A-Z0-9-]+$/, 'Expected only letters A to Z, digits and hyphens'),
    title: createTextSchema(limits.nameLength),
    discountType: z.enum(discountTypes),
    value: amountSchema.min(1),
    minOrderVnd: amountSchema.default(0),
    maxDiscountVnd: amountSchema.min(1).nullable().default(null),
    minTier: z.enum(tiers).default('Member'),
    validFrom: dateSchema,
    validTo: dateSchema,
    usesLeft: usesLeftSchema,
    isListed: z.boolean().default(true),
  })
  .refine(input => input.validFrom <= input.validTo, { path: ['validTo'], message: 'Must not be before validFrom' })
  .refine(input => input.discountType === 'amount' || input.value <= 100, {
    path: ['value'],
    message: 'A percentage must be at most 100',
  })
  .refine(input => input.discountType === 'percent' || input.maxDiscountVnd === null, {
    path: ['maxDiscountVnd'],
    message: 'Applies only to discountType percent',
  })
  .openapi('VoucherInput');

export const voucherUpdateSchema = z
  .object({ usesLeft: usesLeftSchema, isListed: z.boolean() })
  .partial()
  .refine(update => Object.keys(update).length > 0, 'Expected usesLeft or isListed')
  .openapi('VoucherUpdate');

export type Voucher = z.infer<typeof voucherSchema>;
export type VoucherList = z.infer<typeof voucherListSchema>;
export type ShopVoucher = z.infer<typeof shopVoucherSchema>;
export type VoucherInput = z.infer<typeof voucherInputSchema>;
export type VoucherUpdate = z.infer<typeof voucherUpdateSchema>;
