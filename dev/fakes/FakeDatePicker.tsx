import { isInCalendarRange } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StyleSheet, TextInput, View } from 'react-native';
import type { DatePickerProps } from '../../src/services/datePicker/DatePicker';

/**
 * Takes the value as typed text, and accepts only what the system's picker could return. Like every fake, it
 * avoids the design system, so that the benchmarks can load it in plain Node.
 */
export function FakeDatePicker({ mode, value, onSelect, onCancel }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const format = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  const isValid =
    mode === 'date'
      ? isInCalendarRange(text) && new Date(text).toJSON()?.slice(0, 10) === text
      : /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

  return (
    <View style={styles.picker}>
      <TextInput
        aria-label={format}
        placeholder={format}
        autoFocus
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <Button title={t('common.done')} disabled={!isValid} onPress={() => onSelect(text)} />
      <Button title={t('common.close')} color="gray" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { backgroundColor: 'white', borderRadius: 14, gap: 8, padding: 12 },
  input: { borderColor: 'lightgray', borderRadius: 6, borderWidth: 1, color: 'black', fontSize: 16, padding: 12 },
});
