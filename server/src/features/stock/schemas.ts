import { z } from '@hono/zod-openapi';
import { limits } from '@tiemloc/domain';
import { decimalSchema, idSchema, instantSchema } from '../../http/schemas';
import { purchaseSchema } from '../purchases/schemas';
import { stockMovements } from './tables';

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

const stockMovementSchema = z
  .object({
    sourceId: z.string(),
    kind: z.enum(stockMovements.kind.enumValues),
    stockThousandths: z.int(),
    /** The item's stock after the movement. */
    balanceThousandths: z.int(),
    createdAt: z.iso.datetime(),
    /** Set when the source is a sale that has one. */
    receiptNumber: z.string().nullable(),
    /** Set when the source is a purchase from outside the catalog. */
    purchase: z.object(purchaseSchema.shape).nullable(),
  })
  .openapi('StockMovement');

export const stockHistoryQuerySchema = z.object({
  // A row number can be below 1, because an older release that runs during an upgrade does not count its movements.
  cursor: z.coerce.number().int().optional().openapi({ type: 'integer' }),
});

export const stockHistoryPageSchema = z
  .object({ movements: z.array(stockMovementSchema), nextCursor: z.int().nullable() })
  .openapi('StockHistoryPage');

export type StockHistoryPage = z.infer<typeof stockHistoryPageSchema>;
export type StockCount = z.infer<typeof stockCountSchema>;
export type StockLevel = z.infer<typeof stockLevelSchema>;
