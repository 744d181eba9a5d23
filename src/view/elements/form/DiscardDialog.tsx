import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../design-system';

/** Asks before unsaved input is lost. */
export function DiscardDialog({ onDiscard, onCancel }: { onDiscard: () => void; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={PencilOff}
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
