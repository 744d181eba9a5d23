import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone } from '../../../../test/TestPhone';

// Reanimated reads the system setting once, from its native module.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: () => true,
}));

test('with reduced motion, the slip appears without the shaking delay', async () => {
  const phone = await createSignedInPhone();
  phone.dependencies.clock.setNow('2027-01-22T09:00:00+07:00');
  await renderApp(phone);
  await press('Fortune');

  await press('Draw a fortune');

  expect(screen.getByLabelText(/^Slip \d+$/)).toBeOnTheScreen();
});
