import type { AxiosAdapter } from 'axios';
import type { GradientView } from './design-system';
import type { BarcodeScanner } from './services/barcodeScanner/BarcodeScanner';
import type { Clock } from './services/clock/Clock';
import type { CrashReporter } from './services/crashReporter/CrashReporter';
import type { DeviceInfo } from './services/deviceInfo/DeviceInfo';
import type { DatePicker } from './services/datePicker/DatePicker';
import type { DocumentPicker } from './services/documentPicker/DocumentPicker';
import type { FileSharing } from './services/fileSharing/FileSharing';
import type { Haptics } from './services/haptics/Haptics';
import type { ImagePicker } from './services/imagePicker/ImagePicker';
import type { KeyValueStorage } from './services/keyValueStorage/KeyValueStorage';
import type { NetworkMonitor } from './services/network/NetworkMonitor';
import type { PdfViewer } from './services/pdfViewer/PdfViewer';
import type { PushGateway } from './services/push/PushGateway';
import type { SpeechRecognizer } from './services/speech/SpeechRecognizer';
import type { PrinterTransport } from './services/printer/PrinterTransport';
import type { Reminders } from './services/reminders/Reminders';
import type { TokenStorage } from './services/tokenStorage/TokenStorage';
import type { ViewCapture } from './services/viewCapture/ViewCapture';

/** Everything that touches the device or the network. An entry point creates these and passes them to App. */
export interface Dependencies {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  barcodeScanner: BarcodeScanner;
  clock: Clock;
  crashReporter: CrashReporter;
  deviceInfo: DeviceInfo;
  DatePicker: DatePicker;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  GradientView: GradientView;
  haptics: Haptics;
  imagePicker: ImagePicker;
  networkMonitor: NetworkMonitor;
  openStorage: (databaseName: string) => KeyValueStorage;
  PdfViewer: PdfViewer;
  pushGateway: PushGateway;
  speechRecognizer: SpeechRecognizer;
  printerTransport: PrinterTransport;
  reminders: Reminders;
  tokenStorage: TokenStorage;
  viewCapture: ViewCapture;
}
