import { expect, test } from '@playwright/test';
import type { ChangePage } from '../../src/shared/api/generated';
import { createOwner } from '../support/apiClient';
import { createSyncedSale, submitSignatureRequest } from '../support/invoices';
import { backends } from './backends';

for (const [backendName, backend] of Object.entries(backends)) {
  test.describe(backendName, () => {
    test('a signature request arrives in the change feed with a masked ID number', async () => {
      const owner = await createOwner(backend);

      await submitSignatureRequest(owner);

      expect((await owner.http.get<ChangePage>('/changes')).data.records.signatureRequests).toMatchObject([
        { status: 'submitted', idNumber: '••••••••4321', priceVnd: 590_000 },
      ]);
    });

    test('an invoice without an active signature gives 409 signature_required', async () => {
      const owner = await createOwner(backend);
      await submitSignatureRequest(owner);
      const sale = await createSyncedSale(owner);

      await expect(owner.http.post('/invoices', { saleId: sale.id })).rejects.toMatchObject({
        response: { status: 409, data: { error: { code: 'signature_required' } } },
      });
    });
  });
}
