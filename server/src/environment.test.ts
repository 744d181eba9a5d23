import { expect, test } from 'vitest';
import { devSettings } from '../dev/createDevDependencies';
import { productionEnvironment } from '../test/productionEnvironment';
import { parseEnvironment, serverEnvironmentSchema } from './environment';

test('optional settings have defaults', () => {
  expect(parseEnvironment(serverEnvironmentSchema, { ...productionEnvironment, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 1,
  });
});

test.each(Object.keys(productionEnvironment))('%s is required', name => {
  expect(() => parseEnvironment(serverEnvironmentSchema, { ...productionEnvironment, [name]: undefined })).toThrow(
    `${name}: Required, but not set`,
  );
});

test.each([devSettings.secret, 'a'.repeat(64), 'changeme'.repeat(8)])('the weak secret %s is rejected', secret => {
  expect(() => parseEnvironment(serverEnvironmentSchema, { ...productionEnvironment, SERVER_SECRET: secret })).toThrow(
    'SERVER_SECRET: Expected at least 32 random characters',
  );
});
