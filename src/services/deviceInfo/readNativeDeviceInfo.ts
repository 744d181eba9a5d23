import {
  getBrand,
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import type { DeviceInfo } from './DeviceInfo';

export function readNativeDeviceInfo(): DeviceInfo {
  return {
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    model: `${getBrand()} ${getModel()}`,
    system: `${getSystemName()} ${getSystemVersion()}`,
  };
}
