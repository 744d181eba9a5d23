import { formatDate, formatVnd, type BusinessDate, type Totals } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import { listDaySections } from './listDaySections';

/** The text that the owner shares. Rows of 0 are omitted. */
export function formatDaySummary(
  t: TFunction,
  { shopName, date, totals }: { shopName: string; date: BusinessDate; totals: Totals },
): string {
  return [
    `${shopName} · ${formatDate(date)}`,
    `${t('revenue.title')}: ${formatVnd(totals.salesVnd)}`,
    ...listDaySections(t, totals).flatMap(({ title, totalVnd, rows }) => [
      `${title}: ${formatVnd(totalVnd)}`,
      ...rows.filter(row => row.amountVnd !== 0).map(row => `• ${row.label}: ${formatVnd(row.amountVnd)}`),
    ]),
  ].join('\n');
}
