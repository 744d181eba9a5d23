import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../design-system';
import { selectHasStorageFailed, selectIsOnline } from '../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectIsSessionExpired } from '../../shared/redux/session/sessionSlice';
import { selectRejectedEntries } from '../../shared/sync/syncSelectors';

/** Shows the most urgent reason why the owner's records are not reaching the server, if there is one. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const rejectedCount = useAppSelector(state => selectRejectedEntries(state).length);
  const isOnline = useAppSelector(selectIsOnline);

  if (hasStorageFailed) {
    return <Notice tone="danger" message={t('common.storageFailed')} />;
  }
  if (isExpired) {
    return (
      <Notice
        tone="warning"
        icon={KeyRound}
        message={t('signIn.expiredNotice')}
        onPress={() => navigation.navigate('RenewSession')}
      />
    );
  }
  if (rejectedCount > 0) {
    return (
      <Notice
        tone="danger"
        message={t('outbox.rejectedNotice', { count: rejectedCount })}
        onPress={() => navigation.navigate('Outbox')}
      />
    );
  }
  return isOnline ? null : <Notice tone="warning" icon={WifiOff} message={t('outbox.offlineNotice')} />;
}
