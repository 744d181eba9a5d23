import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import { settingsChanged } from '../src/shared/redux/settings/settingsSlice';
import type { TestPhone } from './TestPhone';

/** Launches the whole app, in English, on the phone's storage. From here on the app has its own store. */
export async function renderApp(phone: TestPhone): Promise<void> {
  phone.dispatch(settingsChanged({ language: 'en' }));
  render(<App dependencies={phone.dependencies} />);
  await screen.findAllByRole('heading');
}

export async function press(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field with this label. */
export async function fill(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function setOnline(phone: TestPhone, isOnline: boolean): Promise<void> {
  return act(() => Promise.resolve(phone.setOnline(isOnline)));
}
