import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SkeletonList, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useShop } from '../../../hooks/useShop';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';
import { DayCard } from '../../elements/day/DayCard';
import { GrossProfitCard } from '../../elements/revenue/GrossProfitCard';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SyncNotice } from '../../elements/SyncNotice';
import { DaySectionCard } from './DaySectionCard';
import { formatDaySummary } from './formatDaySummary';
import { listDaySections } from './listDaySections';

export function DayCloseScreen({ route }: RootScreenProps<'DayClose'>): ReactElement {
  const { t } = useTranslation();
  const { fileSharing } = useDependencies();
  const shop = useShop();
  const today = useAppSelector(selectToday);
  const [chosenDate, setChosenDate] = useState(route.params?.date);
  const date = chosenDate ?? today;
  const totals = useAppSelector(state => selectDailyTotals(state, date));
  const isDownloading = useAppSelector(state => !selectHasCompletedFirstSync(state)) && totals.saleCount === 0;
  const sections = listDaySections(t, totals);

  const share = useAsyncAction(
    () => fileSharing.shareText(formatDaySummary(t, { shopName: shop.name, date, totals })),
    useToast(),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('revenue.dayClose.title')}
        subtitle={shop.name}
        actions={<IconButton icon={Share2} label={t('common.share')} isDisabled={isDownloading} onPress={share.run} />}
      />
      <ScreenContent>
        <SyncNotice />
        {isDownloading ? (
          <SkeletonList count={4} />
        ) : (
          <>
            <DayCard
              date={date}
              today={today}
              caption={`${t('revenue.title')} · ${t('sales.count', { count: totals.saleCount })}`}
              onChange={setChosenDate}
            />
            {sections.map(section => (
              <DaySectionCard key={section.kind} section={section} />
            ))}
            {totals.saleCount > 0 && <GrossProfitCard totals={totals} />}
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
