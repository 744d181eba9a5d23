import { estimateHouseholdTax, getPeriodRange, getYear } from '@tiemloc/domain';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { mimeTypes, type FileDownload } from '../../http/fileResponse';
import { listDailyTotals } from '../revenue/findDailyTotals';
import { createRevenueBook } from './createRevenueBook';
import { loadTaxContext } from './loadTaxContext';
import { renderBookPdf } from './renderBookPdf';
import { renderBookXlsx } from './renderBookXlsx';
import type { BookQuery } from './schemas';

const bookRenderers = { pdf: renderBookPdf, xlsx: renderBookXlsx };

export async function exportRevenueBook(
  { database, clock }: Dependencies,
  shopId: string,
  { period, format }: BookQuery,
): Promise<FileDownload> {
  // One snapshot, so that a sale that syncs meanwhile cannot separate the total from its rows.
  const { context, days } = await database.transaction(
    async transaction => ({
      context: await loadTaxContext(transaction, shopId, getYear(period), clock.now()),
      days: await listDailyTotals(transaction, shopId, getPeriodRange(period)),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const estimate = estimateHouseholdTax(context, period);
  if (!estimate) {
    const message = `No household book applies to period ${period} with taxRegime ${context.shop.taxRegime}`;
    throw new ApiError(422, 'tax_book_unavailable', message);
  }
  const book = createRevenueBook(context, period, estimate, days);
  return {
    name: `${book.form}-${period}.${format}`,
    mimeType: mimeTypes[format],
    content: await bookRenderers[format](book),
  };
}
