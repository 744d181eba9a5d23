import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, illustrations, Notice, StateMessage } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectIsSessionExpired } from '../../../shared/redux/session/sessionSlice';
import { RuleError } from '../../../shared/RuleError';
import { synchronize } from '../../../shared/sync/synchronize';
import { selectUnsyncedEntries } from '../../../shared/sync/syncSelectors';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { OutboxEntryCard } from './OutboxEntryCard';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isExpired = useAppSelector(selectIsSessionExpired);
  const entries = useAppSelector(selectUnsyncedEntries);
  const rejectedFirst = [
    ...entries.filter(entry => entry.status === 'rejected'),
    ...entries.filter(entry => entry.status === 'pending'),
  ];
  const syncNow = useAsyncAction(async () => {
    if (!(await dispatch(synchronize()))) {
      throw new RuleError('sync_incomplete', 'The sync cycle did not complete');
    }
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('outbox.title')}
        subtitle={entries.length > 0 ? t('outbox.unsyncedCount', { count: entries.length }) : undefined}
      />
      {entries.length === 0 ? (
        <StateMessage
          illustration={illustrations.sprout}
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      ) : (
        <FlashList
          data={rejectedFirst}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => <OutboxEntryCard entry={item} />}
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={contentStyles.list}
        />
      )}
      <ActionBar>
        {isExpired ? (
          <>
            <Notice tone="warning" icon={KeyRound} message={t('signIn.expiredNotice')} />
            <Button label={t('signIn.renewTitle')} onPress={() => navigation.navigate('RenewSession')} />
          </>
        ) : (
          <>
            <ErrorNotice message={syncNow.errorMessage} />
            <Button label={t('outbox.syncNow')} icon={RefreshCw} isLoading={syncNow.isRunning} onPress={syncNow.run} />
          </>
        )}
      </ActionBar>
    </Screen>
  );
}
