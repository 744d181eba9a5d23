import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type { BuildConfig } from '../config/readBuildConfig';
import type { Dependencies } from '../dependencies';
import { visionCameraScanner } from './barcodeScanner/visionCameraScanner';
import { systemClock } from './clock/Clock';
import { createSentryCrashReporter } from './crashReporter/createSentryCrashReporter';
import { readNativeDeviceInfo } from './deviceInfo/readNativeDeviceInfo';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { nativeDocumentPicker } from './documentPicker/nativeDocumentPicker';
import { nativeFileSharing } from './fileSharing/nativeFileSharing';
import { NativeGradientView } from './gradient/NativeGradientView';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeImagePicker } from './imagePicker/nativeImagePicker';
import { createNetInfoMonitor } from './network/createNetInfoMonitor';
import { NativePdfViewer } from './pdfViewer/NativePdfViewer';
import { WebSocketPushGateway } from './push/WebSocketPushGateway';
import { nativeSpeechRecognizer } from './speech/nativeSpeechRecognizer';
import { blePrinterTransport } from './printer/blePrinterTransport';
import { createNotifeeReminders } from './reminders/createNotifeeReminders';
import { keychainTokenStorage } from './tokenStorage/keychainTokenStorage';
import { viewShotCapture } from './viewCapture/viewShotCapture';

/** Only the phone's entry points import this module. */
export function createNativeDependencies({ apiUrl, sentryDsn }: BuildConfig): Dependencies {
  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    barcodeScanner: visionCameraScanner,
    clock: systemClock,
    crashReporter: createSentryCrashReporter(sentryDsn),
    deviceInfo: readNativeDeviceInfo(),
    documentPicker: nativeDocumentPicker,
    GradientView: NativeGradientView,
    haptics: nativeHaptics,
    imagePicker: nativeImagePicker,
    networkMonitor: createNetInfoMonitor(apiUrl),
    openStorage: createAsyncStorage,
    pushGateway: new WebSocketPushGateway(apiUrl),
    reminders: createNotifeeReminders(),
    tokenStorage: keychainTokenStorage,
    viewCapture: viewShotCapture,
    // Metro loads a named import on first use. Getters keep these libraries and their native modules out of start-up.
    get DatePicker() {
      return NativeDatePicker;
    },
    get fileSharing() {
      return nativeFileSharing;
    },
    get PdfViewer() {
      return NativePdfViewer;
    },
    get speechRecognizer() {
      return nativeSpeechRecognizer;
    },
    get printerTransport() {
      return blePrinterTransport;
    },
  };
}
