import { formatDate, formatVnd, type BusinessDate } from '@tiemloc/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Card,
  DetailRow,
  Divider,
  IconBadge,
  IconButton,
  Row,
  SkeletonList,
  Text,
  useToast,
} from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useShop } from '../../../hooks/useShop';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SyncNotice } from '../../elements/SyncNotice';
import { GrossProfitCard } from '../revenue/GrossProfitCard';
import { DayCard } from '../sales/DayCard';
import { listDaySections, type DaySection } from './listDaySections';

const badges = {
  cash: { icon: Banknote, tone: 'success' },
  transfer: { icon: QrCode, tone: 'info' },
  debt: { icon: NotebookPen, tone: 'warning' },
} as const;

export function DayCloseScreen(): ReactElement {
  const { t } = useTranslation();
  const { fileSharing } = useDependencies();
  const shop = useShop();
  const today = useAppSelector(selectToday);
  const [chosenDate, setChosenDate] = useState<BusinessDate>();
  const date = chosenDate ?? today;
  const totals = useAppSelector(state => selectDailyTotals(state, date));
  const isDownloading = useAppSelector(state => !selectHasCompletedFirstSync(state)) && totals.saleCount === 0;
  const sections = listDaySections(t, totals);

  const share = useAsyncAction(() => {
    const lines = [
      `${shop.name} · ${formatDate(date)}`,
      `${t('revenue.title')}: ${formatVnd(totals.salesVnd)}`,
      ...sections.flatMap(({ title, totalVnd, rows }) => [
        `${title}: ${formatVnd(totalVnd)}`,
        ...rows.filter(row => row.amountVnd !== 0).map(row => `• ${row.label}: ${formatVnd(row.amountVnd)}`),
      ]),
    ];
    return fileSharing.shareText(lines.join('\n'));
  }, useToast());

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
              <SectionCard key={section.kind} section={section} />
            ))}
            {totals.saleCount > 0 && <GrossProfitCard totals={totals} />}
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}

function SectionCard({ section: { kind, title, totalVnd, rows } }: { section: DaySection }): ReactElement {
  return (
    <Card>
      <Row>
        <IconBadge {...badges[kind]} size={40} />
        <Text variant="subtitle" role="heading" fill>
          {title}
        </Text>
        <Amount variant="heading" color="link" valueVnd={totalVnd} aria-label={`${title}: ${formatVnd(totalVnd)}`} />
      </Row>
      <Divider />
      {rows.map(({ label, amountVnd }) => (
        <DetailRow
          key={label}
          label={label}
          value={formatVnd(amountVnd)}
          color={amountVnd === 0 ? 'textTertiary' : 'text'}
        />
      ))}
    </Card>
  );
}
