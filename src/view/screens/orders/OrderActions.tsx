import { useNavigation } from '@react-navigation/native';
import { calculateStamps, isOrderOpen } from '@tiemloc/domain';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Repeat from 'lucide-react-native/icons/repeat';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar, Button, Icon, Row, Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShop } from '../../../hooks/useShop';
import type { PurchaseOrder } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { copyOrderToCart, receiveOrder } from '../../../shared/redux/orders/orderOperations';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { CancelOrderButton } from './CancelOrderButton';
import { ReceiptSuccessSheet } from './ReceiptSuccessSheet';

export function OrderActions({ order }: { order: PurchaseOrder }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { lifetimeStamps } = useShop();
  const [receipt, setReceipt] = useState<{ previousStamps: number } | null>(null);
  const receive = useAsyncAction(async () => {
    await dispatch(receiveOrder(order.id));
    setReceipt({ previousStamps: lifetimeStamps });
  });
  const stamps = calculateStamps(order.totalVnd);

  function orderAgain(): void {
    void dispatch(copyOrderToCart(order));
    navigation.navigate('SourcingCart');
  }

  return (
    <ActionBar>
      {isOrderOpen(order.status) && stamps > 0 && (
        <Row gap="xs" justify="center">
          <Icon icon={Sprout} size={18} color="warning" />
          <Text weight="semibold" color="warning" maxFontSizeMultiplier={1.3} style={styles.hint}>
            {t('orders.earnsStamps', { count: stamps })}
          </Text>
        </Row>
      )}
      <ErrorNotice message={receive.errorMessage} />
      {order.status === 'delivered' ? (
        <Button label={t('orders.receive')} icon={PackageCheck} isLoading={receive.isRunning} onPress={receive.run} />
      ) : (
        <Row gap="sm" align="stretch">
          {order.status === 'placed' && <CancelOrderButton order={order} />}
          <Button
            label={t('orders.orderAgain')}
            icon={Repeat}
            variant={isOrderOpen(order.status) ? 'tonal' : 'primary'}
            fill
            onPress={orderAgain}
          />
        </Row>
      )}
      {receipt && <ReceiptSuccessSheet {...receipt} order={order} onClose={() => setReceipt(null)} />}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 1 } });
