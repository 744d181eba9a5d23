import { deliveryStatuses, type DeliveryStatus } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import type { CatalogProduct, PurchaseOrder, Voucher } from '../src/shared/api/generated';
import { voucherChosen } from '../src/shared/redux/checkout/checkoutSlice';
import { placeOrders } from '../src/shared/redux/checkout/placeOrders';
import { claimVoucher } from '../src/shared/redux/rewards/claimVoucher';
import { sourcingQuantitySet } from '../src/shared/redux/sourcingCart/sourcingCartSlice';
import { addCatalogProduct } from './server/catalog';
import { setOrderStatus } from './server/handlers/orderHandlers';
import type { TestPhone } from './TestPhone';

/** Adds a product to the server's catalog and to the phone's cart. By default a pack is 12 cans at 10,000 VND each. */
export function addToSourcingCart(phone: TestPhone, qty: number, fields: Partial<CatalogProduct> = {}): CatalogProduct {
  const defaults = {
    name: 'Cola',
    unit: 'can',
    priceVnd: 10_000,
    packSize: 12,
    minQty: 12,
    supplierName: 'River Depot',
  };
  const product = addCatalogProduct(phone.server, { ...defaults, ...fields });
  phone.dispatch(sourcingQuantitySet({ product, qty }));
  return product;
}

/** By default 50,000 VND off any order. */
export function publishVoucher(phone: TestPhone, fields: Partial<Voucher> = {}): Voucher {
  const voucher: Voucher = {
    id: randomUUID(),
    code: 'LOC50',
    title: 'Loyalty gift',
    discountType: 'amount',
    value: 50_000,
    minOrderVnd: 0,
    maxDiscountVnd: null,
    minTier: 'Member',
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
    usesLeft: 10,
    isListed: true,
    ...fields,
  };
  phone.server.vouchersByCode.set(voucher.code, voucher);
  return voucher;
}

export async function chooseNewVoucher(phone: TestPhone, fields: Partial<Voucher> = {}): Promise<Voucher> {
  const voucher = publishVoucher(phone, fields);
  await phone.dispatch(claimVoucher(voucher.code));
  phone.dispatch(voucherChosen({ voucherId: voucher.id, supplierId: null }));
  return voucher;
}

/** Acts as operations on a placed order. The phone learns of it at its next sync. */
export function advanceOrderTo(phone: TestPhone, id: string, lastStatus: DeliveryStatus): void {
  for (const status of deliveryStatuses.slice(0, deliveryStatuses.indexOf(lastStatus) + 1)) {
    setOrderStatus(phone.serverShop, id, status, 'operations', phone.server.clock.now());
  }
}

/** Checks out a cart that has one supplier. */
export async function orderCart(phone: TestPhone, status?: DeliveryStatus): Promise<PurchaseOrder> {
  const [order] = await phone.dispatch(placeOrders());
  if (!order) {
    throw new Error('placeOrders returned no order');
  }
  if (status) {
    advanceOrderTo(phone, order.id, status);
  }
  await phone.sync();
  return order;
}
