import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** YYYY-MM-DD or HH:mm, by `mode`. It has no time zone. */
  value: string;
  onSelect: (value: string) => void;
  onCancel: () => void;
}

/** The system's date or time picker. It is open while mounted, and ends with `onSelect` or `onCancel`. */
export type DatePicker = ComponentType<DatePickerProps>;
