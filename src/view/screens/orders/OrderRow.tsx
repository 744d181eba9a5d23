import { useNavigation } from '@react-navigation/native';
import { formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { ListRow, Thumbnail } from '../../../design-system';
import type { PurchaseOrder } from '../../../shared/api/generated';
import { OrderStatusPill } from './OrderStatusPill';
import { statusAppearances } from './statusAppearances';

export function OrderRow({ order }: { order: PurchaseOrder }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <Thumbnail name={order.supplierName} source={statusAppearances[order.status].picture} tint="blue" size={44} />
      }
      title={order.supplierName}
      subtitle={formatVnd(order.totalVnd)}
      trailing={<OrderStatusPill status={order.status} />}
      onPress={() => navigation.navigate('PurchaseOrder', { orderId: order.id })}
    />
  );
}
