import { formatDate, getBusinessDate } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Column, ListRow, StatusPill, Text, Thumbnail } from '../../../design-system';
import { selectLatestEntryAt, type CustomerAccount } from '../../../shared/redux/customers/customerSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';

export function CustomerRow({ account, onPress }: { account: CustomerAccount; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const latestEntryAt = useAppSelector(state => selectLatestEntryAt(state, account.id));
  return (
    <ListRow
      leading={<Thumbnail name={account.name} size={44} />}
      title={account.name}
      subtitle={
        latestEntryAt ? t('debts.latestEntry', { date: formatDate(getBusinessDate(latestEntryAt)) }) : undefined
      }
      trailing={<DebtAmount debtVnd={account.debtVnd} />}
      onPress={onPress}
    />
  );
}

function DebtAmount({ debtVnd }: { debtVnd: number }): ReactElement {
  const { t } = useTranslation();
  if (debtVnd === 0) {
    return (
      <Column>
        <StatusPill tone="success" label={t('debts.settled')} />
      </Column>
    );
  }
  return (
    <Column align="flex-end" style={styles.amount}>
      <Amount variant="subtitle" color={debtVnd > 0 ? 'link' : 'success'} valueVnd={Math.abs(debtVnd)} />
      {debtVnd < 0 && (
        <Text variant="small" color="success">
          {t('debts.overpaid')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '100%' } });
