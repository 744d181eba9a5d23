import { formatDateTime, getReminderInstant } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSettings } from '../../../shared/redux/settings/settingsSlice';
import { OptionSheet } from '../../elements/OptionSheet';
import type { EventFieldProps } from './EventScheduleFields';

const DAY_MINUTES = 24 * 60;
const choices = ['none', 0, 15, 60, DAY_MINUTES, 3 * DAY_MINUTES, 7 * DAY_MINUTES] as const;

function formatChoice(t: TFunction, minutes: number | 'none'): string {
  if (minutes === 'none') {
    return t('calendar.form.noReminder');
  }
  if (minutes === 0) {
    return t('calendar.form.onTime');
  }
  if (minutes === 60) {
    return t('calendar.form.hourBefore');
  }
  return minutes % DAY_MINUTES === 0
    ? t('calendar.form.daysBefore', { count: minutes / DAY_MINUTES })
    : t('calendar.form.minutesBefore', { minutes });
}

export function ReminderField({ control }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { hasEventReminders } = useAppSelector(selectSettings);
  const { field } = useController({ control, name: 'reminderMinutes' });
  const [solarDate, time, isYearly] = useWatch({ control, name: ['solarDate', 'time', 'repeatLunarYearly'] });
  const [isPicking, setIsPicking] = useState(false);
  const label = t('calendar.form.reminder');

  function getHint(): string | undefined {
    if (field.value === null) {
      return undefined;
    }
    if (!hasEventReminders) {
      return t('calendar.form.remindersOff');
    }
    const instant = getReminderInstant(solarDate, time, field.value);
    if (instant > clock.now()) {
      return t('calendar.form.remindsAt', { instant: formatDateTime(instant) });
    }
    return isYearly ? t('calendar.form.remindsYearly') : t('calendar.form.reminderPassed');
  }

  function selectChoice(minutes: number | 'none'): void {
    setIsPicking(false);
    field.onChange(minutes === 'none' ? null : minutes);
  }

  return (
    <>
      <SelectField
        label={label}
        placeholder={label}
        value={formatChoice(t, field.value ?? 'none')}
        hint={getHint()}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionSheet<number | 'none'>
          title={label}
          options={choices.map(value => ({ value, label: formatChoice(t, value) }))}
          value={field.value ?? 'none'}
          onSelect={selectChoice}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
