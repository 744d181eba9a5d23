import { convertSolarToLunar, DEFAULT_EVENT_TIME, formatDate } from '@tiemloc/domain';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row, SelectField, sizes, SwitchRow } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import type { CalendarEventInput } from '../../../shared/api/generated';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { formatWeekday } from '../../../shared/i18n/formatWeekday';

export interface EventFieldProps {
  control: Control<CalendarEventInput>;
}

export function EventDateField({ control }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDependencies();
  const { field } = useController({ control, name: 'solarDate' });
  const [isPicking, setIsPicking] = useState(false);
  const label = t('calendar.form.date');

  function selectDate(date: string): void {
    setIsPicking(false);
    field.onChange(date);
  }

  return (
    <>
      <SelectField
        label={label}
        placeholder={label}
        value={`${formatWeekday(t, field.value)}, ${formatDate(field.value)}`}
        hint={t('calendar.form.lunarDate', { date: formatLunarDate(t, convertSolarToLunar(field.value)) })}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          mode="date"
          title={label}
          value={field.value}
          onSelect={selectDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function RepeatField({ control }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'repeatLunarYearly' });
  return (
    <SwitchRow
      title={t('calendar.form.repeat')}
      subtitle={t('calendar.form.repeatHint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function EventTimeField({ control }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDependencies();
  const { field } = useController({ control, name: 'time' });
  const [isPicking, setIsPicking] = useState(false);
  const label = t('calendar.form.time');

  function selectTime(time: string): void {
    setIsPicking(false);
    field.onChange(time);
  }

  return (
    <Row gap="sm" align="flex-end">
      <Column fill>
        <SelectField
          label={label}
          value={field.value ?? undefined}
          placeholder={t('calendar.allDay')}
          onPress={() => setIsPicking(true)}
        />
      </Column>
      {field.value !== null && (
        <IconButton
          icon={X}
          size={sizes.control}
          label={t('calendar.form.clearTime')}
          onPress={() => field.onChange(null)}
        />
      )}
      {isPicking && (
        <DatePicker
          mode="time"
          title={label}
          value={field.value ?? DEFAULT_EVENT_TIME}
          onSelect={selectTime}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
