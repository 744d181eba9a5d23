import { useNavigation } from '@react-navigation/native';
import { addDays, formatVnd } from '@tiemloc/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Icon, Row, sizes, SummaryCard, Text, Touchable } from '../../../design-system';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';
import { WeekBars } from './WeekBars';

export function RevenueCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { salesVnd, saleCount } = useAppSelector(state => selectDailyTotals(state, today));
  const yesterdayVnd = useAppSelector(state => selectDailyTotals(state, addDays(today, -1)).salesVnd);
  const isAhead = salesVnd > yesterdayVnd;
  const openRevenue = (): void => navigation.navigate('Tabs', { screen: 'Revenue' });

  return (
    <SummaryCard>
      <Row>
        <Text weight="bold" color="gold" fill>
          {t('home.revenueToday')}
        </Text>
        <Touchable onPress={() => navigation.navigate('Sales')} style={styles.link}>
          <Text weight="semibold" color="onPrimaryMuted">
            {t('sales.count', { count: saleCount })}
          </Text>
          <Icon icon={ChevronRight} size={18} color="onPrimaryMuted" />
        </Touchable>
      </Row>
      <Amount
        variant="display"
        color="onPrimary"
        valueVnd={salesVnd}
        aria-label={`${t('home.revenueToday')}: ${formatVnd(salesVnd)}`}
      />
      <Row gap="sm">
        {isAhead && <Icon icon={TrendingUp} size={18} color="onPrimarySuccess" />}
        <Text weight="semibold" color={isAhead ? 'onPrimarySuccess' : 'onPrimaryMuted'} fill>
          {isAhead
            ? t('home.aheadOfYesterday', { amount: formatVnd(salesVnd - yesterdayVnd) })
            : t('home.yesterday', { amount: formatVnd(yesterdayVnd) })}
        </Text>
        <Touchable aria-label={t('revenue.openDetails')} onPress={openRevenue} style={styles.link}>
          <Text weight="semibold" color="onPrimaryMuted">
            {t('revenue.details')}
          </Text>
          <Icon icon={ChevronRight} size={18} color="onPrimaryMuted" />
        </Touchable>
      </Row>
      {/* A larger target for the link above. Screen readers read the bars instead. */}
      <Touchable role="none" accessible={false} tabIndex={-1} onPress={openRevenue}>
        <WeekBars today={today} />
      </Touchable>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    marginVertical: -14,
    minHeight: sizes.touchTarget,
    paddingLeft: 12,
  },
});
