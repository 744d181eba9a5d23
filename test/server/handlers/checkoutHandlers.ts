import {
  calculateOrderTotals,
  findOrderQuantityError,
  findVoucherViolation,
  groupBySupplier,
  type AppliedVoucher,
  type SupplierGroup,
} from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import type { Checkout, OrderLine, PurchaseOrder } from '../../../src/shared/api/generated';
import type { ShopData } from '../ShopData';
import { HttpError, type Handlers, type RequestContext } from '../types';
import { getVoucherContext } from './voucherHandlers';

const ordersByKeyByShop = new WeakMap<ShopData, Map<string, PurchaseOrder[]>>();

function serializeQuantities(lines: readonly { productId: string; qty: number }[]): string {
  return String(lines.map(({ productId, qty }) => `${productId}:${qty}`).sort());
}

function loadLines(checkout: Checkout, { server }: RequestContext): OrderLine[] {
  return checkout.lines.map(({ productId, qty, unitPriceVnd }) => {
    const product = server.catalogProducts.get(productId);
    if (!product) {
      throw new HttpError(404, 'not_found');
    }
    const details = { changedLines: [{ productId, product }] };
    if (!product.active || product.priceVnd !== (unitPriceVnd ?? product.priceVnd)) {
      throw new HttpError(409, 'cart_changed', details);
    }
    if (findOrderQuantityError(qty, product)) {
      throw new HttpError(422, 'order_quantity_invalid', details);
    }
    return { productId, name: product.name, qty, unitPriceVnd: product.priceVnd, product, receipt: null };
  });
}

function redeemVoucher(
  { voucherId, voucherSupplierId }: Checkout,
  groups: SupplierGroup<OrderLine>[],
  context: RequestContext,
): AppliedVoucher | null {
  const group = groups.find(({ supplierId }) => supplierId === (voucherSupplierId ?? supplierId));
  if (!voucherId || !group) {
    return null;
  }
  const voucher = context.shop.get('shopVouchers', voucherId);
  const violation = findVoucherViolation(voucher, group.subtotalVnd, getVoucherContext(context));
  if (violation) {
    throw new HttpError(409, violation.code, violation.details);
  }
  context.shop.put('shopVouchers', { ...voucher, status: 'used' });
  return { voucher, supplierId: group.supplierId };
}

function createOrders(checkout: Checkout, context: RequestContext): PurchaseOrder[] {
  const { server, shop } = context;
  const groups = groupBySupplier(loadLines(checkout, context));
  const applied = redeemVoucher(checkout, groups, context);
  const createdAt = server.clock.now().toISOString();
  return groups.map(group =>
    shop.put('purchaseOrders', {
      id: randomUUID(),
      shopId: shop.id,
      number: shop.list('purchaseOrders').length + 1,
      supplierId: group.supplierId,
      supplierName: group.lines[0].product.supplierName,
      lines: group.lines,
      ...calculateOrderTotals([group], applied),
      voucherId: group.supplierId === applied?.supplierId ? applied.voucher.id : null,
      payMethod: checkout.payMethod ?? 'cash',
      status: 'placed',
      statusHistory: [{ status: 'placed', at: createdAt }],
      cancelReason: null,
      createdAt,
    }),
  );
}

export const checkoutHandlers = {
  placeOrders({ checkout, 'Idempotency-Key': key = randomUUID() }, context) {
    const ordersByKey = ordersByKeyByShop.get(context.shop) ?? new Map<string, PurchaseOrder[]>();
    const orders = ordersByKey.get(key) ?? createOrders(checkout, context);
    if (serializeQuantities(orders.flatMap(order => order.lines)) !== serializeQuantities(checkout.lines)) {
      throw new HttpError(409, 'checkout_key_reused');
    }
    ordersByKeyByShop.set(context.shop, ordersByKey.set(key, orders));
    return { orders };
  },
} satisfies Handlers;
