import { formatVnd, getLatestPeriod, type Interval, type RevenuePeriod } from '@tiemloc/domain';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { IconButton, SegmentedControl, SkeletonList, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useShop } from '../../../hooks/useShop';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectRangeTotals } from '../../../shared/redux/revenue/revenueSelectors';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';
import { GrossProfitCard } from '../../elements/revenue/GrossProfitCard';
import { formatPeriodName, formatRange } from '../../elements/revenue/periodTexts';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SyncNotice } from '../../elements/SyncNotice';
import { BestSellersCard } from './BestSellersCard';
import { NoRevenueCard } from './NoRevenueCard';
import { PaymentSplitCard } from './PaymentSplitCard';
import { PeriodSummaryCard } from './PeriodSummaryCard';
import { RevenueChartCard } from './RevenueChartCard';
import { SalesAndPurchasesCard } from './SalesAndPurchasesCard';

const intervals: Interval[] = ['day', 'week', 'month'];

export function RevenueScreen(): ReactElement {
  const { t } = useTranslation();
  const { fileSharing } = useDependencies();
  const shop = useShop();
  const today = useAppSelector(selectToday);
  const hasCompletedFirstSync = useAppSelector(selectHasCompletedFirstSync);
  const [selection, setSelection] = useState<{ interval: Interval; period?: RevenuePeriod }>({ interval: 'week' });
  const period = selection.period ?? getLatestPeriod(selection.interval, today);
  const totals = useAppSelector(state => selectRangeTotals(state, period), shallowEqual);
  const isDownloading = !hasCompletedFirstSync && totals.saleCount === 0;

  const share = useAsyncAction(() => {
    const lines = [
      `${shop.name} · ${formatPeriodName(t, period, today)} (${formatRange(period)})`,
      `${t('revenue.sales')}: ${formatVnd(totals.salesVnd)} (${t('sales.count', { count: totals.saleCount })})`,
      `${t('revenue.purchases')}: ${formatVnd(totals.purchasesVnd)}`,
      `${t('revenue.difference')}: ${formatVnd(totals.salesVnd - totals.purchasesVnd)}`,
    ];
    return fileSharing.shareText(lines.join('\n'));
  }, useToast());

  return (
    <Screen>
      <ScreenHeader
        title={t('revenue.title')}
        subtitle={shop.name}
        actions={<IconButton icon={Share2} label={t('common.share')} isDisabled={isDownloading} onPress={share.run} />}
      />
      <ScreenContent>
        <SyncNotice />
        <SegmentedControl
          label={t('revenue.interval')}
          options={intervals.map(value => ({ value, label: t(`revenue.intervals.${value}`) }))}
          value={selection.interval}
          onChange={interval => setSelection({ interval })}
        />
        {isDownloading ? (
          <SkeletonList count={4} />
        ) : (
          <>
            <PeriodSummaryCard
              period={period}
              today={today}
              salesVnd={totals.salesVnd}
              onChange={nextPeriod => setSelection({ interval: nextPeriod.interval, period: nextPeriod })}
            />
            <RevenueChartCard period={period} today={today} />
            {totals.saleCount === 0 && <NoRevenueCard />}
            {totals.saleCount > 0 && <GrossProfitCard totals={totals} />}
            {(totals.salesVnd !== 0 || totals.purchasesVnd > 0) && <SalesAndPurchasesCard totals={totals} />}
            {totals.saleCount > 0 && <PaymentSplitCard totals={totals} />}
            {totals.saleCount > 0 && <BestSellersCard period={period} today={today} salesVnd={totals.salesVnd} />}
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
