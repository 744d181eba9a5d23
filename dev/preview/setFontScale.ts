import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web always reports 1. This listener precedes those of the components, which receive the same object.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale;
});

/** Sets what `useWindowDimensions().fontScale` returns. The screenshot tooling scales the text itself. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
