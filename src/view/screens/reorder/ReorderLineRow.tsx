import { useNavigation } from '@react-navigation/native';
import { calculateCheckoutLineAmount } from '@tiemloc/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Column, Icon, Row, sizes, spacing, StatusPill, Text, Touchable } from '../../../design-system';
import type { SourcingCartLine } from '../../../shared/redux/sourcingCart/sourcingCartSlice';
import { describeQuantity } from '../../elements/sourcing/productTexts';
import { SupplierName } from '../../elements/SupplierName';

/** Opens the product, where the owner can change the quantity or choose another supplier. */
export function ReorderLineRow({ line, isInCart }: { line: SourcingCartLine; isInCart: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { product, qty } = line;
  return (
    <Touchable onPress={() => navigation.navigate('CatalogProduct', { productId: product.id })} style={styles.row}>
      <Column fill>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="label" weight="bold">
            {describeQuantity(qty, product)}
          </Text>
          <Amount color="link" valueVnd={calculateCheckoutLineAmount(line)} />
        </Row>
        <Row gap="xs" justify="space-between" wrap>
          <SupplierName name={product.supplierName} isVerified={product.supplierVerified} color="textSecondary" />
          {isInCart && <StatusPill tone="success" icon={Check} label={t('reorder.inCart')} />}
        </Row>
      </Column>
      <Icon icon={ChevronRight} size={20} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: sizes.touchTarget },
});
