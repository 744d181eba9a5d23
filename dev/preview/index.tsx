import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { WebSocketPushGateway } from '../../src/services/push/WebSocketPushGateway';
import { DevApp } from '../DevApp';
import { createFakeDependencies, type FakeDependencies } from '../fakes/createFakeDependencies';
import { PrinterSection } from '../panel/PrinterSection';
import { RemindersSection } from '../panel/RemindersSection';
import { ScannerSection } from '../panel/ScannerSection';
import { SpeechSection } from '../panel/SpeechSection';
import { chooseBrowserFile } from './chooseBrowserFile';
import { drawElement } from './drawElement';
import { readNativeProps } from './readNativeProps';
import { setFontScale } from './setFontScale';

declare global {
  interface Window {
    /** Playwright drives the fakes through this. */
    fakes: FakeDependencies;
    readNativeProps: typeof readNativeProps;
    setFontScale: typeof setFontScale;
  }
}

const rootElement = document.getElementById('root');

const dependencies = createFakeDependencies({
  apiUrl: rootElement?.dataset.apiUrl ?? '',
  httpAdapter: axios.getAdapter('xhr'),
  openStorage: createAsyncStorage,
  crashReporter: { report: error => reportError(error) },
});
Object.assign(window, { fakes: dependencies, readNativeProps, setFontScale });
dependencies.pushGateway.wrapGateway(new WebSocketPushGateway(dependencies.apiUrl));
dependencies.fileSharing.onFileShared = ({ name, mimeType, base64 }) =>
  Object.assign(document.createElement('a'), { download: name, href: `data:${mimeType};base64,${base64}` }).click();
dependencies.documentPicker.chooseFile = chooseBrowserFile;
dependencies.viewCapture.drawView = drawElement;
window.addEventListener('online', () => dependencies.networkMonitor.setOnline(true));
window.addEventListener('offline', () => dependencies.networkMonitor.setOnline(false));

function PreviewApp(): ReactElement {
  return (
    <DevApp dependencies={dependencies}>
      <ScannerSection barcodeScanner={dependencies.barcodeScanner} />
      <SpeechSection speechRecognizer={dependencies.speechRecognizer} />
      <PrinterSection printerTransport={dependencies.printerTransport} />
      <RemindersSection reminders={dependencies.reminders} />
    </DevApp>
  );
}

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: rootElement });
