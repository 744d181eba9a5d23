import { formatVnd, listRecentPeriods, type BusinessDate, type RevenuePeriod } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSalesAmounts } from '../../../shared/redux/revenue/revenueSelectors';
import { OptionSheet } from '../../elements/OptionSheet';
import { formatPeriodName, formatRange } from '../../elements/revenue/periodTexts';

interface PeriodSheetProps {
  period: RevenuePeriod;
  today: BusinessDate;
  onSelect: (period: RevenuePeriod) => void;
  onClose: () => void;
}

/** Lists the recent periods of the same length, each with its revenue. */
export function PeriodSheet({ period, today, onSelect, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const periods = listRecentPeriods(period.interval, today);
  const amountsVnd = useAppSelector(state => selectSalesAmounts(state, periods), shallowEqual);
  return (
    <OptionSheet
      title={t('revenue.choosePeriod')}
      options={periods.map((option, index) => ({
        value: index,
        label: formatPeriodName(t, option, today),
        description: `${formatRange(option)} · ${formatVnd(amountsVnd[index] ?? 0)}`,
      }))}
      value={periods.findIndex(option => option.from === period.from)}
      onSelect={index => onSelect(periods[index] ?? period)}
      onClose={onClose}
    />
  );
}
