import type { PressableProps, TextProps } from 'react-native';

type NativeProps = Pick<TextProps, 'adjustsFontSizeToFit' | 'allowFontScaling' | 'maxFontSizeMultiplier'> &
  Pick<PressableProps, 'hitSlop'>;

interface Fiber {
  type: unknown;
  memoizedProps: object | null;
  return: Fiber | null;
}

/** The props of the components that rendered `element`. react-native-web keeps phone-only props out of the DOM. */
export function readNativeProps(element: Element): NativeProps {
  const hostFiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | undefined;
  let props: NativeProps = {};
  for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props = { ...fiber.memoizedProps, ...props };
  }
  return props;
}
