import { StackActions, useNavigation } from '@react-navigation/native';
import { calculateStamps, calculateSum, formatOrderNumber } from '@tiemloc/domain';
import Sprout from 'lucide-react-native/icons/sprout';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Amount, Button, Card, ListRow, Notice, RowGroup } from '../../../design-system';
import type { PurchaseOrder } from '../../../shared/api/generated';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SuccessSummary } from '../../elements/SuccessSummary';

export function OrdersPlaced({ orders }: { orders: PurchaseOrder[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stamps = calculateSum(orders.map(order => calculateStamps(order.totalVnd)));

  function openTracking(): void {
    const onlyOrder = orders.length === 1 ? orders[0] : undefined;
    navigation.dispatch(
      onlyOrder
        ? StackActions.replace('PurchaseOrder', { orderId: onlyOrder.id })
        : StackActions.replace('PurchaseOrders'),
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('orders.cart.placedTitle')} />
      <ScreenContent>
        <Card>
          <SuccessSummary
            amountVnd={calculateSum(orders.map(order => order.totalVnd))}
            message={t('orders.cart.placedMessage', { count: orders.length })}
          />
        </Card>
        <RowGroup>
          {orders.map(order => (
            <ListRow
              key={order.id}
              title={order.supplierName}
              subtitle={`${formatOrderNumber(order.number)} · ${t('orders.lineCount', { count: order.lines.length })}`}
              trailing={<Amount valueVnd={order.totalVnd} />}
              onPress={() => navigation.navigate('PurchaseOrder', { orderId: order.id })}
            />
          ))}
        </RowGroup>
        {stamps > 0 && <Notice tone="warning" icon={Sprout} message={t('orders.earnsStamps', { count: stamps })} />}
      </ScreenContent>
      <ActionBar>
        <Button label={t('orders.cart.track')} icon={Truck} onPress={openTracking} />
      </ActionBar>
    </Screen>
  );
}
