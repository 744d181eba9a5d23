import {
  allocateOrderDiscount,
  convertToThousandths,
  findStockTarget,
  getBusinessDate,
  type StockTarget,
} from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies } from '../../dependencies';
import type { CatalogProduct } from '../catalog/schemas';
import type { ShopTransaction } from '../changes/runShopTransaction';
import type { Item } from '../items/schemas';
import { items } from '../items/tables';
import { addDailyTotals } from '../revenue/addDailyTotals';
import { awardStamps } from '../rewards/awardStamps';
import { receiveStock, type StockReceiptLine } from '../stock/receiveStock';
import { findTargetItems } from './findTargetItems';
import { findProductLinks, saveProductLink } from './productLinks';
import type { OrderLine, PurchaseOrder } from './schemas';
import { changeOrderStatus } from './updateOrder';

interface TargetedLine extends StockReceiptLine, StockTarget {
  line: OrderLine;
}

async function createLinkedItem(shopTransaction: ShopTransaction, product: CatalogProduct): Promise<Item> {
  const { transaction, shopId, markChanged } = shopTransaction;
  const { name, unit, category, barcode } = product;
  const fields = { name, unit, category, barcodes: barcode === null ? [] : [barcode] };
  const item = getOnlyRow(
    await transaction
      .insert(items)
      .values({ ...fields, shopId, id: randomUUID(), sellPriceVnd: 0, vatRate: 0, needsPrice: true })
      .returning(),
  );
  markChanged('items', [item.id]);
  await saveProductLink(shopTransaction, product.id, { itemId: item.id, factor: 1 });
  return item;
}

/** Finds each line's item by its stored link, then by barcode, and otherwise creates one. */
async function resolveStockTargets(shopTransaction: ShopTransaction, order: PurchaseOrder): Promise<TargetedLine[]> {
  const { transaction, shopId } = shopTransaction;
  const productIds = order.lines.map(line => line.productId);
  const links = await findProductLinks(transaction, shopId, productIds);
  const shopItems = await findTargetItems(transaction, shopId, order.lines, links);

  const targetedLines: TargetedLine[] = [];
  for (const { line, amountVnd } of allocateOrderDiscount(order)) {
    const link = links.find(({ id }) => id === line.productId);
    let target = findStockTarget(link, line.product.barcode, shopItems);
    if (!target) {
      const item = await createLinkedItem(shopTransaction, line.product);
      shopItems.push(item);
      target = { itemId: item.id, factor: 1 };
    }
    targetedLines.push({
      ...target,
      line,
      amountVnd,
      stockThousandths: line.qty * convertToThousandths(target.factor),
    });
  }
  return targetedLines;
}

/** Adds the goods to stock, awards the stamps, and counts the total as a purchase of today. */
export function receiveOrder(dependencies: Dependencies, shopId: string, id: string): Promise<PurchaseOrder> {
  return changeOrderStatus(dependencies, {
    shopId,
    id,
    status: 'received',
    actor: 'owner',
    applyEffects: async (shopTransaction, order, now) => {
      const lines = await resolveStockTargets(shopTransaction, order);
      const receivedLines = await receiveStock(shopTransaction, { sourceId: id, receivedAt: now, lines });
      await awardStamps(shopTransaction, order, now);
      await addDailyTotals(shopTransaction, [
        { date: getBusinessDate(now), totalsDelta: { purchasesVnd: order.totalVnd } },
      ]);
      return {
        lines: receivedLines.map(({ line, itemId, factor, previousCostVnd, costVnd }) => ({
          ...line,
          receipt: { itemId, factor, previousCostVnd, costVnd },
        })),
      };
    },
  });
}
