import { useNavigation } from '@react-navigation/native';
import { addDays, formatVnd } from '@tiemloc/domain';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Icon, Row, SummaryCard, Text, Touchable, useIsLargeText } from '../../../design-system';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';
import { SummaryLink } from './SummaryLink';
import { WeekBars } from './WeekBars';

export function RevenueCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { salesVnd, saleCount } = useAppSelector(state => selectDailyTotals(state, today));
  const yesterdayVnd = useAppSelector(state => selectDailyTotals(state, addDays(today, -1)).salesVnd);
  const isAhead = salesVnd > yesterdayVnd;
  const openRevenue = (): void => navigation.navigate('Tabs', { screen: 'Revenue' });
  const isLargeText = useIsLargeText();
  const salesLink = (
    <SummaryLink label={t('sales.count', { count: saleCount })} onPress={() => navigation.navigate('Sales')} />
  );
  const detailsLink = (
    <SummaryLink label={t('revenue.details')} aria-label={t('revenue.openDetails')} onPress={openRevenue} />
  );

  return (
    <SummaryCard>
      <Row>
        <Text weight="bold" color="gold" fill>
          {t('home.revenueToday')}
        </Text>
        {!isLargeText && salesLink}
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
        {!isLargeText && detailsLink}
      </Row>
      {/* A larger target for the details link. Screen readers read the bars instead. */}
      <Touchable role="none" accessible={false} tabIndex={-1} onPress={openRevenue}>
        <WeekBars today={today} />
      </Touchable>
      {isLargeText && (
        <Row justify="space-between" wrap>
          {salesLink}
          {detailsLink}
        </Row>
      )}
    </SummaryCard>
  );
}
