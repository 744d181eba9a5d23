import { calculateDebt, type ManualDebtInput } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import type { Customer } from '../src/features/customers/schemas';
import { getSuccessBody, type ApiClient } from './ApiClient';
import { pullChanges } from './changes';
import { TEST_START_TIME } from './FakeClock';

export async function createTestCustomer(client: ApiClient, name = 'Chị Lan'): Promise<Customer> {
  return getSuccessBody(await client.put<Customer>(`/customers/${randomUUID()}`, { name }));
}

/** A cash repayment of 60,000 VND at the tests' start time, unless overridden. */
export function buildDebtEntry(customerId: string, overrides: Partial<ManualDebtInput> = {}): ManualDebtInput {
  return {
    id: randomUUID(),
    customerId,
    kind: 'repayment',
    amountVnd: 60_000,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export async function getDebt(client: ApiClient, customerId: string): Promise<number> {
  const { debtEntries = [] } = (await pullChanges(client)).records;
  return calculateDebt(debtEntries.filter(entry => entry.customerId === customerId));
}
