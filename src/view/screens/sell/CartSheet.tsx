import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, ConfirmDialog, Row, Sheet, Text } from '../../../design-system';
import type { Cart, CartLine } from '../../../shared/redux/counter/Cart';
import { countPieces, selectCartTotals } from '../../../shared/redux/counter/counterSelectors';
import { cartCleared } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { CartLineRow } from './CartLineRow';
import { EditLineSheet } from './EditLineSheet';

interface CartSheetProps {
  cart: Cart;
  onPay: () => void;
  onClose: () => void;
}

export function CartSheet({ cart, onPay, onClose }: CartSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { totalVnd } = useAppSelector(selectCartTotals);
  const [editedLine, setEditedLine] = useState<CartLine>();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  if (editedLine) {
    return <EditLineSheet line={editedLine} onClose={() => setEditedLine(undefined)} />;
  }
  const footer = (
    <>
      <Row>
        <Text variant="label" color="textSecondary" fill>
          {t('sell.totalOf', { count: countPieces(cart.lines) })}
        </Text>
        <Amount variant="amount" valueVnd={totalVnd} />
      </Row>
      <Row gap="sm">
        <Button label={t('sell.clear')} icon={Trash2} variant="danger" onPress={() => setIsConfirmingClear(true)} />
        <Button label={t('sell.pay')} fill onPress={onPay} />
      </Row>
    </>
  );
  return (
    <>
      <Sheet title={t('sell.cartTitle')} onClose={onClose} footer={footer}>
        {cart.lines.map(line => (
          <CartLineRow key={line.key} line={line} onEdit={() => setEditedLine(line)} />
        ))}
      </Sheet>
      {isConfirmingClear && (
        <ConfirmDialog
          icon={Trash2}
          title={t('sell.clearTitle')}
          message={t('sell.clearMessage')}
          confirmLabel={t('sell.clear')}
          cancelLabel={t('common.keep')}
          isDestructive
          onConfirm={() => dispatch(editCart(cartCleared()))}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}
