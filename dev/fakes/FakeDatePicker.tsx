import { isInCalendarRange } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../src/design-system';
import type { DatePickerProps } from '../../src/services/datePicker/DatePicker';

/** Takes the value as typed text, and accepts only what the system's picker could return. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <ValueForm {...props} />
    </Sheet>
  );
}

function ValueForm({ mode, value, onSelect }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const isValid =
    mode === 'date'
      ? isInCalendarRange(text) && new Date(text).toJSON()?.slice(0, 10) === text
      : /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

  return (
    <>
      <TextField label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'} value={text} onChangeText={setText} />
      <Button label={t('common.done')} isDisabled={!isValid} onPress={() => onSelect(text)} />
    </>
  );
}
