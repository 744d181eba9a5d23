import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, Sheet, Text, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { selectIsOnline } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectAccount } from '../../../shared/redux/session/sessionSlice';
import { selectUnsyncedEntries } from '../../../shared/sync/syncSelectors';

export function DiagnosticsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { deviceInfo, fileSharing } = useDependencies();
  const isOnline = useAppSelector(selectIsOnline);
  const receiptPrefix = useAppSelector(state => selectAccount(state)?.receiptPrefix ?? '');
  const unsyncedCount = useAppSelector(state => selectUnsyncedEntries(state).length);
  const facts = [
    { label: t('settings.appVersion'), value: deviceInfo.appVersion },
    { label: t('settings.deviceModel'), value: deviceInfo.model },
    { label: t('settings.system'), value: deviceInfo.system },
    { label: t('settings.receiptPrefix'), value: receiptPrefix },
    { label: t('settings.network'), value: t(isOnline ? 'settings.online' : 'settings.offline') },
    { label: t('settings.unsyncedEntries'), value: String(unsyncedCount) },
  ];
  const share = useAsyncAction(
    () => fileSharing.shareText(facts.map(({ label, value }) => `${label}: ${value}`).join('\n')),
    showToast,
  );

  return (
    <Sheet
      title={t('settings.diagnostics')}
      onClose={onClose}
      footer={<Button label={t('common.share')} icon={Share2} variant="tonal" onPress={share.run} />}
    >
      <Text color="textSecondary">{t('settings.diagnosticsHint')}</Text>
      {facts.map(fact => (
        <DetailRow key={fact.label} {...fact} />
      ))}
    </Sheet>
  );
}
