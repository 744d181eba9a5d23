import {
  calculateStamps,
  convertToThousandths,
  findStockTarget,
  getBusinessDate,
  getTier,
  isOrderTransitionAllowed,
  type OrderActor,
  type OrderStatus,
  type StockTarget,
} from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import type { OrderLine, PurchaseOrder } from '../../../src/shared/api/generated';
import { createItemRecord } from '../../../src/shared/redux/items/createItemRecord';
import type { ShopData } from '../ShopData';
import { HttpError, type Handlers } from '../types';

export function setOrderStatus(
  shop: ShopData,
  id: string,
  status: OrderStatus,
  actor: OrderActor,
  now: Date,
): PurchaseOrder {
  const order = shop.get('purchaseOrders', id);
  if (!isOrderTransitionAllowed(order.status, status, actor)) {
    throw new HttpError(409, 'order_status_conflict', { status: order.status });
  }
  const statusHistory = [...order.statusHistory, { status, at: now.toISOString() }];
  return shop.put('purchaseOrders', { ...order, status, statusHistory });
}

export function setLifetimeStamps(shop: ShopData, lifetimeStamps: number): void {
  shop.put('shops', { ...shop.details, lifetimeStamps, stampCount: lifetimeStamps, tier: getTier(lifetimeStamps) });
}

function resolveStockTarget(shop: ShopData, { product }: OrderLine): StockTarget {
  const items = shop.list('items').filter(item => !item.deleted);
  const target = findStockTarget(shop.find('productLinks', product.id), product.barcode, items);
  if (target) {
    return target;
  }
  const item = createItemRecord(randomUUID(), { name: product.name, unit: product.unit, sellPriceVnd: 0, vatRate: 0 });
  shop.put('items', { ...item, needsPrice: true });
  return shop.put('productLinks', { id: product.id, itemId: item.id, factor: 1 });
}

/** Costs are left to the real server's tests. */
function receiveLine(shop: ShopData, line: OrderLine, { itemId, factor }: StockTarget): OrderLine {
  if (line.receipt) {
    shop.addStock(line.receipt.itemId, -line.qty * convertToThousandths(line.receipt.factor));
  }
  shop.addStock(itemId, line.qty * convertToThousandths(factor));
  return { ...line, receipt: { itemId, factor, previousCostVnd: null, costVnd: line.unitPriceVnd } };
}

export const orderHandlers = {
  listOrderProducts: ({ id }, { server, shop }) => ({
    products: shop.get('purchaseOrders', id).lines.flatMap(line => server.catalogProducts.get(line.productId) ?? []),
  }),

  cancelOrder({ id }, { server, shop }) {
    const order = shop.get('purchaseOrders', id);
    if (order.status === 'cancelled') {
      return order;
    }
    const cancelledOrder = setOrderStatus(shop, id, 'cancelled', 'owner', server.clock.now());
    if (order.voucherId !== null) {
      shop.put('shopVouchers', { ...shop.get('shopVouchers', order.voucherId), status: 'owned' });
    }
    return cancelledOrder;
  },

  receiveOrder({ id }, { server, shop }) {
    if (shop.get('purchaseOrders', id).status === 'received') {
      return shop.get('purchaseOrders', id);
    }
    const now = server.clock.now();
    const order = setOrderStatus(shop, id, 'received', 'owner', now);
    const stamps = calculateStamps(order.totalVnd);
    if (stamps > 0) {
      shop.put('stampEvents', { id, orderId: id, stamps, at: now.toISOString() });
      setLifetimeStamps(shop, shop.details.lifetimeStamps + stamps);
    }
    shop.addTotals(getBusinessDate(now), { purchasesVnd: order.totalVnd });
    const lines = order.lines.map(line => receiveLine(shop, line, resolveStockTarget(shop, line)));
    return shop.put('purchaseOrders', { ...order, lines });
  },

  relinkOrderLine({ id, productId, stockTarget }, { shop }) {
    const order = shop.get('purchaseOrders', id);
    shop.put('productLinks', { id: productId, ...stockTarget });
    const lines = order.lines.map(line =>
      line.productId === productId && line.receipt ? receiveLine(shop, line, stockTarget) : line,
    );
    return shop.put('purchaseOrders', { ...order, lines });
  },
} satisfies Handlers;
