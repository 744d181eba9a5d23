import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { selectIsOnline } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Says that the prices on the screen may be outdated, and why. */
export function CachedCatalogNotice({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return <Notice tone="warning" icon={WifiOff} message={t('source.offlineNotice')} />;
  }
  return hasFailed ? <Notice tone="warning" message={t('source.failedNotice')} onPress={onRetry} /> : null;
}
