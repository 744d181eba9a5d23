import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import History from 'lucide-react-native/icons/history';
import Landmark from 'lucide-react-native/icons/landmark';
import Package from 'lucide-react-native/icons/package';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, HeaderButton, IconBadge, ListRow, RowGroup } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectUnsyncedEntries } from '../../../shared/sync/syncSelectors';
import { ProfileCard } from '../../elements/ProfileCard';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { DayCloseRow } from '../dayClose/DayCloseRow';
import { DebtsRow } from '../debts/DebtsRow';
import { ReorderRow } from '../reorder/ReorderRow';
import { SpreadsheetsRow } from '../spreadsheets/SpreadsheetLinks';
import { CalendarRows } from './CalendarRows';
import { DisplayPartnerRow } from './DisplayPartnerRow';
import { SupportRow } from './SupportRow';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsyncedCount = useAppSelector(state => selectUnsyncedEntries(state).length);

  return (
    <Screen>
      <Header
        title={t('more.tab')}
        subtitle={t('more.subtitle')}
        actions={
          <HeaderButton label={t('settings.title')} icon={Settings} onPress={() => navigation.navigate('Settings')} />
        }
      />
      <ScreenContent>
        <ProfileCard />
        <RowGroup title={t('more.shopGroup')}>
          <ListRow
            leading={<IconBadge icon={Package} tone="warning" />}
            title={t('products.title')}
            onPress={() => navigation.navigate('Products')}
          />
          <ListRow
            leading={<IconBadge icon={History} tone="info" />}
            title={t('sales.title')}
            onPress={() => navigation.navigate('Sales')}
          />
          <DebtsRow />
          <DayCloseRow />
          <ReorderRow />
          <ListRow
            leading={<IconBadge icon={ChartColumn} tone="success" />}
            title={t('revenue.title')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Revenue' })}
          />
          <ListRow
            leading={<IconBadge icon={Landmark} />}
            title={t('tax.title')}
            onPress={() => navigation.navigate('Tabs', { screen: 'TaxHelp' })}
          />
          <SpreadsheetsRow />
        </RowGroup>
        <CalendarRows />
        <RowGroup title={t('more.appGroup')}>
          <SupportRow />
          <DisplayPartnerRow />
          <ListRow
            leading={<IconBadge icon={CloudUpload} tone={unsyncedCount > 0 ? 'warning' : 'success'} />}
            title={t('outbox.title')}
            subtitle={unsyncedCount > 0 ? t('outbox.unsyncedCount', { count: unsyncedCount }) : t('outbox.emptyTitle')}
            onPress={() => navigation.navigate('Outbox')}
          />
          <ListRow
            leading={<IconBadge icon={Printer} tone="info" />}
            title={t('printer.title')}
            onPress={() => navigation.navigate('Printer')}
          />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
