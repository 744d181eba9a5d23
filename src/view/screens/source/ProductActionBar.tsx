import { useState, type ReactElement } from 'react';
import { ActionBar, Amount, Column, Row, Text } from '../../../design-system';
import type { CatalogProduct } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSourcingQty } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';
import { ProductStepper } from './ProductStepper';
import { describeQuantity } from './productTexts';
import { QuantitySheet } from './QuantitySheet';

export function ProductActionBar({ product }: { product: CatalogProduct }): ReactElement {
  const qty = useAppSelector(state => selectSourcingQty(state, product.id));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <ActionBar>
      {qty > 0 && (
        <Row>
          <Text variant="label" color="textSecondary" fill>
            {describeQuantity(qty, product)}
          </Text>
          <Amount variant="title" valueVnd={Math.round(product.priceVnd * qty)} />
        </Row>
      )}
      <Row gap="sm">
        <Column fill>
          <ProductStepper product={product} onEdit={() => setIsEditing(true)} isProminent />
        </Column>
      </Row>
      {isEditing && <QuantitySheet product={product} onClose={() => setIsEditing(false)} />}
    </ActionBar>
  );
}
