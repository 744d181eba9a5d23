import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../design-system';
import { useAppSelector } from '../../shared/redux/hooks';
import type { Collection } from '../../shared/sync/records';
import { selectSyncStatus } from '../../shared/sync/syncSelectors';

/** Marks a record that has changes which the server has not accepted. */
export function SyncBadge({ collection, id }: { collection: Collection; id: string }): ReactElement | null {
  const { t } = useTranslation();
  const status = useAppSelector(state => selectSyncStatus(state, collection, id));
  if (status === 'synced') {
    return null;
  }
  return status === 'pending' ? (
    <StatusPill tone="warning" icon={CloudOff} label={t('outbox.notSynced')} />
  ) : (
    <StatusPill tone="danger" icon={CircleAlert} label={t('outbox.rejected')} />
  );
}
