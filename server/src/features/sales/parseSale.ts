import { z } from '@hono/zod-openapi';
import { calculateSaleTotals, findSaleViolation } from '@tiemloc/domain';
import type { ErrorBody } from '../../http/ApiError';
import { createValidationError } from '../../http/createValidationError';
import { saleInputSchema, type Sale } from './schemas';

/** `id` is spelled as the client sent it, or empty when it sent none. */
export type ParsedSale = { id: string; sale: Required<Sale> } | { id: string; error: ErrorBody };

// These run once for each sale of a batch, so they are compiled.
const submittedIdSchema = z.compile(z.object({ id: z.string().max(100) }).catch({ id: '' }), { strict: true });
const compiledSaleSchema = z.compile(saleInputSchema, { strict: true });

/** Totals come from the submitted lines. The items' current prices are never consulted. */
export function parseSale(shopId: string, input: unknown): ParsedSale {
  const { id } = submittedIdSchema.parse(input);
  const { data, error } = compiledSaleSchema.safeParse(input);
  if (error) {
    return { id, error: createValidationError(error).toBody() };
  }
  const violation = findSaleViolation(data);
  if (violation) {
    return { id, error: violation };
  }
  const { totalVnd, vatVnd } = calculateSaleTotals(data);
  const { hasInvoiceDraft, ...fields } = data;
  const invoiceStatus = hasInvoiceDraft ? 'draft' : null;
  // On Node 20, a literal that adds properties after a leading spread is many times slower to build.
  return {
    id,
    sale: {
      shopId,
      totalVnd,
      vatVnd,
      status: 'completed',
      voidReason: null,
      invoiceId: null,
      invoiceStatus,
      ...fields,
    },
  };
}
