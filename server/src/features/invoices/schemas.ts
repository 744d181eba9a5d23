import { z } from '@hono/zod-openapi';
import { invoiceForms, limits } from '@tiemloc/domain';
import { createTextSchema, idSchema } from '../../http/schemas';
import { taxCodeSchema } from '../shops/schemas';
import { adjustmentReasons } from './InvoiceDocument';
import { storedInvoiceStatuses } from './tables';

const MAX_INVOICE_NUMBER = 99_999_999;

const statusSchema = z.enum(storedInvoiceStatuses);

export const invoiceInputSchema = z
  .object({
    saleId: idSchema,
    buyerName: createTextSchema(limits.nameLength)
      .nullish()
      .describe('On a retry, omit it to keep the buyer, or send null to remove the buyer'),
    buyerTaxCode: taxCodeSchema.nullish(),
    buyerAddress: createTextSchema(limits.addressLength).nullish(),
  })
  .refine(input => Boolean(input.buyerName) || !(input.buyerTaxCode ?? input.buyerAddress), {
    path: ['buyerName'],
    error: 'Required with buyerTaxCode or buyerAddress',
  })
  .openapi('InvoiceInput');

const invoiceLineSchema = z
  .object({
    name: z.string(),
    unit: z.string().nullable(),
    qty: z.number(),
    unitPriceVnd: z.number().describe('On a VAT invoice: without VAT, with up to 4 decimals'),
    discountVnd: z.int(),
    amountVnd: z.int(),
    vatRate: z.int().nullable().describe('Null on a sales invoice'),
    vatVnd: z.int(),
  })
  .openapi('InvoiceLine');

const summaryShape = {
  id: z.string(),
  shopId: z.string(),
  saleId: z.string(),
  status: statusSchema,
  form: z.enum(invoiceForms),
  series: z.string(),
  number: z.string().nullable().describe('Null until the invoice is issued'),
  authorityCode: z.string().nullable(),
  errorMessage: z.string().nullable(),
  pdfUrl: z.string().nullable(),
  buyerName: z.string().nullable(),
  buyerTaxCode: z.string().nullable(),
  buyerAddress: z.string().nullable(),
  amountVnd: z.int(),
  vatVnd: z.int(),
  totalVnd: z.int(),
  adjustmentReason: z.enum(adjustmentReasons).optional().describe('Only on an adjustment invoice'),
  issuedAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
};

const invoiceSummarySchema = z.object(summaryShape).openapi('InvoiceSummary');

export const invoiceSchema = z
  .object({ ...summaryShape, lines: z.array(invoiceLineSchema), adjustments: z.array(invoiceSummarySchema) })
  .openapi('Invoice');

export const invoicesQuerySchema = z.object({
  status: statusSchema.optional(),
  cursor: z.coerce.number().int().min(1).optional().openapi({ type: 'integer' }),
});

export const invoicePageSchema = z
  .object({
    invoices: z.array(invoiceSummarySchema),
    nextCursor: z.int().nullable(),
    pendingCount: z.int(),
    rejectedCount: z.int(),
  })
  .openapi('InvoicePage');

export const invoiceKeySchema = z.object({
  sellerTaxCode: taxCodeSchema,
  form: z.enum(invoiceForms),
  series: z.string().regex(/^C\d\d[A-Z]{3}$/),
  number: z.coerce.number().int().min(1).max(MAX_INVOICE_NUMBER).openapi({ type: 'integer' }),
});

export const archivedInvoiceSchema = z.object({ xml: z.string() }).openapi('ArchivedInvoice');

export type InvoiceInput = z.infer<typeof invoiceInputSchema>;
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;
export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoicesQuery = z.infer<typeof invoicesQuerySchema>;
export type InvoicePage = z.infer<typeof invoicePageSchema>;
