import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { getBankName } from '../../../shared/bankTransfer/banks';
import { BankAccountSheet } from './BankAccountSheet';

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
          subtitle={
            bankAccount
              ? `${getBankName(bankAccount.bankBin)} · ${bankAccount.accountNumber}`
              : t('bankAccount.missingHint')
          }
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <BankAccountSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
