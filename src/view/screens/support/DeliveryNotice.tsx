import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { selectIsOnline } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectIsSessionExpired } from '../../../shared/redux/session/sessionSlice';
import { selectRejectedEntries } from '../../../shared/sync/syncSelectors';
import { ScreenToolbar } from '../../elements/ScreenContent';
import { SyncNotice } from '../../elements/SyncNotice';

/** Explains why messages are not reaching support, and shows nothing while they are. */
export function DeliveryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const needsAction = useAppSelector(state => selectIsSessionExpired(state) || selectRejectedEntries(state).length > 0);
  if (isOnline && !needsAction) {
    return null;
  }
  return (
    <ScreenToolbar>
      {needsAction ? <SyncNotice /> : <Notice tone="warning" icon={WifiOff} message={t('support.offlineNotice')} />}
    </ScreenToolbar>
  );
}
