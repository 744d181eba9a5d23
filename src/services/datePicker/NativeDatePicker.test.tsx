import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid).open;

beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

test.each([
  ['date', '2027-01-22', '2027-01-22T12:00:00Z'],
  ['time', '07:00', '2000-01-01T07:00:00Z'],
] as const)("Android's %s dialog shows %s at UTC", (mode, value, expectedInstant) => {
  render(<NativeDatePicker mode={mode} title="When" value={value} onSelect={jest.fn()} onCancel={jest.fn()} />);

  expect(openDialog.mock.lastCall?.[0]).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(expectedInstant) });
});

test.each([
  ['date', '2027-01-22', '2027-02-06'],
  ['time', '07:00', '23:45'],
] as const)("the instant from Android's %s dialog is read at UTC", (mode, value, expectedValue) => {
  const onSelect = jest.fn();
  const instant = new Date('2027-02-06T23:45:00Z');
  render(<NativeDatePicker mode={mode} title="When" value={value} onSelect={onSelect} onCancel={jest.fn()} />);
  openDialog.mock.lastCall?.[0].onValueChange?.(
    { nativeEvent: { timestamp: instant.getTime(), utcOffset: 0 } },
    instant,
  );

  expect(onSelect).toHaveBeenCalledWith(expectedValue);
});

test.each(['onDismiss', 'onError'] as const)("%s from Android's dialog cancels the picker", callbackName => {
  const onCancel = jest.fn();
  render(<NativeDatePicker mode="date" title="When" value="2027-01-22" onSelect={jest.fn()} onCancel={onCancel} />);
  openDialog.mock.lastCall?.[0][callbackName]?.(new Error('No activity'));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
