import { formatVnd, type DebtEntry } from '@tiemloc/domain';
import type { TFunction } from 'i18next';

export function formatEntryTitle(t: TFunction, { kind, payMethod, note }: DebtEntry): string {
  if (kind === 'repayment') {
    return t(`debts.repaymentTitles.${payMethod ?? 'cash'}`);
  }
  return t(`debts.entryTitles.${kind}`, { number: note ?? '' }).trim();
}

export function formatEntryAmount({ amountVnd }: DebtEntry): string {
  return (amountVnd > 0 ? '+' : '') + formatVnd(amountVnd);
}
