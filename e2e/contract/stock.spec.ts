import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { ChangePage, ReorderCandidateList, StockHistoryPage } from '../../src/shared/api/generated';
import { createItem, createOwner, createSaleInput, type Owner } from '../support/apiClient';
import { backends } from './backends';

const purchaseFields = { unit: 'thùng', factor: 24, qty: 2, amountVnd: 384_000, createdAt: '2027-01-09T01:00:00.000Z' };

async function createPurchase(owner: Owner): Promise<{ id: string; itemId: string }> {
  const ids = { id: randomUUID(), itemId: (await createItem(owner)).id };
  await owner.http.post('/purchases', { ...ids, ...purchaseFields });
  return ids;
}

for (const [backendName, backend] of Object.entries(backends)) {
  test.describe(backendName, () => {
    test('a repeated purchase adds stock, cost and spending once', async () => {
      const owner = await createOwner(backend);
      const ids = await createPurchase(owner);

      await owner.http.post('/purchases', { ...ids, ...purchaseFields });

      expect((await owner.http.get<ChangePage>('/changes')).data.records).toMatchObject({
        stockLevels: [{ stockThousandths: 48_000, costVnd: 8_000 }],
        dailyTotals: [{ id: '2027-01-09', purchasesVnd: 384_000 }],
      });
    });

    test('a voided purchase has two movements', async () => {
      const owner = await createOwner(backend);
      const { id, itemId } = await createPurchase(owner);

      await owner.http.post(`/purchases/${id}/void`, { voidedAt: '2027-01-09T02:00:00.000Z' });

      const { data } = await owner.http.get<StockHistoryPage>(`/items/${itemId}/stock-movements`);
      expect(data.movements.filter(movement => movement.sourceId === id)).toMatchObject([
        { kind: 'void', stockThousandths: -48_000, balanceThousandths: 0, purchase: { voided: true } },
        { kind: 'receipt', stockThousandths: 48_000, balanceThousandths: 48_000, purchase: { voided: true } },
      ]);
    });

    test('an item that sells out soon is a reorder candidate', async () => {
      const owner = await createOwner(backend);
      const item = await createItem(owner, { stock: 10 });
      await owner.http.post('/sales/sync', { sales: [createSaleInput(item, 6)] });

      const { data } = await owner.http.get<ReorderCandidateList>('/reorder-candidates');

      expect(data.candidates).toEqual([{ itemId: item.id, dailyThousandths: 2_000, offer: null }]);
    });
  });
}
