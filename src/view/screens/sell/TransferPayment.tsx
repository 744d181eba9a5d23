import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconBadge, ListRow, Notice } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { selectNextReceiptNumber } from '../../../shared/redux/counter/completeSale';
import { useAppSelector } from '../../../shared/redux/hooks';
import { TransferQrCard } from '../../elements/TransferQrCard';

interface TransferPaymentProps {
  dueVnd: number;
  onAddBankAccount: () => void;
}

export function TransferPayment({ dueVnd, onAddBankAccount }: TransferPaymentProps): ReactElement {
  const { t } = useTranslation();
  const { bankAccount } = useShop();
  const receiptNumber = useAppSelector(selectNextReceiptNumber);
  return (
    <>
      {bankAccount ? (
        <TransferQrCard bankAccount={bankAccount} amountVnd={dueVnd} note={receiptNumber} />
      ) : (
        <Card>
          <ListRow
            leading={<IconBadge icon={Landmark} />}
            title={t('bankAccount.missingTitle')}
            subtitle={t('bankAccount.missingHint')}
          />
          <Button label={t('bankAccount.add')} variant="tonal" onPress={onAddBankAccount} />
        </Card>
      )}
      <Notice tone="info" message={t('sell.transferHint')} />
    </>
  );
}
