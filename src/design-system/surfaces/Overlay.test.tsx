import { render } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Overlay, OverlayProvider } from './Overlay';

function countDismissals({ isKeyboardVisible }: { isKeyboardVisible: boolean }): number {
  jest.spyOn(KeyboardController, 'isVisible').mockReturnValue(isKeyboardVisible);
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  render(<Overlay onClose={jest.fn()} />, { wrapper: OverlayProvider });
  return dismiss.mock.calls.length;
}

test('closes the keyboard of the field that it covers', () => {
  expect(countDismissals({ isKeyboardVisible: true })).toBe(1);
});

test('leaves the focus in a field that shows no keyboard', () => {
  expect(countDismissals({ isKeyboardVisible: false })).toBe(0);
});
