import { calculateDebt, formatDate, formatDayAndMonth, formatVnd, getBusinessDate } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, spacing } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { buildVietQrPayload } from '../../../shared/bankTransfer/buildVietQrPayload';
import { formatBankAccount } from '../../../shared/bankTransfer/formatBankAccount';
import { selectCustomerEntries, type CustomerAccount } from '../../../shared/redux/customers/customerSelectors';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { PaperRow, PaperRule, PaperText } from '../../elements/paper/Paper';
import { QrCode } from '../../elements/QrCode';
import { formatEntryAmount, formatEntryTitle } from './formatDebtEntry';

const LISTED_ENTRY_COUNT = 5;
const QR_SIZE = 200;

/** The latest entries, oldest first, after one row that sums all earlier ones. The owner's notes stay private. */
export function DebtStatement({ account }: { account: CustomerAccount }): ReactElement {
  const { t } = useTranslation();
  const { name: shopName, bankAccount } = useShop();
  const today = useAppSelector(selectToday);
  const entries = useAppSelector(state => selectCustomerEntries(state, account.id)).filter(entry => !entry.voided);
  const earlierDebtVnd = calculateDebt(entries.slice(LISTED_ENTRY_COUNT));
  const note = t('debts.transferNote', { name: account.name });
  return (
    <>
      <PaperText variant="title" align="center">
        {shopName}
      </PaperText>
      <PaperText align="center">{t('debts.statementFor', { name: account.name, date: formatDate(today) })}</PaperText>
      <PaperRule />
      {earlierDebtVnd !== 0 && <PaperRow label={t('debts.earlierDebt')} value={formatVnd(earlierDebtVnd)} />}
      {entries
        .slice(0, LISTED_ENTRY_COUNT)
        .reverse()
        .map(entry => (
          <PaperRow
            key={entry.id}
            label={`${formatDayAndMonth(getBusinessDate(entry.createdAt))} ${formatEntryTitle(t, entry)}`}
            value={formatEntryAmount(entry)}
          />
        ))}
      <PaperRule />
      <PaperRow variant="title" label={t('debts.owes')} value={formatVnd(account.debtVnd)} />
      {bankAccount && account.debtVnd > 0 && (
        <Column align="center">
          <View style={styles.quietZone}>
            <QrCode value={buildVietQrPayload({ ...bankAccount, amountVnd: account.debtVnd, note })} size={QR_SIZE} />
          </View>
          <PaperText weight="bold" align="center">
            {formatBankAccount(bankAccount)}
          </PaperText>
          <PaperText align="center">{bankAccount.holderName}</PaperText>
        </Column>
      )}
      <PaperRule />
      <PaperText weight="bold" align="center">
        {t('debts.statementThanks')}
      </PaperText>
    </>
  );
}

const styles = StyleSheet.create({ quietZone: { padding: spacing.lg } });
