import { z } from '@hono/zod-openapi';
import { limits } from '@tiemloc/domain';
import { decimalSchema, idSchema, instantSchema } from '../../http/schemas';

export const stockCountSchema = z
  .object({
    id: idSchema,
    /** The counted quantity minus the stock that the device showed. */
    differenceQty: decimalSchema.min(-limits.baseQty).max(limits.baseQty),
    createdAt: instantSchema,
  })
  .openapi('StockCount');

export const stockLevelSchema = z
  .object({
    /** The item's id. */
    id: z.string(),
    stockThousandths: z.int(),
    saleCount: z.int(),
    costVnd: z.int().nullable(),
  })
  .openapi('StockLevel');

export type StockCount = z.infer<typeof stockCountSchema>;
export type StockLevel = z.infer<typeof stockLevelSchema>;
