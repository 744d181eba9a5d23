import { isDeepStrictEqual } from 'node:util';
import { defineQuery } from '../../database/defineQuery';
import { bindRows, selectBoundRows } from '../../database/selectRows';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction, type ShopTransaction } from '../changes/runShopTransaction';
import { enqueueAutomaticInvoices } from '../invoices/automaticInvoices';
import { applySaleEffects } from './applySaleEffects';
import { findSales } from './findSales';
import { parseSale } from './parseSale';
import type { Sale, SaleResult } from './schemas';
import { sales } from './tables';

function isReplayOf(storedSale: Sale, sale: Sale): boolean {
  return storedSale.totalVnd === sale.totalVnd && isDeepStrictEqual(storedSale.lines, sale.lines);
}

const getInsertQuery = defineQuery('insert_sales', database => database.insert(sales).select(selectBoundRows(sales)));

async function insertSales(shopTransaction: ShopTransaction, newSales: Required<Sale>[]): Promise<void> {
  await getInsertQuery(shopTransaction.transaction).execute(bindRows<typeof sales>(newSales));
  await applySaleEffects(
    shopTransaction,
    'sale',
    newSales.map(sale => ({ sale, occurredAt: sale.createdAt })),
  );
  await enqueueAutomaticInvoices(
    shopTransaction,
    newSales.filter(sale => sale.invoiceStatus === null).map(sale => sale.id),
  );
}

/** Stores a batch in a fixed number of statements, and returns one result per input, in input order. */
export function syncSales({ database }: Dependencies, shopId: string, inputs: unknown[]): Promise<SaleResult[]> {
  const parsedSales = inputs.map(input => parseSale(shopId, input));
  const validIds = parsedSales.flatMap(parsed => ('sale' in parsed ? [parsed.sale.id] : []));

  return runShopTransaction(database, shopId, async shopTransaction => {
    const storedSales = await findSales(shopTransaction.transaction, shopId, validIds);
    const knownSales = new Map(storedSales.map(sale => [sale.id, sale]));
    const newSales: Required<Sale>[] = [];

    const results = parsedSales.map((parsed): SaleResult => {
      if ('error' in parsed) {
        return { id: parsed.id, status: 'rejected', error: parsed.error };
      }
      const { id, sale } = parsed;
      const knownSale = knownSales.get(sale.id);
      if (!knownSale) {
        knownSales.set(sale.id, sale);
        newSales.push(sale);
      } else if (!isReplayOf(knownSale, sale)) {
        const error = new ApiError(409, 'sale_conflict', `Sale ${id} is already stored with different lines`);
        return { id, status: 'rejected', error: error.toBody() };
      }
      return { id, status: 'accepted' };
    });

    if (newSales.length > 0) {
      await insertSales(shopTransaction, newSales);
    }
    return results;
  });
}
