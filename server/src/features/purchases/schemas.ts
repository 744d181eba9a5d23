import { z } from '@hono/zod-openapi';
import { limits } from '@tiemloc/domain';
import { amountSchema, createTextSchema, decimalSchema, idSchema, instantSchema } from '../../http/schemas';
import { factorSchema } from '../items/schemas';

export const purchaseInputSchema = z
  .object({
    id: idSchema,
    itemId: idSchema,
    unit: createTextSchema(limits.unitLength),
    factor: factorSchema,
    qty: decimalSchema.positive().max(limits.qty),
    /** What the shop paid for the whole quantity. */
    amountVnd: amountSchema,
    createdAt: instantSchema,
  })
  .openapi('PurchaseInput');

export const purchaseSchema = z
  .object({
    ...purchaseInputSchema.shape,
    previousCostVnd: z.int().nullable(),
    costVnd: z.int(),
    voided: z.boolean(),
  })
  .openapi('Purchase');

export const purchaseVoidSchema = z.object({ voidedAt: instantSchema }).openapi('PurchaseVoid');

export type PurchaseInput = z.infer<typeof purchaseInputSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type PurchaseVoid = z.infer<typeof purchaseVoidSchema>;
