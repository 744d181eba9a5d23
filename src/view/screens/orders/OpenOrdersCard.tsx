import { useNavigation } from '@react-navigation/native';
import { orderStatuses } from '@tiemloc/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider, spacing } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOpenOrders } from '../../../shared/redux/orders/orderSelectors';
import { SectionHeader } from '../../elements/SectionHeader';
import { OrderRow } from './OrderRow';

const MAX_ROWS = 3;

/** Home's card. The orders that are closest to receipt come first. */
export function OpenOrdersCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = [...useAppSelector(selectOpenOrders)]
    .sort((a, b) => orderStatuses.indexOf(b.status) - orderStatuses.indexOf(a.status))
    .slice(0, MAX_ROWS);

  if (orders.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('orders.openOrders')} onViewAll={() => navigation.navigate('PurchaseOrders')} />
      {orders.map((order, index) => (
        <Fragment key={order.id}>
          {index > 0 && <Divider />}
          <OrderRow order={order} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: spacing.md, paddingBottom: spacing.xs } });
