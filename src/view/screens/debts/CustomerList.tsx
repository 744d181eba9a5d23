import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { formatVnd } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Amount,
  Card,
  Column,
  illustrations,
  Row,
  SearchBar,
  spacing,
  StateMessage,
  SummaryCard,
  Text,
} from '../../../design-system';
import { selectCustomerAccounts, selectTotalOwed } from '../../../shared/redux/customers/customerSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { contentStyles, ListSeparator, ScreenToolbar } from '../../elements/ScreenContent';
import { SyncNotice } from '../../elements/SyncNotice';
import { CustomerRow } from './CustomerRow';
import { useCustomerSearch } from './useCustomerSearch';

export function CustomerList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const matches = useCustomerSearch(query);
  return (
    <>
      <ScreenToolbar>
        <SearchBar value={query} onChangeText={setQuery} placeholder={t('debts.search')} />
      </ScreenToolbar>
      {matches.length === 0 ? (
        <StateMessage
          illustration={illustrations.magnifier}
          title={t('common.noMatches', { query })}
          message={t('debts.noMatchesMessage')}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={account => account.id}
          renderItem={({ item }) => (
            <Card style={styles.customerCard}>
              <CustomerRow account={item} onPress={() => navigation.navigate('Customer', { customerId: item.id })} />
            </Card>
          )}
          ListHeaderComponent={query === '' ? TotalOwedCard : null}
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={contentStyles.list}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </>
  );
}

function TotalOwedCard(): ReactElement {
  const { t } = useTranslation();
  const totalVnd = useAppSelector(selectTotalOwed);
  const debtorCount = useAppSelector(
    state => selectCustomerAccounts(state).filter(({ debtVnd }) => debtVnd > 0).length,
  );
  return (
    <Column gap="md" style={styles.header}>
      <SyncNotice />
      <SummaryCard>
        <Row justify="space-between" wrap>
          <Text weight="bold" color="gold">
            {t('debts.totalOwed')}
          </Text>
          <Text color="onPrimaryMuted">{t('debts.customerCount', { count: debtorCount })}</Text>
        </Row>
        <Amount
          variant="display"
          color="onPrimary"
          valueVnd={totalVnd}
          aria-label={`${t('debts.totalOwed')}: ${formatVnd(totalVnd)}`}
        />
      </SummaryCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  customerCard: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
