import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createOwner } from '../support/apiClient';
import { backends } from './backends';

for (const [backendName, backend] of Object.entries(backends)) {
  test.describe(backendName, () => {
    test('saving a deleted event leaves it deleted', async () => {
      const { http } = await createOwner(backend);
      const id = randomUUID();
      const eventInput = {
        title: 'Đám giỗ',
        solarDate: '2027-01-26',
        time: null,
        repeatLunarYearly: true,
        reminderMinutes: 0,
      };
      await http.put(`/calendar-events/${id}`, eventInput);
      await http.delete(`/calendar-events/${id}`);

      expect((await http.put(`/calendar-events/${id}`, eventInput)).data).toEqual({ ...eventInput, id, deleted: true });
    });

    test('a second draw on one day returns the first', async () => {
      const { http } = await createOwner(backend);
      await http.post('/fortune-draws', { drawnAt: '2027-01-22T01:00:00.000Z' });

      expect((await http.post('/fortune-draws', { drawnAt: '2027-01-22T09:00:00.000Z' })).data).toMatchObject({
        id: '2026-12-15',
        drawnAt: '2027-01-22T01:00:00.000Z',
      });
    });
  });
}
