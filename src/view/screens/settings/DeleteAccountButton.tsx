import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, ConfirmDialog, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShop } from '../../../hooks/useShop';
import { requestAccountDeletion } from '../../../shared/redux/account/accountData';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { UnsyncedDialog } from './UnsyncedDialog';

export function DeleteAccountButton({ windowDays }: { windowDays: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const shop = useShop();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const deletion = useAsyncAction(async () => {
    const remainingCount = await dispatch(requestAccountDeletion()).finally(() => setIsConfirming(false));
    setUnsyncedCount(remainingCount);
    if (remainingCount === 0) {
      showToast(t('settings.deletionRequested', { windowDays }));
    }
  });

  return (
    <ActionBar>
      <ErrorNotice message={deletion.errorMessage} />
      <Button
        label={t('settings.deleteMyAccount')}
        icon={UserX}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={UserX}
          title={t('settings.deleteTitle', { shopName: shop.name })}
          message={t('settings.deleteMessage', { windowDays })}
          confirmLabel={t('settings.confirmDelete')}
          cancelLabel={t('settings.keepAccount')}
          isDestructive
          isLoading={deletion.isRunning}
          onConfirm={deletion.run}
          onCancel={() => !deletion.isRunning && setIsConfirming(false)}
        />
      )}
      {unsyncedCount > 0 && (
        <UnsyncedDialog
          count={unsyncedCount}
          message={t('settings.deleteBlocked')}
          onClose={() => setUnsyncedCount(0)}
        />
      )}
    </ActionBar>
  );
}
