import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconBadge, ListRow, Notice } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { TransferQrCard } from './TransferQrCard';

interface TransferPaymentProps {
  amountVnd: number;
  note: string;
  onAddBankAccount: () => void;
}

/** The transfer code, or the offer to add the bank account that it needs. */
export function TransferPayment({ amountVnd, note, onAddBankAccount }: TransferPaymentProps): ReactElement {
  const { t } = useTranslation();
  const { bankAccount } = useShop();

  return (
    <>
      {bankAccount ? (
        <TransferQrCard bankAccount={bankAccount} amountVnd={amountVnd} note={note} />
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
      <Notice tone="info" message={t('bankAccount.transferHint')} />
    </>
  );
}
