import { FlashList } from '@shopify/flash-list';
import { getBusinessTime } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { illustrations, Notice, SkeletonList, StateMessage } from '../../../design-system';
import { useLoader } from '../../../hooks/useLoader';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Sale } from '../../../shared/api/generated';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectUninvoicedSales } from '../../../shared/redux/invoices/invoiceSelectors';
import { formatLineSummary } from '../../../shared/redux/sales/formatSaleLines';
import { getSaleNumber } from '../../../shared/redux/sales/getSaleNumber';
import { loadSalesOnDate } from '../../../shared/redux/sales/loadSales';
import { DayCard } from '../../elements/day/DayCard';
import { ErrorState } from '../../elements/ErrorState';
import { ListCard } from '../../elements/ListCard';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator, ScreenToolbar } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SyncBadge } from '../../elements/SyncBadge';
import { InvoiceStatusPill } from './InvoiceStatusPill';

export function InvoiceSalePickerScreen({ navigation }: RootScreenProps<'InvoiceSalePicker'>): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const [date, setDate] = useState(today);
  const { isLoading, error, retry } = useLoader(loadSalesOnDate, date);
  const sales = useAppSelector(state => selectUninvoicedSales(state, date));

  function openSale({ id, invoiceId, invoiceStatus }: Sale): void {
    if (invoiceId && invoiceStatus === 'rejected') {
      navigation.navigate('InvoiceDetail', { invoiceId });
    } else {
      navigation.navigate('InvoiceForm', { saleId: id });
    }
  }

  const emptyState = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <StateMessage
      illustration={illustrations.receipt}
      title={t('invoices.picker.emptyTitle')}
      message={t('invoices.picker.emptyMessage')}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={t('invoices.picker.title')} subtitle={t('invoices.picker.subtitle')} />
      <ScreenToolbar>
        <DayCard date={date} today={today} onChange={setDate} />
        {error && sales.length > 0 ? <Notice tone="warning" message={t('sales.incomplete')} onPress={retry} /> : null}
      </ScreenToolbar>
      <FlashList
        key={date}
        data={sales}
        keyExtractor={sale => sale.id}
        renderItem={({ item }) => <SaleOption sale={item} onPress={() => openSale(item)} />}
        ListEmptyComponent={isLoading ? <SkeletonList /> : emptyState}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={contentStyles.list}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

function SaleOption({ sale, onPress }: { sale: Sale; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard
      title={t('sales.numbered', { number: getSaleNumber(sale) })}
      summary={formatLineSummary(sale.lines)}
      caption={getBusinessTime(sale.createdAt)}
      totalVnd={sale.totalVnd}
      onPress={onPress}
    >
      {sale.invoiceStatus === 'rejected' && <InvoiceStatusPill status="rejected" />}
      <SyncBadge collection="sales" id={sale.id} />
    </ListCard>
  );
}
