import {
  calculateCheckoutLineAmount,
  decrementOrderQuantity,
  findOrderQuantityError,
  formatQuantity,
  formatVnd,
  incrementOrderQuantity,
} from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Column,
  createThemedStyles,
  radius,
  Row,
  spacing,
  Stepper,
  Text,
  useIsLargeText,
} from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { sourcingQuantitySet, type SourcingCartLine } from '../../../shared/redux/sourcingCart/sourcingCartSlice';
import { ProductThumbnail } from '../../elements/ProductThumbnail';
import { describeQuantity } from '../../elements/sourcing/productTexts';
import { LineCorrection } from './LineCorrection';

export function CartLine({
  line,
  onEditQuantity,
}: {
  line: SourcingCartLine;
  onEditQuantity: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { product, qty } = line;
  const previousPriceVnd = useAppSelector(state => state.local.checkout.previousPricesVnd[product.id]);
  const error = product.active ? findOrderQuantityError(qty, product) : 'inactive';
  const setQty = (newQty: number): void => void dispatch(sourcingQuantitySet({ product, qty: newQty }));

  return (
    <Column gap="sm" style={[styles.line, error && styles.invalid]}>
      <Row align="flex-start">
        {!isLargeText && <ProductThumbnail product={product} size={56} />}
        <Column fill>
          <Text variant="label">{product.name}</Text>
          <Text color="textSecondary">{describeQuantity(qty, product)}</Text>
          {previousPriceVnd !== undefined && (
            <Text weight="bold" color="warning">
              {t('orders.cart.priceChanged', {
                previous: formatVnd(previousPriceVnd),
                current: formatVnd(product.priceVnd),
              })}
            </Text>
          )}
          <Row gap="xs" justify="flex-end" wrap>
            <Column style={styles.prices}>
              <Text color="textSecondary">{`${formatVnd(product.priceVnd)}/${product.unit}`}</Text>
              <Amount color="link" valueVnd={calculateCheckoutLineAmount(line)} />
            </Column>
            {product.active && (
              <Stepper
                name={product.name}
                value={formatQuantity(qty)}
                variant={error ? 'invalid' : 'neutral'}
                onDecrease={() => setQty(decrementOrderQuantity(qty, product))}
                onIncrease={() => setQty(incrementOrderQuantity(qty, product))}
                onEdit={onEditQuantity}
              />
            )}
          </Row>
        </Column>
      </Row>
      {error && <LineCorrection line={line} error={error} onCorrect={setQty} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { borderRadius: radius.button, padding: spacing.sm },
  prices: { flexGrow: 1, flexShrink: 1 },
  invalid: { backgroundColor: colors.dangerFill },
}));
