import {
  calculateChangePercent,
  formatInteger,
  formatVnd,
  getComparisonRange,
  type BusinessDate,
  type RevenuePeriod,
} from '@tiemloc/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Icon, Row, sizes, spacing, SummaryCard, Text, Touchable } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectRangeTotals } from '../../../shared/redux/revenue/revenueSelectors';
import { formatComparisonName, formatPeriodName, formatRange } from '../../elements/revenue/periodTexts';
import { PeriodSheet } from './PeriodSheet';

const trendAppearances = {
  up: { icon: TrendingUp, color: 'onPrimarySuccess' },
  down: { icon: TrendingDown, color: 'onPrimaryMuted' },
  level: { icon: Minus, color: 'onPrimaryMuted' },
  noBase: { icon: Minus, color: 'onPrimaryMuted' },
} as const;

function getTrend(changePercent: number | null): keyof typeof trendAppearances {
  if (changePercent === null) {
    return 'noBase';
  }
  if (changePercent === 0) {
    return 'level';
  }
  return changePercent > 0 ? 'up' : 'down';
}

interface PeriodSummaryCardProps {
  period: RevenuePeriod;
  today: BusinessDate;
  salesVnd: number;
  onChange: (period: RevenuePeriod) => void;
}

export function PeriodSummaryCard({ period, today, salesVnd, onChange }: PeriodSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const previousVnd = useAppSelector(state => selectRangeTotals(state, getComparisonRange(period, today)).salesVnd);
  const changePercent = calculateChangePercent(salesVnd, previousVnd);
  const trend = getTrend(changePercent);
  const name = formatPeriodName(t, period, today);

  function selectPeriod(nextPeriod: RevenuePeriod): void {
    setIsChoosing(false);
    onChange(nextPeriod);
  }

  return (
    <SummaryCard>
      <Touchable
        aria-label={`${t('revenue.choosePeriod')}: ${name}`}
        onPress={() => setIsChoosing(true)}
        style={styles.periodButton}
      >
        <Row gap="xs" justify="space-between" wrap style={styles.periodTexts}>
          <Text weight="bold" color="gold">
            {name}
          </Text>
          <Text color="onPrimaryMuted">{formatRange(period)}</Text>
        </Row>
        <Icon icon={ChevronDown} size={18} color="onPrimaryMuted" />
      </Touchable>
      <Amount
        variant="display"
        color="onPrimary"
        valueVnd={salesVnd}
        aria-label={`${name}: ${formatVnd(salesVnd)}`}
        style={styles.amount}
      />
      <Row gap="sm">
        <Icon size={18} {...trendAppearances[trend]} />
        <Text weight="semibold" color={trendAppearances[trend].color} fill>
          {t(`revenue.trends.${trend}`, {
            percent: formatInteger(Math.abs(changePercent ?? 0)),
            previous: formatComparisonName(t, period, today),
          })}
        </Text>
      </Row>
      {isChoosing && (
        <PeriodSheet period={period} today={today} onSelect={selectPeriod} onClose={() => setIsChoosing(false)} />
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  periodButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: -14,
    minHeight: sizes.touchTarget,
  },
  periodTexts: { flex: 1, paddingVertical: 14 },
  // The button above extends under the amount.
  amount: { pointerEvents: 'none' },
});
