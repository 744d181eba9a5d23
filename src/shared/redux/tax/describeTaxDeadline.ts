import { findQuarterNumber, getYear, type TaxDeadline, type TaxPeriod } from '@tiemloc/domain';
import type { TFunction } from 'i18next';

export function formatTaxPeriod(t: TFunction, period: TaxPeriod): string {
  const year = getYear(period);
  const quarter = findQuarterNumber(period);
  return quarter === null ? t('tax.year', { year }) : t('tax.quarter', { quarter, year });
}

export function describeTaxDeadline(
  t: TFunction,
  { kind, form, period }: TaxDeadline,
): { title: string; detail: string } {
  return {
    title: t(`tax.deadlines.${kind}`, { year: getYear(period), quarter: findQuarterNumber(period) }),
    detail: t('tax.form', { form }),
  };
}
