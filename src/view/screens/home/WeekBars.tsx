import { addDays, formatVnd, listDates, type BusinessDate } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createThemedStyles, Gradient, gradients, radius, Row, spacing, Text } from '../../../design-system';
import { formatShortWeekday, formatWeekday } from '../../../shared/i18n/formatWeekday';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 6;

export function WeekBars({ today }: { today: BusinessDate }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = listDates(addDays(today, -6), today);
  const amountsVnd = useAppSelector(state => dates.map(date => selectDailyTotals(state, date).salesVnd), shallowEqual);
  const maxVnd = Math.max(1, ...amountsVnd);

  return (
    <Row align="flex-end" justify="space-between" gap="xs" style={styles.chart}>
      {dates.map((date, index) => {
        const amountVnd = amountsVnd[index] ?? 0;
        const isToday = date === today;
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatWeekday(t, date)}: ${formatVnd(amountVnd)}`}
            style={styles.column}
          >
            <View style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * amountVnd) / maxVnd) }]}>
              {isToday && <Gradient stops={gradients.gold} />}
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color={isToday ? 'gold' : 'onPrimaryMuted'}
              maxFontSizeMultiplier={1.2}
            >
              {isToday ? t('common.todayShort') : formatShortWeekday(t, date)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { marginBottom: -spacing.xs, marginTop: spacing.sm },
  column: { alignItems: 'center', gap: spacing.xs },
  bar: { backgroundColor: colors.chartBar, borderRadius: radius.badge, overflow: 'hidden', width: 30 },
}));
