import { Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import { PERMISSIONS, requestMultiple, RESULTS, type Permission } from 'react-native-permissions';
import { RuleError } from '../../shared/RuleError';

const ANDROID_12_API_LEVEL = 31;

type BluetoothOperation = 'scan' | 'connect';

function listRequiredPermissions(operation: BluetoothOperation): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  if (Platform.Version >= ANDROID_12_API_LEVEL) {
    return [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT];
  }
  return operation === 'scan' ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION] : [];
}

/** iOS reports `unknown` until the manager has started up. */
function waitForKnownState(): Promise<BleState> {
  return new Promise((resolve, reject) => {
    const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
    function handleState(state: BleState): void {
      if (state !== BleState.Unknown) {
        subscription.remove();
        resolve(state);
      }
    }
    BleManager.checkState().then(handleState, reject);
  });
}

/** Requests the permissions and starts the manager. Rejects unless Bluetooth is ready for use. */
export async function prepareBluetooth(operation: BluetoothOperation): Promise<void> {
  const statuses = Object.values(await requestMultiple(listRequiredPermissions(operation)));
  if (statuses.some(status => status === RESULTS.DENIED || status === RESULTS.BLOCKED)) {
    throw new RuleError('bluetooth_denied', `Bluetooth permission statuses are ${statuses.join(', ')}`);
  }
  if (!(await BleManager.isStarted())) {
    await BleManager.start({ showAlert: false });
  }
  const state = await waitForKnownState();
  if (state !== BleState.On) {
    throw new RuleError('bluetooth_off', `Bluetooth state is ${state}`);
  }
}
