import { allocateOrderDiscount, convertToThousandths, type StockTarget } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { runShopTransaction, type ShopTransaction } from '../changes/runShopTransaction';
import { getShopItem } from '../items/findItems';
import { items } from '../items/tables';
import { receiveStock } from '../stock/receiveStock';
import { reverseStockReceipt } from '../stock/reverseStockReceipt';
import { getOrder } from './findOrders';
import { saveProductLink } from './productLinks';
import type { OrderLine, PurchaseOrder } from './schemas';
import { updateOrder } from './updateOrder';

type LineReceipt = NonNullable<OrderLine['receipt']>;

/** An item that a receipt created, and that has neither a price nor stock, is a duplicate of the new target. */
async function deleteUnusedItem({ transaction, shopId, markChanged }: ShopTransaction, id: string): Promise<void> {
  const item = await getShopItem(transaction, shopId, id);
  if (item.needsPrice && item.stock === 0) {
    await transaction
      .update(items)
      .set({ deleted: true })
      .where(and(eq(items.shopId, shopId), eq(items.id, id)));
    markChanged('items', [id]);
  }
}

async function moveReceivedStock(
  shopTransaction: ShopTransaction,
  { qty, amountVnd, receipt }: { qty: number; amountVnd: number; receipt: LineReceipt },
  target: StockTarget,
  now: Date,
): Promise<LineReceipt> {
  const sourceId = randomUUID();
  await reverseStockReceipt(shopTransaction, {
    ...receipt,
    kind: 'relink',
    sourceId,
    reversedAt: now,
    amountVnd,
    stockThousandths: qty * convertToThousandths(receipt.factor),
  });
  const lines = [{ itemId: target.itemId, stockThousandths: qty * convertToThousandths(target.factor), amountVnd }];
  const { previousCostVnd, costVnd } = getOnlyRow(
    await receiveStock(shopTransaction, { sourceId, receivedAt: now, lines }),
  );
  if (receipt.itemId !== target.itemId) {
    await deleteUnusedItem(shopTransaction, receipt.itemId);
  }
  return { ...target, previousCostVnd, costVnd };
}

/** Links the line's product to an item for all later receipts. A line that was received moves its stock there. */
export function relinkOrderLine(
  { database, clock }: Dependencies,
  shopId: string,
  { id, productId }: { id: string; productId: string },
  target: StockTarget,
): Promise<PurchaseOrder> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const order = await getOrder(shopTransaction.transaction, shopId, id);
    const allocation = allocateOrderDiscount(order).find(({ line }) => line.productId === productId);
    if (!allocation) {
      throw createNotFoundError('A line with productId', productId);
    }
    if ((await getShopItem(shopTransaction.transaction, shopId, target.itemId)).deleted) {
      throw createNotFoundError('Item', target.itemId);
    }
    await saveProductLink(shopTransaction, productId, target);

    const { qty, receipt } = allocation.line;
    if (receipt === null || (receipt.itemId === target.itemId && receipt.factor === target.factor)) {
      return order;
    }
    const receivedLine = { qty, receipt, amountVnd: allocation.amountVnd };
    const newReceipt = await moveReceivedStock(shopTransaction, receivedLine, target, clock.now());
    const lines = order.lines.map(line => (line.productId === productId ? { ...line, receipt: newReceipt } : line));
    return updateOrder(shopTransaction, order, { lines });
  });
}
