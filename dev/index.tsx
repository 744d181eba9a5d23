import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createNativeDependencies } from '../src/services/createNativeDependencies';
import { DevApp } from './DevApp';
import { FakeClock } from './fakes/FakeClock';
import { FakeNetwork } from './fakes/FakeNetwork';
import { FakePushGateway } from './fakes/FakePushGateway';

// The entry of debug builds on a phone: the native adapters, with a clock and a network that the dev panel controls.
const nativeDependencies = createNativeDependencies({
  apiUrl: process.env.TIEMLOC_API_URL ?? 'http://localhost:3000',
  sentryDsn: undefined,
});
const networkMonitor = new FakeNetwork();
nativeDependencies.networkMonitor.subscribe(isOnline => networkMonitor.setOnline(isOnline));
const pushGateway = new FakePushGateway();
pushGateway.wrapGateway(nativeDependencies.pushGateway);

const dependencies = {
  ...nativeDependencies,
  httpAdapter: networkMonitor.wrapAdapter(nativeDependencies.httpAdapter),
  clock: new FakeClock(),
  networkMonitor,
  pushGateway,
};

function PhoneDevApp(): ReactElement {
  return <DevApp dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => PhoneDevApp);
