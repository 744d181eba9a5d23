import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { formatVnd, type DebtEntry } from '@tiemloc/domain';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { voidDebtEntry } from '../../../shared/redux/customers/customerOperations';
import { selectCustomerEntries, type CustomerAccount } from '../../../shared/redux/customers/customerSelectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { contentStyles, ListSeparator } from '../../elements/ScreenContent';
import { DebtEntryCard } from './DebtEntryCard';
import { formatEntryTitle } from './formatDebtEntry';

/** An entry of a sale opens that sale. Any other entry can be voided. */
export function DebtHistory({ account, header }: { account: CustomerAccount; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const entries = useAppSelector(state => selectCustomerEntries(state, account.id));
  const [selectedEntry, setSelectedEntry] = useState<DebtEntry>();
  const voiding = useAsyncAction((entry: DebtEntry) => {
    setSelectedEntry(undefined);
    return dispatch(voidDebtEntry(account, entry.id));
  }, useToast());

  function getPressHandler(entry: DebtEntry): (() => void) | undefined {
    const { saleId, voided } = entry;
    if (saleId !== null) {
      return () => navigation.navigate('SaleDetail', { saleId });
    }
    return voided ? undefined : () => setSelectedEntry(entry);
  }

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => <DebtEntryCard entry={item} onPress={getPressHandler(item)} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<Notice tone="info" message={t('debts.noEntries')} />}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={contentStyles.list}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {selectedEntry && (
        <ConfirmDialog
          icon={Ban}
          title={t('debts.voidTitle')}
          message={t('debts.voidMessage', {
            title: formatEntryTitle(t, selectedEntry),
            amount: formatVnd(Math.abs(selectedEntry.amountVnd)),
          })}
          confirmLabel={t('debts.confirmVoid')}
          cancelLabel={t('common.keep')}
          isDestructive
          onConfirm={() => voiding.run(selectedEntry)}
          onCancel={() => setSelectedEntry(undefined)}
        />
      )}
    </>
  );
}
