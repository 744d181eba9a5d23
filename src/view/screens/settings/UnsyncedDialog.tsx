import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../design-system';

interface UnsyncedDialogProps {
  count: number;
  message: string;
  onClose: () => void;
}

/** Explains why an action that would lose unsynced entries was rejected, and links to them. */
export function UnsyncedDialog({ count, message, onClose }: UnsyncedDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openOutbox(): void {
    onClose();
    navigation.navigate('Outbox');
  }

  return (
    <ConfirmDialog
      icon={CloudOff}
      title={t('outbox.unsyncedCount', { count })}
      message={message}
      confirmLabel={t('outbox.view')}
      cancelLabel={t('common.close')}
      onConfirm={openOutbox}
      onCancel={onClose}
    />
  );
}
