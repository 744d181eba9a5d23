import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import { randomInt, randomUUID } from 'node:crypto';
import type { ItemInput, SaleInput, ShopItem, SignIn } from '../../src/shared/api/generated';
import { apiUrl } from './addresses';

/** How a test reaches a server and reads the codes that it sends. */
export interface Backend {
  adapter?: AxiosAdapter;
  readSmsCode(phone: string): Promise<string>;
}

export const realBackend: Backend = {
  readSmsCode: async phone =>
    (await axios.get<{ code: string }>(`${apiUrl}/dev/sms-code`, { params: { phone }, proxy: false })).data.code,
};

export function createPhoneNumber(): string {
  return `+8498${randomInt(1_000_000, 10_000_000)}`;
}

export function createHttpClient(backend: Backend = realBackend): AxiosInstance {
  return axios.create({ baseURL: apiUrl, adapter: backend.adapter ?? 'http', proxy: false });
}

export interface Owner {
  phone: string;
  /** Sends the owner's access token. */
  http: AxiosInstance;
  signIn: SignIn;
}

export async function signInOwner(phone: string, backend: Backend = realBackend): Promise<Owner> {
  const http = createHttpClient(backend);
  await http.post('/auth/request-code', { phone });
  const { data: signIn } = await http.post<SignIn>('/auth/verify', { phone, code: await backend.readSmsCode(phone) });
  http.defaults.headers.common.Authorization = `Bearer ${signIn.accessToken}`;
  return { phone, http, signIn };
}

/** Creates a new account with an empty shop. */
export async function createOwner(backend: Backend = realBackend): Promise<Owner> {
  const owner = await signInOwner(createPhoneNumber(), backend);
  const { data: shop } = await owner.http.post<SignIn['shop']>('/shop', {
    name: 'Tạp hóa Mẫu',
    ownerName: 'cô Ba',
    province: '79',
    address: '12 Đường Số 1',
  });
  return { ...owner, signIn: { ...owner.signIn, shop } };
}

export async function createItem(
  { http }: Owner,
  { stock = 0, ...fields }: Partial<ItemInput> & { stock?: number } = {},
): Promise<ShopItem> {
  const id = randomUUID();
  await http.put(`/items/${id}`, { name: 'Rice 5kg', unit: 'bag', sellPriceVnd: 110_000, vatRate: 0, ...fields });
  const stockCount = { id: randomUUID(), differenceQty: stock, createdAt: new Date().toISOString() };
  return (await http.post<ShopItem>(`/items/${id}/stock-counts`, stockCount)).data;
}

export function createSaleInput(item: ShopItem, qty = 1): SaleInput {
  const lines = [
    { itemId: item.id, name: item.name, unit: item.unit, qty, unitPriceVnd: item.sellPriceVnd, vatRate: item.vatRate },
  ];
  return { id: randomUUID(), lines, payMethod: 'cash', source: 'manual', createdAt: new Date().toISOString() };
}
