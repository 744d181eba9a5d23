import { limits } from '@tiemloc/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { IconBadge, ListRow, RowGroup, SearchBar, Sheet, SkeletonList, Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useHasIndexedDebts } from '../../../hooks/useHasIndexedDebts';
import { saveCustomer } from '../../../shared/redux/customers/customerOperations';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { CustomerRow } from './CustomerRow';
import { useCustomerSearch } from './useCustomerSearch';

const LISTED_CUSTOMER_COUNT = 12;

interface CustomerPickerProps {
  onSelect: (customerId: string) => void;
}

/** Finds a customer, or creates one from the typed name. The field comes first, so its matches stay above the keyboard. */
export function CustomerPickerSheet({
  onSelect,
  onClose,
}: CustomerPickerProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasIndexedDebts = useHasIndexedDebts();
  return (
    <Sheet title={t('debts.pickerTitle')} onClose={onClose}>
      {hasIndexedDebts ? <CustomerPicker onSelect={onSelect} /> : <SkeletonList count={3} />}
    </Sheet>
  );
}

function CustomerPicker({ onSelect }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const matches = useCustomerSearch(query);
  const name = query.trim().normalize('NFC');
  const isNewName = name !== '' && !matches.some(account => account.name.toLowerCase() === name.toLowerCase());
  const creation = useAsyncAction(async () => {
    const id = createUuid();
    await dispatch(saveCustomer({ id, name, phone: null }));
    onSelect(id);
  });

  return (
    <>
      <SearchBar
        value={query}
        onChangeText={setQuery}
        placeholder={t('debts.pickerSearch')}
        autoCapitalize="words"
        maxLength={limits.nameLength}
      />
      <ErrorNotice message={creation.errorMessage} />
      {matches.length > 0 || isNewName ? (
        <RowGroup>
          {matches.slice(0, LISTED_CUSTOMER_COUNT).map(account => (
            <CustomerRow key={account.id} account={account} onPress={() => onSelect(account.id)} />
          ))}
          {isNewName && (
            <ListRow
              leading={<IconBadge icon={UserPlus} />}
              title={t('debts.addNamed', { name })}
              onPress={creation.run}
            />
          )}
        </RowGroup>
      ) : (
        <Text color="textSecondary" align="center">
          {t('debts.pickerHint')}
        </Text>
      )}
    </>
  );
}
