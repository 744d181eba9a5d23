import type { PayMethod } from '@tiemloc/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, Column, Notice, OptionCards, Sheet, Text } from '../../../design-system';
import type { Cart } from '../../../shared/redux/counter/Cart';
import { countPieces, selectCartTotals } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { useCompleteSale, type CompletedSale } from './useCompleteSale';

interface PaymentSheetProps {
  cart: Cart;
  onCompleted: (result: CompletedSale) => void;
  onClose: () => void;
}

export function PaymentSheet({ cart, onCompleted, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { totalVnd } = useAppSelector(selectCartTotals);
  const [payMethod, setPayMethod] = useState<PayMethod>('cash');
  const completion = useCompleteSale(onCompleted);

  const footer = (
    <>
      <ErrorNotice message={completion.errorMessage} />
      <Button
        label={t('sell.confirmPayment')}
        icon={Check}
        isLoading={completion.isRunning}
        onPress={() => completion.run({ payMethod })}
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
        value={payMethod}
        onChange={setPayMethod}
        options={[
          { value: 'cash', label: t('sales.payMethods.cash'), icon: Banknote },
          { value: 'transfer', label: t('sales.payMethods.transfer'), icon: QrCode },
        ]}
      />
      {payMethod === 'transfer' && <Notice tone="info" message={t('sell.transferHint')} />}
    </Sheet>
  );
}
