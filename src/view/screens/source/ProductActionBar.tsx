import { useNavigation } from '@react-navigation/native';
import { calculateCheckoutLineAmount } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Amount, Button, Column, Row, Text } from '../../../design-system';
import type { CatalogProduct } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSourcingQty } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';
import { describeQuantity } from '../../elements/sourcing/productTexts';
import { QuantitySheet } from '../../elements/sourcing/QuantitySheet';
import { ProductStepper } from './ProductStepper';

export function ProductActionBar({ product }: { product: CatalogProduct }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const qty = useAppSelector(state => selectSourcingQty(state, product.id));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <ActionBar>
      {qty > 0 && (
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {describeQuantity(qty, product)}
          </Text>
          <Amount
            variant="title"
            maxFontSizeMultiplier={1.3}
            valueVnd={calculateCheckoutLineAmount({ product, qty })}
          />
        </Row>
      )}
      <Row gap="sm">
        <Column fill>
          <ProductStepper product={product} onEdit={() => setIsEditing(true)} isProminent />
        </Column>
        {qty > 0 && (
          <Column fill>
            <Button
              label={t('source.viewCart')}
              variant="gold"
              size="medium"
              onPress={() => navigation.navigate('SourcingCart')}
            />
          </Column>
        )}
      </Row>
      {isEditing && <QuantitySheet product={product} onClose={() => setIsEditing(false)} />}
    </ActionBar>
  );
}
