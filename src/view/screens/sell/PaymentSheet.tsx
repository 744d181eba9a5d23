import type { PayMethod } from '@tiemloc/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, Column, OptionCards, Sheet, Text } from '../../../design-system';
import type { Cart } from '../../../shared/redux/counter/Cart';
import type { Payment } from '../../../shared/redux/counter/completeSale';
import { countPieces, selectCartTotals } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { BankAccountSheet } from '../../elements/transfer/BankAccountSheet';
import { CreditPayment } from '../debts/CreditPayment';
import { CustomerPickerSheet } from '../debts/CustomerPickerSheet';
import { useCreditPayment } from '../debts/useCreditPayment';
import { CheckoutBuyerSheet, CheckoutInvoiceSwitch } from '../invoices/CheckoutInvoiceSwitch';
import { useCheckoutInvoice } from '../invoices/useCheckoutInvoice';
import { CashPayment } from './CashPayment';
import { SaleTransferPayment } from './SaleTransferPayment';
import { useCompleteSale, type CompletedSale } from './useCompleteSale';

type PaymentOption = PayMethod | 'credit';

interface PaymentSheetProps {
  cart: Cart;
  onCompleted: (result: CompletedSale) => void;
  onClose: () => void;
}

export function PaymentSheet({ cart, onCompleted, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();

  const { totalVnd } = useAppSelector(selectCartTotals);
  const [option, setOption] = useState<PaymentOption>('cash');
  const [givenVnd, setGivenVnd] = useState<number | null>(null);
  const [isAddingBankAccount, setIsAddingBankAccount] = useState(false);
  const [isEditingBuyer, setIsEditingBuyer] = useState(false);
  const changeVnd = option === 'cash' ? (givenVnd ?? totalVnd) - totalVnd : 0;
  const creditForm = useCreditPayment(totalVnd);
  const payment: Payment | null = option === 'credit' ? creditForm.payment : { payMethod: option };
  const transferVnd = payment?.payMethod === 'transfer' ? totalVnd - (payment.creditVnd ?? 0) : 0;
  const invoice = useCheckoutInvoice();
  const completion = useCompleteSale(result => {
    invoice.issueForSale(result.sale);
    onCompleted({ ...result, changeVnd });
  });

  function selectOption(nextOption: PaymentOption): void {
    // Cash that falls short becomes the paid part of the sale on credit.
    if (nextOption === 'credit' && givenVnd && changeVnd < 0) {
      creditForm.setPaidVnd(givenVnd);
    }
    setOption(nextOption);
  }

  if (option === 'credit' && creditForm.customerId === null) {
    return <CustomerPickerSheet onSelect={creditForm.setCustomerId} onClose={() => setOption('cash')} />;
  }
  if (isEditingBuyer) {
    return <CheckoutBuyerSheet invoice={invoice} onClose={() => setIsEditingBuyer(false)} />;
  }
  if (isAddingBankAccount) {
    return <BankAccountSheet onClose={() => setIsAddingBankAccount(false)} />;
  }
  const footer = (
    <>
      <ErrorNotice message={completion.errorMessage} />
      <Button
        label={t(option === 'credit' ? 'debts.confirmCredit' : 'sell.confirmPayment')}
        icon={Check}
        isLoading={completion.isRunning}
        isDisabled={changeVnd < 0 || payment === null}
        onPress={() => payment && completion.run({ ...payment, hasInvoiceDraft: invoice.buyer !== null })}
      />
    </>
  );
  return (
    <Sheet title={t('sell.pay')} onClose={onClose} footer={footer}>
      <Column align="center">
        <Text color="textSecondary">{t('sell.amountDue', { count: countPieces(cart.lines) })}</Text>
        <Amount variant="display" color="link" valueVnd={totalVnd} />
      </Column>
      <OptionCards
        label={t('sales.payMethod')}
        value={option}
        onChange={selectOption}
        options={[
          { value: 'cash', label: t('sales.payMethods.cash'), icon: Banknote },
          { value: 'transfer', label: t('sales.payMethods.transfer'), icon: QrCode },
          { value: 'credit', label: t('debts.onCredit'), icon: NotebookPen },
        ]}
      />
      {option === 'cash' && <CashPayment dueVnd={totalVnd} initialGivenVnd={givenVnd} onGivenChange={setGivenVnd} />}
      {option === 'credit' && <CreditPayment form={creditForm} />}
      {transferVnd > 0 && (
        <SaleTransferPayment amountVnd={transferVnd} onAddBankAccount={() => setIsAddingBankAccount(true)} />
      )}
      <CheckoutInvoiceSwitch invoice={invoice} onEditBuyer={() => setIsEditingBuyer(true)} onLeave={onClose} />
    </Sheet>
  );
}
