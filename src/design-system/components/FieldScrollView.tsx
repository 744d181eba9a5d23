import { useEffect, useEffectEvent, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

/** Room for the hint or the error below an input. */
const BOTTOM_MARGIN = 28;

/**
 * A scroll view that keeps its focused input in view. iOS scrolls to an input only when it gains focus,
 * which is before the keyboard has shortened the scroll view.
 */
export function FieldScrollView(props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedInput(): void {
    if (!KeyboardController.isVisible() || !contentRef.current) {
      return;
    }
    // measureLayout does not call back for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = Math.min(top, top + height + BOTTOM_MARGIN - viewportRef.current.height);
      if (requiredOffset > viewportRef.current.offset) {
        scrollViewRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }

  const handleKeyboardShown = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedInput();
      }}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
    />
  );
}
