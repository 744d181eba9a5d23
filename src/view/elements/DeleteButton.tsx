import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, useToast } from '../../design-system';
import { useAsyncAction } from '../../hooks/useAsyncAction';

interface DeleteButtonProps {
  /** Names the button for screen readers, and the dialog's confirm button. */
  label: string;
  title: string;
  message: string;
  onDelete: () => Promise<void>;
}

/** A header action that deletes after a confirmation, and shows a failure as a toast. */
export function DeleteButton({ label, title, message, onDelete }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(() => {
    setIsConfirming(false);
    return onDelete();
  }, showToast);

  return (
    <>
      <IconButton icon={Trash2} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon={Trash2}
          title={title}
          message={message}
          confirmLabel={label}
          cancelLabel={t('common.keep')}
          isDestructive
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
