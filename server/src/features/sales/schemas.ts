import { z } from '@hono/zod-openapi';
import { invoiceStatuses, limits, payMethods } from '@tiemloc/domain';
import { errorSchema } from '../../http/routeParts';
import {
  amountSchema,
  createListSchema,
  createTextSchema,
  dateSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  priceSchema,
} from '../../http/schemas';
import { factorSchema, vatRateSchema } from '../items/schemas';

const sourceSchema = z.enum(['manual', 'voice']);

const saleLineInputSchema = z
  .object({
    itemId: idSchema.nullable().default(null),
    name: createTextSchema(limits.nameLength),
    unit: createTextSchema(limits.unitLength).nullable().default(null),
    factor: factorSchema.default(1),
    qty: decimalSchema,
    unitPriceVnd: priceSchema,
    vatRate: vatRateSchema,
    discountVnd: amountSchema.default(0),
    costVnd: priceSchema.nullable().default(null),
  })
  .openapi('SaleLineInput');

export const saleInputSchema = z
  .object({
    id: idSchema,
    receiptNumber: createTextSchema(limits.receiptNumberLength).nullable().default(null),
    lines: createListSchema(saleLineInputSchema, limits.linesPerSale),
    discountVnd: amountSchema.default(0),
    creditVnd: amountSchema.default(0),
    customerId: idSchema.nullable().default(null),
    payMethod: z.enum(payMethods),
    source: sourceSchema,
    createdAt: instantSchema,
    hasInvoiceDraft: z
      .boolean()
      .optional()
      .describe('The owner issues the invoice, so automatic issuing skips the sale'),
  })
  .openapi('SaleInput');

/** Elements are validated one by one in syncSales, so that an invalid sale fails only itself. */
export const saleBatchSchema = z
  .object({
    sales: z
      .array(z.unknown())
      .max(limits.salesPerBatch)
      .openapi({ type: 'array', items: { $ref: '#/components/schemas/SaleInput' }, maxItems: limits.salesPerBatch }),
  })
  .openapi('SaleBatch');

const saleResultSchema = z
  .object({ id: z.string(), status: z.enum(['accepted', 'rejected']), error: errorSchema.optional() })
  .openapi('SaleResult');

export const saleResultsSchema = z.object({ results: z.array(saleResultSchema) }).openapi('SaleResults');

const saleLineSchema = z
  .object({
    itemId: z.string().nullable(),
    name: z.string(),
    unit: z.string().nullable(),
    factor: z.number().describe('Base units in one sold unit'),
    qty: z.number(),
    unitPriceVnd: z.int(),
    vatRate: vatRateSchema,
    discountVnd: z.int(),
    costVnd: z.int().nullable().describe('The cost of one base unit, or null when unknown'),
  })
  .openapi('SaleLine');

export const saleSchema = z
  .object({
    id: z.string(),
    shopId: z.string(),
    receiptNumber: z.string().nullable(),
    lines: z.array(saleLineSchema),
    discountVnd: z.int(),
    totalVnd: z.int(),
    vatVnd: z.int(),
    creditVnd: z.int(),
    customerId: z.string().nullable(),
    payMethod: z.enum(payMethods),
    source: sourceSchema,
    status: z.enum(['completed', 'voided']),
    voidReason: z.string().nullable(),
    invoiceId: z.string().nullish(),
    invoiceStatus: z.enum(invoiceStatuses).nullish(),
    createdAt: z.iso.datetime(),
  })
  .openapi('Sale');

export const salesQuerySchema = z.object({ date: dateSchema });
export const saleListSchema = z.object({ sales: z.array(saleSchema) }).openapi('SaleList');
export const voidRequestSchema = z.object({ reason: createTextSchema(limits.reasonLength) }).openapi('VoidRequest');

export type SaleInput = z.infer<typeof saleInputSchema>;
export type SaleResult = z.infer<typeof saleResultSchema>;
export type SaleLine = z.infer<typeof saleLineSchema>;
export type Sale = z.infer<typeof saleSchema>;
