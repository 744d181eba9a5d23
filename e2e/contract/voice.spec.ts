import { expect, test } from '@playwright/test';
import type { VoiceOrder } from '../../src/shared/api/generated';
import { createItem, createOwner } from '../support/apiClient';
import { backends } from './backends';

for (const [backendName, backend] of Object.entries(backends)) {
  test(`${backendName}: a saved alias matches its item`, async () => {
    const owner = await createOwner(backend);
    const item = await createItem(owner);
    await owner.http.put('/voice/aliases', { phrase: 'Gạo thơm', itemId: item.id });

    const { data } = await owner.http.post<VoiceOrder>('/voice/parse', { transcript: 'hai túi gạo thơm' });

    expect(data.lines).toMatchObject([{ itemId: item.id, qty: 2, spokenName: 'gạo thơm' }]);
  });
}
