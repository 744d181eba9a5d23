import {
  decrementOrderQuantity,
  findOrderQuantityError,
  formatQuantity,
  incrementOrderQuantity,
} from '@tiemloc/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stepper } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import type { CatalogProduct } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectSourcingQty } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';
import { sourcingQuantitySet } from '../../../shared/redux/sourcingCart/sourcingCartSlice';

interface ProductStepperProps {
  product: CatalogProduct;
  onEdit: (product: CatalogProduct) => void;
  /** Makes the add button the screen's main action. */
  isProminent?: boolean;
}

/** An add button that becomes a stepper, which moves in packs. */
export function ProductStepper({ product, onEdit, isProminent }: ProductStepperProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies();
  const qty = useAppSelector(state => selectSourcingQty(state, product.id));

  function setQty(newQty: number): void {
    haptics.trigger('tap');
    dispatch(sourcingQuantitySet({ product, qty: newQty }));
  }
  const increment = (): void => setQty(incrementOrderQuantity(qty, product));

  if (qty === 0) {
    return isProminent ? (
      <Button label={t('source.addToCart')} icon={Plus} onPress={increment} />
    ) : (
      <Button
        label={t('common.add')}
        aria-label={t('source.addProduct', { name: product.name })}
        icon={Plus}
        variant="tonal"
        size="medium"
        onPress={increment}
      />
    );
  }
  return (
    <Stepper
      name={product.name}
      value={formatQuantity(qty)}
      variant={findOrderQuantityError(qty, product) ? 'invalid' : 'primary'}
      onDecrease={() => setQty(decrementOrderQuantity(qty, product))}
      onIncrease={increment}
      onEdit={() => onEdit(product)}
    />
  );
}
