import { captureException, init } from '@sentry/react-native';
import { createSentryCrashReporter } from './createSentryCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

test('Sentry starts without breadcrumbs or default personal data', () => {
  createSentryCrashReporter(DSN);

  expect(jest.mocked(init).mock.lastCall?.[0]).toMatchObject({
    dsn: DSN,
    enabled: true,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
});

test.each([undefined, ''])('Sentry is disabled when the DSN is %p', dsn => {
  createSentryCrashReporter(dsn);

  expect(jest.mocked(init).mock.lastCall?.[0]).toMatchObject({ enabled: false });
});

test('an event loses its phone numbers before it is sent', async () => {
  createSentryCrashReporter(DSN);

  const event = await jest
    .mocked(init)
    .mock.lastCall?.[0].beforeSend?.({ type: undefined, message: 'No user 0901234567' }, {});

  expect(event?.message).toBe('No user [number]');
});

test('a caught error is captured', () => {
  const error = new Error('Storage is full');

  createSentryCrashReporter(DSN).report(error);

  expect(captureException).toHaveBeenCalledWith(error);
});
