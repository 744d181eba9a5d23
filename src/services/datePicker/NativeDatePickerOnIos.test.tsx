import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { press } from '../../../test/renderApp';
import { GradientViewContext, OverlayProvider } from '../../design-system';
import { createI18n } from '../../shared/i18n/createI18n';
import { NativeGradientView } from '../gradient/NativeGradientView';
import type { DatePickerProps } from './DatePicker';
import { NativeDatePicker } from './NativeDatePicker';

// The library's JavaScript runs, so these tests see the props and events of its native view.
function renderPicker(mode: DatePickerProps['mode'], value: string): { onSelect: jest.Mock; onCancel: jest.Mock } {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <GradientViewContext value={{ GradientView: NativeGradientView }}>
        <OverlayProvider>
          <NativeDatePicker mode={mode} title="When" value={value} {...callbacks} />
        </OverlayProvider>
      </GradientViewContext>
    </I18nextProvider>,
  );
  return callbacks;
}

function getNativeView(): ReturnType<typeof screen.UNSAFE_getByProps> {
  return screen.UNSAFE_getByType(DateTimePicker).findByProps({ displayIOS: 'spinner' });
}

function turnWheels(instant: string): void {
  fireEvent(getNativeView(), 'change', { nativeEvent: { timestamp: Date.parse(instant), utcOffset: 0 } });
}

test('the wheels show the value at UTC, in the language of the app', () => {
  renderPicker('date', '2027-01-22');

  expect(getNativeView().props).toMatchObject({
    date: Date.parse('2027-01-22T12:00:00Z'),
    timeZoneName: 'UTC',
    locale: 'en',
  });
});

test.each([
  ['date', '2027-01-22', '2027-02-06'],
  ['time', '07:00', '23:45'],
] as const)('Done selects the %s that the wheels show', async (mode, value, expectedValue) => {
  const { onSelect } = renderPicker(mode, value);
  turnWheels('2027-02-06T23:45:00Z');
  await press('Done');

  expect(onSelect.mock.calls).toEqual([[expectedValue]]);
});

test('closing the sheet discards the turned wheels', async () => {
  const { onSelect, onCancel } = renderPicker('date', '2027-01-22');
  turnWheels('2027-02-06T12:00:00Z');
  await press('Close');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
