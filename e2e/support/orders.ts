import { addDays, deliveryStatuses, getBusinessDate } from '@tiemloc/domain';
import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { DEV_AGENT_TOKEN } from '../../dev/testLogin';
import type { CatalogProduct, PurchaseOrder, PurchaseOrderList, Voucher } from '../../src/shared/api/generated';
import { createHttpClient, type Owner } from './apiClient';

function createAgentClient(): AxiosInstance {
  const http = createHttpClient();
  http.defaults.headers.common.Authorization = `Bearer ${DEV_AGENT_TOKEN}`;
  return http;
}

/** 50,000 VND off any order. It is unlisted, so other tests' shops do not see it. */
export async function createVoucher(): Promise<Voucher> {
  const today = getBusinessDate(new Date());
  const { data } = await createAgentClient().post<Voucher>('/operations/vouchers', {
    code: randomUUID().slice(0, 13),
    title: 'Quà thử',
    discountType: 'amount',
    value: 50_000,
    validFrom: addDays(today, -1),
    validTo: addDays(today, 7),
    usesLeft: 10,
    isListed: false,
  });
  return data;
}

export async function placeOrder(
  { http }: Owner,
  product: CatalogProduct,
  qty: number,
  voucherId?: string,
): Promise<PurchaseOrder> {
  const { data } = await http.post<PurchaseOrderList>('/orders', {
    lines: [{ productId: product.id, qty }],
    voucherId,
  });
  const [order] = data.orders;
  if (!order) {
    throw new Error('POST /orders returned no order');
  }
  return order;
}

export async function deliverOrder({ id }: PurchaseOrder): Promise<void> {
  for (const status of deliveryStatuses) {
    await createAgentClient().post(`/operations/orders/${id}/advance`, { status });
  }
}
