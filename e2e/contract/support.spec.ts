import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import shelfPhoto from '../../dev/fakes/shelfPhoto.json';
import type { SupportTicket } from '../../src/shared/api/generated';
import { createOwner } from '../support/apiClient';
import { backends } from './backends';

for (const [backendName, backend] of Object.entries(backends)) {
  test.describe(backendName, () => {
    test('a replayed ticket message is stored once, after the first message', async () => {
      const { http } = await createOwner(backend);
      const { data: ticket } = await http.post<SupportTicket>('/tickets', { subject: 'Delivery', text: 'First' });
      const message = { id: randomUUID(), text: 'Second' };
      await http.post(`/tickets/${ticket.id}/messages`, message);

      const { data } = await http.post<SupportTicket>(`/tickets/${ticket.id}/messages`, message);

      expect(data.messages).toMatchObject([
        { sequence: 1, from: 'shop', text: 'First' },
        { sequence: 2, from: 'shop', text: 'Second' },
      ]);
    });

    test('a second display application is rejected', async () => {
      const { http } = await createOwner(backend);
      const application = { placement: 'By the door', photoBase64: shelfPhoto.base64 };
      await http.post('/display-applications', application);

      await expect(http.post('/display-applications', application)).rejects.toMatchObject({
        response: { status: 409, data: { error: { code: 'display_application_exists' } } },
      });
    });

    test('a deletion request revokes the refresh token', async () => {
      const { http, signIn } = await createOwner(backend);

      await http.post('/account/deletion');

      await expect(http.post('/auth/refresh', { refreshToken: signIn.refreshToken })).rejects.toMatchObject({
        response: { status: 401 },
      });
    });
  });
}
