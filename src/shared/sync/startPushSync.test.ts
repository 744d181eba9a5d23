import { waitFor } from '@testing-library/react-native';
import { createSignedInPhone } from '../../../test/TestPhone';
import { startPushSync } from './startPushSync';
import { selectRecord } from './syncSelectors';

test('a push message pulls the change feed', async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(startPushSync());
  const { id } = phone.serverShop.put('shops', { ...phone.serverShop.details, lifetimeStamps: 7 });

  phone.dependencies.pushGateway.emitOrderEvent();

  await waitFor(() => expect(selectRecord(phone.state, 'shops', id)?.lifetimeStamps).toBe(7));
});

test('a rejected token is replaced by a refreshed one', async () => {
  const phone = await createSignedInPhone();
  const { pushGateway } = phone.dependencies;
  phone.dispatch(startPushSync());
  phone.server.usersByAccessToken.clear();

  pushGateway.emitMessage({ type: 'tokenRejected' });

  await waitFor(() => expect([...phone.server.usersByAccessToken.keys()]).toEqual([pushGateway.token]));
});

test('a pull that ends after the stop registers no token', async () => {
  const phone = await createSignedInPhone();
  const stopPushSync = phone.dispatch(startPushSync());
  phone.dependencies.pushGateway.emitChatEvent();

  stopPushSync();
  await phone.sync();

  expect(phone.dependencies.pushGateway.token).toBeUndefined();
});
