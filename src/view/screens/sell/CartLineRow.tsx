import { addQuantities, calculateLineAmount, formatQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Column, Row, Stepper, Text } from '../../../design-system';
import type { CartLine } from '../../../shared/redux/counter/Cart';
import { selectExceedsStock } from '../../../shared/redux/counter/counterSelectors';
import { lineChanged } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectStock } from '../../../shared/redux/items/itemSelectors';
import { ItemThumbnail } from '../../elements/ItemThumbnail';

export function CartLineRow({ line, onEdit }: { line: CartLine; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const exceedsStock = useAppSelector(state => selectExceedsStock(state, line.itemId ?? ''));
  const stock = useAppSelector(state => selectStock(state, line.itemId ?? ''));
  const changeQuantity = (difference: number): void =>
    dispatch(editCart(lineChanged({ key: line.key, qty: addQuantities(line.qty, difference) })));

  return (
    <Row>
      <ItemThumbnail itemId={line.itemId} name={line.name} />
      <Column fill>
        <Text weight="bold" numberOfLines={2}>
          {line.name}
        </Text>
        <Amount color="link" valueVnd={calculateLineAmount(line)} />
        {exceedsStock && (
          <Text variant="small" weight="semibold" color="warning">
            {t('sell.stockWarning', { stock: formatQuantity(stock) })}
          </Text>
        )}
      </Column>
      <Stepper
        name={line.name}
        value={formatQuantity(line.qty)}
        onDecrease={() => changeQuantity(-1)}
        onIncrease={() => changeQuantity(1)}
        onEdit={onEdit}
      />
    </Row>
  );
}
