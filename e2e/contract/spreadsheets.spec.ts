import { expect, test } from '@playwright/test';
import type { ImportPreview } from '../../src/shared/api/generated';
import { createOwner } from '../support/apiClient';
import { backends } from './backends';

for (const [backendName, backend] of Object.entries(backends)) {
  test(`${backendName}: a preview has the valid rows and the row errors`, async () => {
    const { http } = await createOwner(backend);
    const file = Buffer.from('Tên hàng,Giá bán\nMuối,5000\nTiêu,liên hệ');

    const { data } = await http.post<ImportPreview>('/item-imports/preview', file, {
      headers: { 'Content-Type': 'application/octet-stream' },
    });

    expect(data).toMatchObject({
      mapping: { name: 0, sellPriceVnd: 1, stock: -1 },
      items: [{ name: 'Muối', unit: 'cái', sellPriceVnd: 5000, status: 'new' }],
      rowErrors: [{ rowNumber: 3, column: 'Giá bán', code: 'invalid_number', value: 'liên hệ' }],
    });
  });
}
