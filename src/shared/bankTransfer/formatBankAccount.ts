import type { Shop } from '../api/generated';
import { getBankName } from './banks';

/** "MB Bank · 0123456789" */
export function formatBankAccount({ bankBin, accountNumber }: NonNullable<Shop['bankAccount']>): string {
  return `${getBankName(bankBin)} · ${accountNumber}`;
}
