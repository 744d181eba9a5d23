import { z } from '@hono/zod-openapi';
import { activityGroups, findProvince, limits, normalizeTaxCode, taxRegimes, tiers } from '@tiemloc/domain';
import { createNormalizedSchema, createTextSchema } from '../../http/schemas';

export const taxCodeSchema = createNormalizedSchema(
  normalizeTaxCode,
  'Expected a 12-digit ID number or a valid 10- or 13-digit tax code',
);

export const shopInputSchema = z
  .object({
    name: createTextSchema(limits.nameLength),
    ownerName: createTextSchema(limits.nameLength),
    province: z.string().refine(code => findProvince(code) !== undefined, 'Expected the two-digit code of a province'),
    address: createTextSchema(limits.addressLength),
    taxCode: taxCodeSchema.nullish(),
  })
  .openapi('ShopInput');

const bankAccountSchema = z.object({
  bankBin: z.string().regex(/^\d{6}$/),
  accountNumber: z.string().regex(/^[A-Za-z0-9]{1,19}$/),
  holderName: createTextSchema(limits.nameLength),
});

const shopSettingsShape = {
  bankAccount: bankAccountSchema.nullable(),
  taxRegime: z.enum(taxRegimes),
  activityGroup: z.enum(activityGroups),
  autoIssuesInvoices: z.boolean(),
};

export const shopUpdateSchema = z
  .object({ ...shopInputSchema.shape, ...shopSettingsShape })
  .partial()
  .openapi('ShopUpdate');

export const shopSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    ownerName: z.string(),
    taxCode: z.string().nullable(),
    province: z.string(),
    address: z.string(),
    ...shopSettingsShape,
    tier: z.enum(tiers),
    stampCount: z.int(),
    lifetimeStamps: z.int(),
  })
  .openapi('Shop');

export type BankAccount = z.infer<typeof bankAccountSchema>;
export type ShopInput = z.infer<typeof shopInputSchema>;
export type ShopUpdate = z.infer<typeof shopUpdateSchema>;
export type Shop = z.infer<typeof shopSchema>;
