import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../design-system';

interface ClearCartDialogProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ClearCartDialog(props: ClearCartDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      icon={Trash2}
      message={t('sell.clearMessage')}
      confirmLabel={t('sell.clear')}
      cancelLabel={t('common.keep')}
      isDestructive
    />
  );
}
