import type { Dependencies } from '../../src/dependencies';
import { createFakeTokenStorage } from './createFakeTokenStorage';
import { FakeBarcodeScanner } from './FakeBarcodeScanner';
import { FakeClock } from './FakeClock';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeGradientView } from './FakeGradientView';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeNetwork } from './FakeNetwork';
import { FakePrinterTransport } from './FakePrinterTransport';
import { FakeViewCapture } from './FakeViewCapture';
import { FakePdfViewer } from './FakePdfViewer';
import { FakePushGateway } from './FakePushGateway';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';
import { FakeReminders } from './FakeReminders';

type Environment = Pick<Dependencies, 'apiUrl' | 'httpAdapter' | 'openStorage' | 'crashReporter'>;

/** The fakes that the dev panel and the tests control. */
export interface FakeDependencies extends Dependencies {
  barcodeScanner: FakeBarcodeScanner;
  clock: FakeClock;
  documentPicker: FakeDocumentPicker;
  fileSharing: FakeFileSharing;
  imagePicker: FakeImagePicker;
  networkMonitor: FakeNetwork;
  printerTransport: FakePrinterTransport;
  viewCapture: FakeViewCapture;
  reminders: FakeReminders;
  pushGateway: FakePushGateway;
  speechRecognizer: FakeSpeechRecognizer;
}

/** A fake for every device capability, shared by the browser preview and Jest. */
export function createFakeDependencies(environment: Environment): FakeDependencies {
  const networkMonitor = new FakeNetwork();
  return {
    ...environment,
    httpAdapter: networkMonitor.wrapAdapter(environment.httpAdapter),
    barcodeScanner: new FakeBarcodeScanner(),
    clock: new FakeClock(),
    deviceInfo: { appVersion: '1.0 (1)', model: 'Demo A05', system: 'Android 14' },
    DatePicker: FakeDatePicker,
    documentPicker: new FakeDocumentPicker(),
    fileSharing: new FakeFileSharing(),
    GradientView: FakeGradientView,
    haptics: { trigger: () => undefined },
    imagePicker: new FakeImagePicker(),
    networkMonitor,
    PdfViewer: FakePdfViewer,
    pushGateway: new FakePushGateway(),
    speechRecognizer: new FakeSpeechRecognizer(),
    printerTransport: new FakePrinterTransport(),
    viewCapture: new FakeViewCapture(),
    reminders: new FakeReminders(),
    tokenStorage: createFakeTokenStorage(environment.openStorage('fake-keychain')),
  };
}
