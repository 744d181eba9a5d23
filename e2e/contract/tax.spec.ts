import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { ChangePage, TaxServiceRequest } from '../../src/shared/api/generated';
import { createOwner } from '../support/apiClient';
import { backends } from './backends';

for (const [backendName, backend] of Object.entries(backends)) {
  test.describe(backendName, () => {
    test("the change feed holds a quarter's latest outside revenue", async () => {
      const { http } = await createOwner(backend);
      await http.put('/tax/outside-revenues/2027-Q1', { revenueVnd: 1_000 });
      await http.put('/tax/outside-revenues/2027-Q1', { revenueVnd: 2_000 });

      const { data } = await http.get<ChangePage>('/changes');

      expect(data.records.outsideRevenues).toEqual([{ id: '2027-Q1', revenueVnd: 2_000 }]);
    });

    test('a repeated tax service request opens one ticket', async () => {
      const { http } = await createOwner(backend);
      const input = { id: randomUUID(), type: 'declaration', period: '2027-Q1' };
      await http.post('/tax/service-requests', input);

      const { data: request } = await http.post<TaxServiceRequest>('/tax/service-requests', input);

      expect((await http.get<ChangePage>('/changes')).data.records.tickets).toMatchObject([{ id: request.ticketId }]);
    });
  });
}
