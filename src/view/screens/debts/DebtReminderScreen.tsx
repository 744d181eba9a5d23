import { formatVnd } from '@tiemloc/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Notice, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useShop } from '../../../hooks/useShop';
import type { RootScreenProps } from '../../../navigation/routes';
import { getBankName } from '../../../shared/bankTransfer/banks';
import { selectCustomerAccount, type CustomerAccount } from '../../../shared/redux/customers/customerSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Paper } from '../../elements/paper/Paper';
import { usePaperOutput } from '../../elements/paper/usePaperOutput';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { BankAccountSheet } from '../../elements/transfer/BankAccountSheet';
import { DebtStatement } from './DebtStatement';

export function DebtReminderScreen({ route }: RootScreenProps<'DebtReminder'>): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(state => selectCustomerAccount(state, route.params.customerId));
  return (
    <Screen>
      <ScreenHeader title={t('debts.remind')} subtitle={account?.name} />
      {account && <DebtReminder account={account} />}
    </Screen>
  );
}

function DebtReminder({ account }: { account: CustomerAccount }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { fileSharing } = useDependencies();
  const { name: shopName, bankAccount } = useShop();
  const output = usePaperOutput();
  const [isAddingBankAccount, setIsAddingBankAccount] = useState(false);
  const imageSharing = useAsyncAction(() => output.shareImage(t('debts.reminderFileName')), showToast);
  const textSharing = useAsyncAction(() => {
    const sentences = [
      t('debts.reminderText', { name: account.name, shopName, amount: formatVnd(account.debtVnd) }),
      bankAccount && t('debts.reminderAccount', { ...bankAccount, bankName: getBankName(bankAccount.bankBin) }),
      t('debts.statementThanks'),
    ];
    return fileSharing.shareText(sentences.filter(Boolean).join(' '));
  }, showToast);

  return (
    <>
      <ScreenContent>
        {!bankAccount && (
          <Notice
            tone="info"
            icon={Landmark}
            message={t('debts.addBankAccount')}
            onPress={() => setIsAddingBankAccount(true)}
          />
        )}
        <Paper handle={output.paperHandle}>
          <DebtStatement account={account} />
        </Paper>
      </ScreenContent>
      <ActionBar>
        <Button
          label={t('debts.shareText')}
          icon={MessageSquareText}
          variant="tonal"
          size="medium"
          onPress={textSharing.run}
        />
        <Button
          label={t('debts.shareImage')}
          icon={Share2}
          isLoading={imageSharing.isRunning}
          onPress={imageSharing.run}
        />
      </ActionBar>
      {isAddingBankAccount && <BankAccountSheet onClose={() => setIsAddingBankAccount(false)} />}
    </>
  );
}
