import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from './PdfViewer';

const FIT_WIDTH = 0;
const MAX_SCALE = 4;
/** Without a name, the library hashes the whole document in JavaScript and leaves a file for each one. */
const CACHE_FILE_NAME = 'viewer.pdf';

export function NativePdfViewer({ file, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri: `data:application/pdf;base64,${file.base64}`, cacheFileName: CACHE_FILE_NAME }}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      onError={onError}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({ document: { flex: 1 } });
