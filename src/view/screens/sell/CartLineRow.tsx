import { addQuantities, calculateLineAmount, formatQuantity, formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Column, Row, Stepper, Text, Touchable } from '../../../design-system';
import type { CartLine } from '../../../shared/redux/counter/Cart';
import { selectExceedsStock } from '../../../shared/redux/counter/counterSelectors';
import { lineChanged } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectStock } from '../../../shared/redux/items/itemSelectors';
import { ItemThumbnail } from '../../elements/ItemThumbnail';
import { SaleLineControlRow } from '../../elements/SaleLineControlRow';

export function CartLineRow({ line, onEdit }: { line: CartLine; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const exceedsStock = useAppSelector(state => selectExceedsStock(state, line.itemId ?? ''));
  const stock = useAppSelector(state => selectStock(state, line.itemId ?? ''));
  const changeQuantity = (difference: number): void =>
    dispatch(editCart(lineChanged({ key: line.key, qty: addQuantities(line.qty, difference) })));

  const stepper = (
    <Stepper
      name={line.name}
      value={formatQuantity(line.qty)}
      onDecrease={() => changeQuantity(-1)}
      onIncrease={() => changeQuantity(1)}
      onEdit={onEdit}
    />
  );
  return (
    <SaleLineControlRow control={stepper}>
      <Touchable onPress={onEdit}>
        <Row>
          <ItemThumbnail itemId={line.itemId} name={line.name} />
          <Column fill>
            <Text weight="bold">{line.name}</Text>
            <Text variant="small" color="textSecondary">
              {[formatVnd(line.unitPriceVnd), line.unit].filter(Boolean).join(' / ')}
            </Text>
            <Amount color="link" valueVnd={calculateLineAmount(line) - line.discountVnd} />
            {line.discountVnd > 0 && (
              <Text variant="small" weight="semibold" color="success">
                {t('sales.lineDiscount', { amount: formatVnd(line.discountVnd) })}
              </Text>
            )}
            {exceedsStock && (
              <Text variant="small" weight="semibold" color="warning">
                {t('sell.stockWarning', { stock: formatQuantity(stock) })}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
    </SaleLineControlRow>
  );
}
