import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useToast } from '../../design-system';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import {
  requestReminderPermission,
  selectReminderPermission,
} from '../../shared/redux/reminders/reminderPermissionSlice';
import { selectSettings } from '../../shared/redux/settings/settingsSlice';

/** Shown while a reminder switch is on but the system would block the notification. */
export function ReminderPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders } = useDependencies();
  const permission = useAppSelector(selectReminderPermission);
  const { hasEventReminders, hasFortuneReminders, hasTaxReminders } = useAppSelector(selectSettings);
  const openSettings = useAsyncAction(() => reminders.openSystemSettings(), useToast());
  const hasReminders = hasEventReminders || hasFortuneReminders || hasTaxReminders;

  if (hasReminders && permission === 'missing') {
    return (
      <Notice
        tone="info"
        icon={BellRing}
        message={t('reminders.permissionMissing')}
        onPress={() => dispatch(requestReminderPermission())}
      />
    );
  }
  if (hasReminders && permission === 'denied') {
    return (
      <Notice tone="warning" icon={BellOff} message={t('reminders.permissionDenied')} onPress={openSettings.run} />
    );
  }
  return null;
}
