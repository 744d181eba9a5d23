import { formatVnd, listChartRanges, type BusinessDate, type DateRange, type RevenuePeriod } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Card, Row, Text } from '../../../design-system';
import { formatShortWeekday } from '../../../shared/i18n/formatWeekday';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSalesAmounts } from '../../../shared/redux/revenue/revenueSelectors';
import { formatRange } from '../../elements/revenue/periodTexts';
import { RevenueBars, type RevenueBar } from './RevenueBars';

const unitsVnd = { thousand: 1_000, million: 1_000_000, billion: 1_000_000_000 };

function chooseUnit(maxVnd: number): keyof typeof unitsVnd {
  if (maxVnd >= unitsVnd.billion) {
    return 'billion';
  }
  return maxVnd >= unitsVnd.million ? 'million' : 'thousand';
}

/** At most three digits fit above a bar: 2.76 → "2,76", 18.05 → "18,1". */
function formatBarValue(value: number): string {
  const decimalCount = Math.max(0, 3 - Math.trunc(Math.abs(value)).toString().length);
  return value === 0 ? '0' : value.toFixed(decimalCount).replace('.', ',');
}

function formatAxisLabel(t: TFunction, period: RevenuePeriod, { from, to }: DateRange, today: BusinessDate): string {
  if (period.interval !== 'month') {
    return from === today ? t('common.todayShort') : formatShortWeekday(t, from);
  }
  return [...new Set([from, to])].map(date => Number(date.slice(8))).join('–');
}

export function RevenueChartCard({
  period,
  today,
}: {
  period: RevenuePeriod;
  today: BusinessDate;
}): ReactElement | null {
  const { t } = useTranslation();
  const ranges = listChartRanges(period);
  const amountsVnd = useAppSelector(state => selectSalesAmounts(state, ranges), shallowEqual);
  const maxVnd = Math.max(...amountsVnd);
  if (maxVnd <= 0) {
    return null;
  }
  const unit = chooseUnit(maxVnd);
  const activeDate = period.interval === 'day' ? period.from : today;
  const bars = ranges.map((range, index): RevenueBar => {
    const amountVnd = amountsVnd[index] ?? 0;
    return {
      fraction: Math.max(0, amountVnd) / maxVnd,
      valueLabel: range.from > today && amountVnd === 0 ? '' : formatBarValue(amountVnd / unitsVnd[unit]),
      axisLabel: formatAxisLabel(t, period, range, today),
      description: `${formatRange(range)}: ${formatVnd(amountVnd)}`,
      isActive: range.from <= activeDate && activeDate <= range.to,
    };
  });

  return (
    <Card>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="subtitle" role="heading">
          {t(`revenue.chartTitles.${period.interval}`)}
        </Text>
        <Text variant="small" color="textTertiary">
          {t(`revenue.units.${unit}`)}
        </Text>
      </Row>
      <RevenueBars bars={bars} />
    </Card>
  );
}
