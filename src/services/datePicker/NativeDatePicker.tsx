import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { FIRST_CALENDAR_YEAR, LAST_CALENDAR_YEAR } from '@tiemloc/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Column, Sheet, useTheme } from '../../design-system';
import type { DatePickerProps } from './DatePicker';

// The library works with instants. Showing and reading them at UTC keeps the device's zone from shifting the value.
const sharedOptions = {
  timeZoneName: 'UTC',
  minimumDate: new Date(`${FIRST_CALENDAR_YEAR}-01-01T00:00:00Z`),
  maximumDate: new Date(`${LAST_CALENDAR_YEAR}-12-31T23:59:00Z`),
};

function convertToInstant(mode: DatePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function convertFromInstant(mode: DatePickerProps['mode'], instant: Date): string {
  return mode === 'date' ? instant.toISOString().slice(0, 10) : instant.toISOString().slice(11, 16);
}

function AndroidDatePicker({ mode, value, onSelect, onCancel }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode,
      value: convertToInstant(mode, value),
      is24Hour: true,
      onValueChange: (_event, instant) => onSelect(convertFromInstant(mode, instant)),
      onDismiss: onCancel,
      // Without it, a dialog that fails to open would stay mounted, and the field would ignore the next tap.
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** iOS has no dialog of its own, so the wheels sit in a sheet. */
function IosDatePicker({ mode, title, value, onSelect, onCancel }: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [instant, setInstant] = useState(() => convertToInstant(mode, value));

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onSelect(convertFromInstant(mode, instant))} />}
    >
      <Column align="center">
        <DateTimePicker
          {...sharedOptions}
          mode={mode}
          display="spinner"
          locale={i18n.language}
          themeVariant={isDark ? 'dark' : 'light'}
          value={instant}
          onValueChange={(_event, nextInstant) => setInstant(nextInstant)}
        />
      </Column>
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}
