import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../design-system';
import { useAppSelector } from '../../shared/redux/hooks';
import type { Collection } from '../../shared/sync/records';
import { selectSyncStatus } from '../../shared/sync/syncSelectors';

/** The counterpart of SyncBadge for a record's detail screen. */
export function SyncStatusNotice({ collection, id }: { collection: Collection; id: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(state => selectSyncStatus(state, collection, id));
  if (status === 'synced') {
    return null;
  }
  return status === 'pending' ? (
    <Notice tone="warning" icon={CloudOff} message={t('outbox.pendingRecord')} />
  ) : (
    <Notice tone="danger" message={t('outbox.rejectedRecord')} onPress={() => navigation.navigate('Outbox')} />
  );
}
