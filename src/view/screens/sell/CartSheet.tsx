import { formatVnd } from '@tiemloc/domain';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  Divider,
  IconBadge,
  IconButton,
  ListRow,
  Row,
  Sheet,
  sizes,
  useToast,
} from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import { MAX_SAVED_CART_COUNT, type Cart, type CartLine } from '../../../shared/redux/counter/Cart';
import { selectCartTotals, selectSavedCarts } from '../../../shared/redux/counter/counterSelectors';
import { cartCleared, cartSaved } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { SaleTotalRow } from '../../elements/SaleTotalRow';
import { CartLineRow } from './CartLineRow';
import { ClearCartDialog } from './ClearCartDialog';
import { EditLineSheet } from './EditLineSheet';
import { SaleDiscountSheet } from './SaleDiscountSheet';

interface CartSheetProps {
  cart: Cart;
  onPay: () => void;
  onClose: () => void;
}

export function CartSheet({ cart, onPay, onClose }: CartSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const { clock } = useDependencies();
  const savedCartCount = useAppSelector(state => selectSavedCarts(state).length);
  const { totalVnd } = useAppSelector(selectCartTotals);
  const [editedLine, setEditedLine] = useState<CartLine>();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const [isEditingDiscount, setIsEditingDiscount] = useState(false);

  function saveCart(): void {
    if (savedCartCount >= MAX_SAVED_CART_COUNT) {
      showToast(t('sell.tooManySavedCarts', { max: MAX_SAVED_CART_COUNT }));
      return;
    }
    dispatch(editCart(cartSaved({ savedAt: clock.now().toISOString() })));
    onClose();
  }

  if (isEditingDiscount) {
    return <SaleDiscountSheet cart={cart} onClose={() => setIsEditingDiscount(false)} />;
  }
  if (editedLine) {
    return <EditLineSheet line={editedLine} onClose={() => setEditedLine(undefined)} />;
  }

  const footer = (
    <>
      <SaleTotalRow lines={cart.lines} totalVnd={totalVnd} />
      <Row gap="sm" stackOnLargeText>
        <Row gap="sm">
          <IconButton
            label={t('sell.clear')}
            icon={Trash2}
            size={sizes.control}
            onPress={() => setIsConfirmingClear(true)}
          />
          <Button label={t('sell.saveCart')} variant="tonal" onPress={saveCart} />
        </Row>
        <Button label={t('sell.pay')} fill onPress={onPay} />
      </Row>
    </>
  );
  return (
    <>
      <Sheet title={t('sell.cartTitle')} onClose={onClose} footer={footer}>
        {cart.lines.map(line => (
          <Column key={line.key} gap="sm">
            <CartLineRow line={line} onEdit={() => setEditedLine(line)} />
            <Divider />
          </Column>
        ))}
        <ListRow
          leading={<IconBadge icon={BadgePercent} tone="success" size={52} />}
          title={t('sales.saleDiscount')}
          subtitle={cart.discountVnd > 0 ? formatVnd(-cart.discountVnd) : t('sell.saleDiscountHint')}
          onPress={() => setIsEditingDiscount(true)}
        />
      </Sheet>
      {isConfirmingClear && (
        <ClearCartDialog
          title={t('sell.clearTitle')}
          onConfirm={() => dispatch(editCart(cartCleared()))}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}
