import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import { NativeListeningSession } from './NativeListeningSession';
import type { SpeechPermission, SpeechRecognizer } from './SpeechRecognizer';

function listPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];
}

function combineStatuses(statusByPermission: Record<string, PermissionStatus>): SpeechPermission {
  const missingStatuses = Object.values(statusByPermission).filter(status => status !== RESULTS.GRANTED);
  if (missingStatuses.length === 0) {
    return 'granted';
  }
  return missingStatuses.every(status => status === RESULTS.DENIED) ? 'requestable' : 'blocked';
}

export const nativeSpeechRecognizer: SpeechRecognizer = {
  checkPermission: async () => combineStatuses(await checkMultiple(listPermissions())),
  requestPermission: async () => combineStatuses(await requestMultiple(listPermissions())),
  openSettings: () => openSettings('application'),
  listen: options => new NativeListeningSession(options),
};
