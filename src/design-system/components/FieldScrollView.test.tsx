import { fireEvent, render, screen } from '@testing-library/react-native';
import type { RefObject } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FieldScrollView } from './FieldScrollView';

type FocusedInput = ReturnType<typeof TextInput.State.currentlyFocusedInput>;

/** Shortens the scroll view to 300 with the keyboard open, and returns the arguments of its scrollTo calls. */
function openKeyboard({ inputTop, scrollOffset }: { inputTop: number; scrollOffset: number }): unknown[][] {
  const measureLayout: FocusedInput['measureLayout'] = (_ancestor, onSuccess) => onSuccess(0, inputTop, 200, 50);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as FocusedInput);
  jest.spyOn(KeyboardController, 'isVisible').mockReturnValue(true);
  render(<FieldScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.spyOn(scrollView.instance as ScrollView, 'scrollTo').mockClear();
  // React Native's mock of ScrollView does not set this ref.
  (scrollView.props.innerViewRef as RefObject<object>).current = {};

  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollTo.mock.calls;
}

test('scrolls to a focused input that the keyboard pushed out of view', () => {
  expect(openKeyboard({ inputTop: 500, scrollOffset: 0 })).toEqual([[{ y: 278 }]]);
});

test('does not scroll while the focused input is in view', () => {
  expect(openKeyboard({ inputTop: 500, scrollOffset: 400 })).toEqual([]);
});
