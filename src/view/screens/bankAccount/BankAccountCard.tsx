import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { formatBankAccount } from '../../../shared/bankTransfer/formatBankAccount';
import { BankAccountSheet } from '../../elements/transfer/BankAccountSheet';

/** The shop profile's entry to the bank account form. */
export function BankAccountCard(): ReactElement {
  const { t } = useTranslation();
  const { bankAccount } = useShop();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon={Landmark} tone="success" />}
          title={t('bankAccount.title')}
          subtitle={bankAccount ? formatBankAccount(bankAccount) : t('bankAccount.missingHint')}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <BankAccountSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
