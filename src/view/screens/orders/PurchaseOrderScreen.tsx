import { formatOrderNumber } from '@tiemloc/domain';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SkeletonList } from '../../../design-system';
import { useLoader } from '../../../hooks/useLoader';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../shared/redux/hooks';
import { loadOrder } from '../../../shared/redux/orders/orderOperations';
import { selectOrder } from '../../../shared/redux/orders/orderSelectors';
import { ErrorState } from '../../elements/ErrorState';
import { OfflineNotice } from '../../elements/OfflineNotice';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { OrderActions } from './OrderActions';
import { OrderLinesCard } from './OrderLinesCard';
import { OrderStatusCard } from './OrderStatusCard';
import { OrderTimeline } from './OrderTimeline';

export function PurchaseOrderScreen({ route, navigation }: RootScreenProps<'PurchaseOrder'>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { isLoading, error, retry } = useLoader(loadOrder, orderId);
  const order = useAppSelector(state => selectOrder(state, orderId));

  if (!order) {
    return (
      <Screen>
        <ScreenHeader title={t('orders.title')} />
        {isLoading ? (
          <ScreenContent>
            <SkeletonList count={3} />
          </ScreenContent>
        ) : (
          <ErrorState error={error} onRetry={retry} />
        )}
      </Screen>
    );
  }
  const title = t('orders.numbered', { number: formatOrderNumber(order.number) });
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={order.supplierName}
        actions={
          <IconButton
            icon={Headset}
            label={t('orders.askSupport')}
            onPress={() => navigation.navigate('NewTicket', { orderId, subject: title })}
          />
        }
      />
      <ScreenContent>
        <OfflineNotice message={t('orders.offlineStatus')} />
        <OrderStatusCard order={order} />
        <OrderTimeline order={order} />
        <OrderLinesCard order={order} />
      </ScreenContent>
      <OrderActions order={order} />
    </Screen>
  );
}
