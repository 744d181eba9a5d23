import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { signOut } from '../../../shared/redux/session/signOut';
import { UnsyncedDialog } from './UnsyncedDialog';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const signOutAction = useAsyncAction(async () => {
    setUnsyncedCount(await dispatch(signOut()));
    setIsConfirming(false);
  }, showToast);

  return (
    <>
      <Button label={t('settings.signOut')} icon={LogOut} variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon={LogOut}
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          cancelLabel={t('settings.stay')}
          isDestructive
          isLoading={signOutAction.isRunning}
          onConfirm={signOutAction.run}
          onCancel={() => !signOutAction.isRunning && setIsConfirming(false)}
        />
      )}
      {unsyncedCount > 0 && (
        <UnsyncedDialog
          count={unsyncedCount}
          message={t('settings.signOutBlocked')}
          onClose={() => setUnsyncedCount(0)}
        />
      )}
    </>
  );
}
