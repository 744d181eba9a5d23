import { z } from '@hono/zod-openapi';
import { debtKinds, limits, manualDebtKinds, normalizePhone, payMethods } from '@tiemloc/domain';
import { amountSchema, createNormalizedSchema, createTextSchema, idSchema, instantSchema } from '../../http/schemas';

export const customerInputSchema = z
  .object({
    name: createTextSchema(limits.nameLength),
    phone: createNormalizedSchema(normalizePhone, 'Must be a Vietnamese mobile number').nullable().default(null),
  })
  .openapi('CustomerInput');

export const customerSchema = z
  .object({ id: z.string(), name: z.string(), phone: z.string().nullable() })
  .openapi('Customer');

export const debtEntryInputSchema = z
  .object({
    id: idSchema,
    customerId: idSchema,
    kind: z.enum(manualDebtKinds),
    amountVnd: amountSchema.min(1),
    payMethod: z.enum(payMethods).optional().describe('For a repayment; cash by default'),
    note: createTextSchema(limits.reasonLength).nullish(),
    createdAt: instantSchema,
  })
  .openapi('DebtEntryInput');

export const debtEntrySchema = z
  .object({
    id: z.string(),
    customerId: z.string(),
    kind: z.enum(debtKinds),
    amountVnd: z.int().describe('Positive when the debt grows, negative when it falls'),
    payMethod: z.enum(payMethods).nullable(),
    saleId: z.string().nullable(),
    note: z.string().nullable(),
    voided: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .openapi('DebtEntry');

export type CustomerInput = z.infer<typeof customerInputSchema>;
export type Customer = z.infer<typeof customerSchema>;
