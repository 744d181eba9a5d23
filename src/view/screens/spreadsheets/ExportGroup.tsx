import { listRecentPeriods, type DateRange } from '@tiemloc/domain';
import BookUser from 'lucide-react-native/icons/book-user';
import History from 'lucide-react-native/icons/history';
import Package from 'lucide-react-native/icons/package';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, IconBadge, ListRow, RowGroup, useTheme, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { shareExport, type ExportKind } from '../../../shared/redux/spreadsheets/shareExport';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { OptionSheet } from '../../elements/OptionSheet';
import { formatPeriodName } from '../../elements/revenue/periodTexts';

const exportRows = [
  { kind: 'items', icon: Package, tone: 'warning' },
  { kind: 'sales', icon: History, tone: 'info' },
  { kind: 'debts', icon: BookUser, tone: 'danger' },
] as const;

export function ExportGroup(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useAppSelector(selectToday);
  const months = listRecentPeriods('month', today);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const [lastKind, setLastKind] = useState<ExportKind>();
  const share = useAsyncAction(async (kind: ExportKind, month?: DateRange) => {
    setLastKind(kind);
    const unsyncedCount = await dispatch(shareExport(kind, month));
    if (unsyncedCount > 0) {
      showToast(t('settings.exportIncomplete', { count: unsyncedCount }));
    }
  });

  function shareSales(monthIndex: number): void {
    setIsChoosingMonth(false);
    share.run('sales', months[monthIndex]);
  }

  return (
    <>
      <RowGroup title={t('spreadsheets.exportTitle')}>
        {exportRows.map(({ kind, icon, tone }) => (
          <ListRow
            key={kind}
            leading={<IconBadge icon={icon} tone={tone} />}
            title={t(`spreadsheets.exports.${kind}`)}
            subtitle={t(`spreadsheets.exportHints.${kind}`)}
            trailing={
              share.isRunning && kind === lastKind ? (
                <ActivityIndicator color={colors.link} />
              ) : (
                <Icon icon={Share2} color="link" />
              )
            }
            onPress={() => (kind === 'sales' ? setIsChoosingMonth(true) : share.run(kind))}
          />
        ))}
      </RowGroup>
      <ErrorNotice message={share.errorMessage} />
      {isChoosingMonth && (
        <OptionSheet
          title={t('spreadsheets.chooseMonth')}
          options={months.map((month, index) => ({ value: index, label: formatPeriodName(t, month, today) }))}
          value={undefined}
          onSelect={shareSales}
          onClose={() => setIsChoosingMonth(false)}
        />
      )}
    </>
  );
}
