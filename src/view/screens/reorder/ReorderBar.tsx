import { useNavigation } from '@react-navigation/native';
import { calculateSum } from '@tiemloc/domain';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar, Amount, Button, Column, Row, spacing, Text } from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { fillSourcingCart } from '../../../shared/redux/reorder/reorderOperations';
import { selectReorderLines } from '../../../shared/redux/reorder/reorderSelectors';
import { selectSourcingLines } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';

/** Adds the suggested lines to the sourcing cart and opens it. With none left to add, it shows the cart. */
export function ReorderBar(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reorderLines = useAppSelector(selectReorderLines);
  const cartLines = useAppSelector(selectSourcingLines);
  const hasReorderLines = reorderLines.length > 0;
  const lines = hasReorderLines ? reorderLines : cartLines;
  if (lines.length === 0) {
    return null;
  }

  function fillAndOpenCart(): void {
    dispatch(fillSourcingCart());
    navigation.navigate('SourcingCart');
  }

  return (
    <ActionBar variant="navy">
      <Row gap="sm">
        <Column fill accessible style={styles.total}>
          <Text color="onPrimaryMuted">{t('products.count', { count: lines.length })}</Text>
          <Amount
            variant="title"
            color="onPrimary"
            valueVnd={calculateSum(lines.map(({ product, qty }) => Math.round(product.priceVnd * qty)))}
          />
        </Column>
        <Button
          label={hasReorderLines ? t('reorder.fillCart') : t('reorder.viewCart')}
          icon={ShoppingCart}
          variant="gold"
          size="medium"
          onPress={fillAndOpenCart}
        />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ total: { paddingLeft: spacing.sm } });
