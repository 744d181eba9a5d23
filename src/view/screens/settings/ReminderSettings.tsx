import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, RowGroup, SwitchRow } from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { requestReminderPermission } from '../../../shared/redux/reminders/reminderPermissionSlice';
import { selectSettings, settingsChanged } from '../../../shared/redux/settings/settingsSlice';
import { ReminderPermissionNotice } from '../../elements/ReminderPermissionNotice';

const switches = [
  { name: 'hasEventReminders', icon: CalendarClock, tone: 'info' },
  { name: 'hasFortuneReminders', icon: Moon, tone: 'danger' },
  { name: 'hasTaxReminders', icon: Landmark, tone: 'warning' },
] as const;

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  function changeSetting(name: (typeof switches)[number]['name'], isEnabled: boolean): void {
    dispatch(settingsChanged({ [name]: isEnabled }));
    if (isEnabled) {
      dispatch(requestReminderPermission());
    }
  }

  return (
    <>
      <RowGroup title={t('reminders.title')}>
        {switches.map(({ name, icon, tone }) => (
          <SwitchRow
            key={name}
            leading={<IconBadge icon={icon} tone={tone} />}
            title={t(`reminders.${name}.title`)}
            subtitle={t(`reminders.${name}.subtitle`)}
            value={settings[name]}
            onChange={isEnabled => changeSetting(name, isEnabled)}
          />
        ))}
      </RowGroup>
      <ReminderPermissionNotice />
    </>
  );
}
