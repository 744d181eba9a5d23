import { expect, test } from '@playwright/test';
import { getBusinessDate } from '@tiemloc/domain';
import type { ChangePage, Revenue, SaleInput, SaleResult, SaleResults, ShopItem } from '../../src/shared/api/generated';
import {
  createHttpClient,
  createItem,
  createOwner,
  createPhoneNumber,
  createSaleInput,
  signInOwner,
  type Owner,
} from '../support/apiClient';
import { backends } from './backends';

async function syncSales({ http }: Owner, sales: SaleInput[]): Promise<SaleResult[]> {
  return (await http.post<SaleResults>('/sales/sync', { sales })).data.results;
}

async function getStock({ http }: Owner, item: ShopItem): Promise<number> {
  return (await http.get<ShopItem>(`/items/${item.id}`)).data.stock;
}

for (const [backendName, backend] of Object.entries(backends)) {
  test.describe(backendName, () => {
    test('a wrong code gives 401 code_invalid', async () => {
      const http = createHttpClient(backend);
      const phone = createPhoneNumber();
      await http.post('/auth/request-code', { phone });

      await expect(http.post('/auth/verify', { phone, code: 'wrong' })).rejects.toMatchObject({
        response: { status: 401, data: { error: { code: 'code_invalid' } } },
      });
    });

    test('a second sign-in returns the shop and a new receipt prefix', async () => {
      const owner = await createOwner(backend);

      const { signIn } = await signInOwner(owner.phone, backend);

      expect(signIn).toMatchObject({
        receiptPrefix: 'B',
        shop: { name: 'Tạp hóa Mẫu', tier: 'Member', taxCode: null },
      });
    });

    test('a replayed sale is accepted and reduces stock once', async () => {
      const owner = await createOwner(backend);
      const item = await createItem(owner, { stock: 10 });
      const sale = createSaleInput(item, 2);
      await syncSales(owner, [sale]);

      expect(await syncSales(owner, [sale])).toEqual([{ id: sale.id, status: 'accepted' }]);
      expect(await getStock(owner, item)).toBe(8);
    });

    test('an invalid or conflicting sale fails only itself', async () => {
      const owner = await createOwner(backend);
      const item = await createItem(owner);
      const sale = createSaleInput(item);

      const results = await syncSales(owner, [
        sale,
        createSaleInput(item, 0),
        { ...createSaleInput(item, 2), id: sale.id },
      ]);

      expect(results.map(result => result.error?.code)).toEqual([undefined, 'sale_quantity_invalid', 'sale_conflict']);
    });

    test('a repeated void reverses stock and revenue once', async () => {
      const owner = await createOwner(backend);
      const item = await createItem(owner, { stock: 10 });
      const sale = createSaleInput(item, 2);
      const date = getBusinessDate(sale.createdAt);
      await syncSales(owner, [sale]);

      await owner.http.post(`/sales/${sale.id}/void`, { reason: 'Sai giá' });
      await owner.http.post(`/sales/${sale.id}/void`, { reason: 'Sai giá' });

      expect(await getStock(owner, item)).toBe(10);
      expect(
        (await owner.http.get<Revenue>('/revenue', { params: { from: date, to: date } })).data.buckets,
      ).toMatchObject([{ salesVnd: 0 }]);
    });

    test('the change feed returns only what changed after its cursors', async () => {
      const owner = await createOwner(backend);
      const item = await createItem(owner, { stock: 10 });
      const { cursor, saleCursor } = (await owner.http.get<ChangePage>('/changes')).data;
      await syncSales(owner, [createSaleInput(item, 2)]);

      const { records } = (await owner.http.get<ChangePage>('/changes', { params: { cursor, saleCursor } })).data;

      expect(records.items).toBeUndefined();
      expect(records).toMatchObject({
        sales: [{ totalVnd: 220_000 }],
        stockLevels: [{ stockThousandths: 8000, saleCount: 1 }],
        dailyTotals: [{ cashVnd: 220_000 }],
      });
    });
  });
}
