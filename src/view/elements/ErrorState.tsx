import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, illustrations, StateMessage } from '../../design-system';
import { NETWORK_ERROR_CODE } from '../../shared/api/RequestError';
import { hasErrorCode, translateError } from '../../shared/i18n/translateError';

/** Takes the place of content that failed to load. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const isOffline = hasErrorCode(error) && error.code === NETWORK_ERROR_CODE;
  return (
    <StateMessage
      illustration={isOffline ? illustrations.antenna : illustrations.toolbox}
      title={isOffline ? t('common.errors.network_error') : t('common.loadFailed')}
      message={isOffline ? t('common.offlineHint') : translateError(i18n, error)}
    >
      <Button label={t('common.retry')} icon={RotateCw} variant="tonal" onPress={onRetry} />
    </StateMessage>
  );
}
