import { formatVnd } from '@tiemloc/domain';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../design-system';
import { selectCart } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { CartBar } from './CartBar';
import { CartSheet } from './CartSheet';
import { PaymentSheet } from './PaymentSheet';
import { SaleSuccessSheet } from './SaleSuccessSheet';
import { useCompleteSale, type CompletedSale } from './useCompleteSale';

/** The cart bar, and the sheets that lead from it to a completed sale. */
export const Checkout = memo(function Checkout({ onSaleCompleted }: { onSaleCompleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const saleId = useAppSelector(state => selectCart(state)?.saleId);
  // A sheet belongs to one cart, so it does not reopen for the next.
  const [openSheet, setOpenSheet] = useState<{ name: 'cart' | 'payment'; saleId: string }>();
  const [completedSale, setCompletedSale] = useState<CompletedSale>();
  // Null while no sheet is open, so that adding a line does not render this component.
  const sheetCart = useAppSelector(state => (openSheet && openSheet.saleId === saleId ? selectCart(state) : null));
  const closeSheet = (): void => setOpenSheet(undefined);

  const exactCashSale = useCompleteSale(({ sale, shortItemCount }) => {
    const stockWarning = shortItemCount > 0 ? `\n${t('sell.negativeStock', { count: shortItemCount })}` : '';
    showToast(t('sell.soldForCash', { amount: formatVnd(sale.totalVnd) }) + stockWarning);
    onSaleCompleted();
  }, showToast);

  function showSuccess(result: CompletedSale): void {
    setCompletedSale(result);
    onSaleCompleted();
  }

  return (
    <>
      {saleId !== undefined && (
        <CartBar
          onOpenCart={() => setOpenSheet({ name: 'cart', saleId })}
          onExactCash={() => exactCashSale.run({ payMethod: 'cash' })}
          onPay={() => setOpenSheet({ name: 'payment', saleId })}
        />
      )}
      {sheetCart && openSheet?.name === 'cart' && (
        <CartSheet
          cart={sheetCart}
          onPay={() => setOpenSheet({ ...openSheet, name: 'payment' })}
          onClose={closeSheet}
        />
      )}
      {sheetCart && openSheet?.name === 'payment' && (
        <PaymentSheet cart={sheetCart} onCompleted={showSuccess} onClose={closeSheet} />
      )}
      {completedSale && <SaleSuccessSheet {...completedSale} onClose={() => setCompletedSale(undefined)} />}
    </>
  );
});
