import { formatPhone, formatVnd } from '@tiemloc/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar, Amount, Button, Column, IconButton, Row, spacing, SummaryCard, Text } from '../../../design-system';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectCustomerAccount } from '../../../shared/redux/customers/customerSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Screen } from '../../elements/Screen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SyncStatusNotice } from '../../elements/SyncStatusNotice';
import { AddDebtSheet } from './AddDebtSheet';
import { CustomerSheet } from './CustomerSheet';
import { DebtHistory } from './DebtHistory';
import { RepaymentSheet } from './RepaymentSheet';

export function CustomerScreen({ navigation, route }: RootScreenProps<'Customer'>): ReactElement | null {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const account = useAppSelector(state => selectCustomerAccount(state, customerId));
  const [openSheet, setOpenSheet] = useState<'edit' | 'repayment' | 'debt'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  if (!account) {
    return null;
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <BalanceCard debtVnd={account.debtVnd} />
      <SyncStatusNotice collection="customers" id={customerId} />
      <Row gap="sm" align="stretch" stackOnLargeText>
        <Button
          label={t('debts.addDebt')}
          icon={NotebookPen}
          variant="tonal"
          size="medium"
          fill
          onPress={() => setOpenSheet('debt')}
        />
        {account.debtVnd > 0 && (
          <Button
            label={t('debts.remind')}
            icon={BellRing}
            variant="tonal"
            size="medium"
            fill
            onPress={() => navigation.navigate('DebtReminder', { customerId })}
          />
        )}
      </Row>
      <Text role="heading" weight="bold" color="textSecondary">
        {t('debts.history')}
      </Text>
    </Column>
  );
  return (
    <Screen>
      <ScreenHeader
        title={account.name}
        subtitle={account.phone ? formatPhone(account.phone) : t('debts.title')}
        actions={<IconButton icon={Pencil} label={t('debts.editCustomer')} onPress={() => setOpenSheet('edit')} />}
      />
      <DebtHistory account={account} header={header} />
      {account.debtVnd > 0 && (
        <ActionBar>
          <Button label={t('debts.collect')} icon={HandCoins} onPress={() => setOpenSheet('repayment')} />
        </ActionBar>
      )}
      {openSheet === 'edit' && <CustomerSheet customer={account} onClose={closeSheet} />}
      {openSheet === 'repayment' && <RepaymentSheet account={account} onClose={closeSheet} />}
      {openSheet === 'debt' && <AddDebtSheet customer={account} onClose={closeSheet} />}
    </Screen>
  );
}

function BalanceCard({ debtVnd }: { debtVnd: number }): ReactElement {
  const { t } = useTranslation();
  const label = t(debtVnd < 0 ? 'debts.overpaid' : 'debts.owes');
  const valueVnd = Math.abs(debtVnd);
  return (
    <SummaryCard>
      <Text weight="bold" color="gold">
        {label}
      </Text>
      <Amount variant="display" color="onPrimary" valueVnd={valueVnd} aria-label={`${label}: ${formatVnd(valueVnd)}`} />
      {debtVnd < 0 && <Text color="onPrimaryMuted">{t('debts.overpaidHint')}</Text>}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.sm } });
