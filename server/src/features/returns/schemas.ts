import { z } from '@hono/zod-openapi';
import { limits, payMethods } from '@tiemloc/domain';
import { amountSchema, createListSchema, decimalSchema, idSchema, instantSchema } from '../../http/schemas';
import { storedInvoiceStatuses } from '../invoices/tables';

export const returnInputSchema = z
  .object({
    id: idSchema,
    lines: createListSchema(z.object({ lineIndex: z.int(), qty: decimalSchema }), limits.linesPerSale),
    restocks: z.boolean(),
    creditVnd: amountSchema.default(0).describe("Deducted from the debt of the sale's customer; capped at the refund"),
    payMethod: z.enum(payMethods),
    createdAt: instantSchema,
  })
  .openapi('ReturnInput');

const returnLineSchema = z.object({
  lineIndex: z.int(),
  qty: z.number(),
  itemId: z.string().nullable(),
  name: z.string(),
  unit: z.string().nullable(),
  factor: z.number(),
  refundVnd: z.int(),
  vatVnd: z.int(),
  costOfGoodsVnd: z.int().nullable(),
});

export const saleReturnSchema = z
  .object({
    id: z.string(),
    saleId: z.string(),
    receiptNumber: z.string().nullable(),
    customerId: z.string().nullable(),
    lines: z.array(returnLineSchema),
    restocks: z.boolean(),
    totalVnd: z.int(),
    creditVnd: z.int(),
    payMethod: z.enum(payMethods),
    adjustmentStatus: z.enum(storedInvoiceStatuses).optional().describe('Absent without an adjustment invoice'),
    createdAt: z.iso.datetime(),
  })
  .openapi('SaleReturn');

export const saleReturnListSchema = z.object({ returns: z.array(saleReturnSchema) }).openapi('SaleReturnList');

export type SaleReturnRecord = z.infer<typeof saleReturnSchema>;
