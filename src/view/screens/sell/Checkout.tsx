import { formatVnd } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectCart } from '../../../shared/redux/counter/counterSelectors';
import { CartBar } from './CartBar';
import { CartSheet } from './CartSheet';
import { PaymentSheet } from './PaymentSheet';
import { SaleSuccessSheet } from './SaleSuccessSheet';
import { useCompleteSale, type CompletedSale } from './useCompleteSale';

/** The cart bar, and the sheets that lead from it to a completed sale. */
export function Checkout({ onSaleCompleted }: { onSaleCompleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const cart = useAppSelector(selectCart);
  // A sheet belongs to one cart, so it does not reopen for the next.
  const [openSheet, setOpenSheet] = useState<{ name: 'cart' | 'payment'; saleId: string }>();
  const [completedSale, setCompletedSale] = useState<CompletedSale>();
  const sheetName = openSheet?.saleId === cart?.saleId ? openSheet?.name : undefined;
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
      {cart && (
        <>
          <CartBar
            cart={cart}
            onOpenCart={() => setOpenSheet({ name: 'cart', saleId: cart.saleId })}
            onExactCash={() => exactCashSale.run({ payMethod: 'cash' })}
            onPay={() => setOpenSheet({ name: 'payment', saleId: cart.saleId })}
          />
          {sheetName === 'cart' && (
            <CartSheet
              cart={cart}
              onPay={() => setOpenSheet({ name: 'payment', saleId: cart.saleId })}
              onClose={closeSheet}
            />
          )}
          {sheetName === 'payment' && <PaymentSheet cart={cart} onCompleted={showSuccess} onClose={closeSheet} />}
        </>
      )}
      {completedSale && <SaleSuccessSheet {...completedSale} onClose={() => setCompletedSale(undefined)} />}
    </>
  );
}
