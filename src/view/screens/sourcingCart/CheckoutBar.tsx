import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar, Amount, Button, Column, Row, Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { PurchaseOrder } from '../../../shared/api/generated';
import { selectCheckoutTotals, selectInvalidLineCount } from '../../../shared/redux/checkout/checkoutSelectors';
import { placeOrders } from '../../../shared/redux/checkout/placeOrders';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { ErrorNotice } from '../../elements/ErrorNotice';

export function CheckoutBar({ onPlaced }: { onPlaced: (orders: PurchaseOrder[]) => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { totalVnd } = useAppSelector(selectCheckoutTotals);
  const invalidLineCount = useAppSelector(selectInvalidLineCount);
  const checkout = useAsyncAction(async () => onPlaced(await dispatch(placeOrders())));

  return (
    <ActionBar>
      <ErrorNotice message={checkout.errorMessage} />
      <Row gap="sm" wrap>
        <Column accessible style={styles.total}>
          {invalidLineCount > 0 ? (
            <Text weight="bold" color="danger">
              {t('orders.cart.linesToFix', { count: invalidLineCount })}
            </Text>
          ) : (
            <Text color="textSecondary">{t('orders.cart.total')}</Text>
          )}
          <Amount variant="amount" valueVnd={totalVnd} />
        </Column>
        <Column style={styles.action}>
          <Button
            label={t('orders.cart.placeOrder')}
            isDisabled={invalidLineCount > 0}
            isLoading={checkout.isRunning}
            onPress={checkout.run}
          />
        </Column>
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 }, action: { flexGrow: 2 } });
