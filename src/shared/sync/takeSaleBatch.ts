import type { SaleInput } from '../api/generated';
import type { OutboxEntry } from './OutboxEntry';

// The two limits keep a batch well under the server's body limit, and quick on a slow connection.
const MAX_SALES_PER_BATCH = 100;
const MAX_LINES_PER_BATCH = 1000;

export type SaleEntryBatch = { entry: OutboxEntry; sale: SaleInput }[];

function getSale({ request }: OutboxEntry): SaleInput | undefined {
  return request.endpoint === 'syncSales' ? request.args.saleBatch.sales[0] : undefined;
}

/** Returns the sales at the front of the pending entries, which upload as one request. */
export function takeSaleBatch(pendingEntries: OutboxEntry[]): SaleEntryBatch {
  const batch = [];
  let lineCount = 0;
  for (const entry of pendingEntries.slice(0, MAX_SALES_PER_BATCH)) {
    const sale = getSale(entry);
    if (!sale || lineCount >= MAX_LINES_PER_BATCH) {
      break;
    }
    lineCount += sale.lines.length;
    batch.push({ entry, sale });
  }
  return batch;
}
