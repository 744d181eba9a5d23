import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, TestPhone } from '../../../../test/TestPhone';

test('Home shows no revenue until a new phone has downloaded the shop', async () => {
  const { server } = await createSignedInPhone();
  const phone = new TestPhone(server, config =>
    config.url?.startsWith('/changes')
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
      : server.adapter(config),
  );
  await phone.signIn();

  await renderApp(phone);

  expect(screen.getByText("Downloading your shop's records…")).toBeOnTheScreen();
  expect(screen.queryByText("Today's revenue")).not.toBeOnTheScreen();
});
