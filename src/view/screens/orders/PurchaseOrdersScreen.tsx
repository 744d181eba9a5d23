import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { formatDate, formatOrderNumber, getBusinessDate, orderStatuses, type OrderStatus } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, illustrations } from '../../../design-system';
import type { PurchaseOrder } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOpenOrders, selectOrders } from '../../../shared/redux/orders/orderSelectors';
import { ListCard } from '../../elements/ListCard';
import { OfflineNotice } from '../../elements/OfflineNotice';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator, ScreenToolbar } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { BrowseSuppliersState } from '../../elements/sourcing/BrowseSuppliersState';
import { OrderStatusPill } from './OrderStatusPill';

export function PurchaseOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const orders = useAppSelector(selectOrders);
  const openCount = useAppSelector(selectOpenOrders).length;
  return (
    <Screen>
      <ScreenHeader
        title={t('orders.title')}
        subtitle={openCount > 0 ? t('orders.openCount', { count: openCount }) : undefined}
      />
      {orders.length === 0 ? (
        <BrowseSuppliersState
          illustration={illustrations.parcel}
          title={t('orders.emptyTitle')}
          message={t('orders.emptyMessage')}
        />
      ) : (
        <OrderList orders={orders} />
      )}
    </Screen>
  );
}

function OrderList({ orders }: { orders: PurchaseOrder[] }): ReactElement {
  const { t } = useTranslation();
  const [chosenStatus, setChosenStatus] = useState<OrderStatus | null>(null);
  const filters = orderStatuses
    .map(status => ({ status, matches: orders.filter(order => order.status === status) }))
    .filter(({ matches }) => matches.length > 0);
  // The last order of the chosen status can move on, which leaves the full list.
  const activeFilter = filters.find(({ status }) => status === chosenStatus);

  return (
    <>
      <ScreenToolbar>
        <OfflineNotice message={t('orders.offlineStatus')} />
        <ChipRow>
          <Chip
            label={t('common.all')}
            count={orders.length}
            isSelected={!activeFilter}
            onPress={() => setChosenStatus(null)}
          />
          {filters.map(({ status, matches }) => (
            <Chip
              key={status}
              label={t(`orders.statuses.${status}`)}
              count={matches.length}
              isSelected={status === activeFilter?.status}
              onPress={() => setChosenStatus(status)}
            />
          ))}
        </ChipRow>
      </ScreenToolbar>
      <FlashList
        data={activeFilter?.matches ?? orders}
        keyExtractor={order => order.id}
        renderItem={({ item }) => <OrderCard order={item} />}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={contentStyles.list}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

function OrderCard({ order }: { order: PurchaseOrder }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard
      title={order.supplierName}
      summary={order.lines.map(line => line.name).join(', ')}
      caption={`${formatOrderNumber(order.number)} · ${formatDate(getBusinessDate(order.createdAt))}`}
      totalVnd={order.totalVnd}
      isCancelled={order.status === 'cancelled'}
      onPress={() => navigation.navigate('PurchaseOrder', { orderId: order.id })}
    >
      <OrderStatusPill status={order.status} />
    </ListCard>
  );
}
