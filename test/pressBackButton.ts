import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackPressHandler = Parameters<typeof BackHandler.addEventListener>[1];

let handlers: BackPressHandler[] = [];

// Jest loads React Native's iOS modules, whose BackHandler drops its listeners.
beforeEach(() => {
  handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => void (handlers = handlers.filter(other => other !== handler)) };
  });
});

/** Presses Android's back button: the newest handler runs first. Resolves to false when Android would leave the app. */
export function pressBackButton(): Promise<boolean> {
  const event = {} as Parameters<BackPressHandler>[0];
  return act(() => Promise.resolve(handlers.some(handler => handler(event))));
}
