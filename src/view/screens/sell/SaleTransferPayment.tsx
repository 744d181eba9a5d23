import { useEffect, type ReactElement } from 'react';
import { selectNextReceiptNumber } from '../../../shared/redux/counter/completeSale';
import { reserveReceiptNumber } from '../../../shared/redux/counter/reserveReceiptNumber';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { TransferPayment } from '../../elements/transfer/TransferPayment';

interface SaleTransferPaymentProps {
  amountVnd: number;
  onAddBankAccount: () => void;
}

/** The transfer's note is the receipt number, which showing it reserves for the cart. */
export function SaleTransferPayment(props: SaleTransferPaymentProps): ReactElement {
  const dispatch = useAppDispatch();
  const receiptNumber = useAppSelector(selectNextReceiptNumber);

  useEffect(() => dispatch(reserveReceiptNumber()), [dispatch]);

  return <TransferPayment {...props} note={receiptNumber} />;
}
