import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ledgerPicture from '../../../../assets/pictures/ledger.webp';
import { Button, HeaderButton, SkeletonList, StateMessage } from '../../../design-system';
import { useHasIndexedDebts } from '../../../hooks/useHasIndexedDebts';
import { selectCustomerAccounts } from '../../../shared/redux/customers/customerSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SyncNotice } from '../../elements/SyncNotice';
import { CustomerList } from './CustomerList';
import { CustomerSheet } from './CustomerSheet';

export function DebtsScreen(): ReactElement {
  const { t } = useTranslation();
  const hasIndexedDebts = useHasIndexedDebts();
  const customerCount = useAppSelector(state => (hasIndexedDebts ? selectCustomerAccounts(state).length : 0));
  const isLoading = !useAppSelector(selectHasCompletedFirstSync) || !hasIndexedDebts;
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <ScreenHeader
        title={t('debts.title')}
        subtitle={customerCount > 0 ? t('debts.customerCount', { count: customerCount }) : undefined}
        actions={<HeaderButton label={t('debts.addCustomer')} icon={Plus} onPress={() => setIsAdding(true)} />}
      />
      {customerCount > 0 && <CustomerList />}
      {customerCount === 0 && !isLoading && (
        <StateMessage illustration={ledgerPicture} title={t('debts.emptyTitle')} message={t('debts.emptyMessage')}>
          <Button label={t('debts.addFirstCustomer')} icon={Plus} onPress={() => setIsAdding(true)} />
        </StateMessage>
      )}
      {customerCount === 0 && isLoading && (
        <ScreenContent>
          <SyncNotice />
          <SkeletonList />
        </ScreenContent>
      )}
      {isAdding && <CustomerSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
