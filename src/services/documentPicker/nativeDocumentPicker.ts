import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { RuleError } from '../../shared/RuleError';
import { assertDocumentSize, type DocumentPicker } from './DocumentPicker';

/** A fixed name keeps the copy's URI free of percent-encoding. */
const COPY_FILE_NAME = 'document';

/** Any type can be chosen, because chat apps save spreadsheets under arbitrary MIME types. */
async function pickFile(): Promise<DocumentPickerResponse | undefined> {
  try {
    return (await pick())[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(maxBytes) {
    const file = await pickFile();
    if (!file) {
      return undefined;
    }
    assertDocumentSize(file.size ?? 0, maxBytes);
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: COPY_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new RuleError('document_unreadable', `keepLocalCopy failed: ${copy.copyError}`);
    }
    try {
      // A cloud provider may report no size before the download.
      assertDocumentSize((await stat(copy.localUri)).size, maxBytes);
      return { name: file.name ?? COPY_FILE_NAME, base64: await readFile(copy.localUri, 'base64') };
    } finally {
      await unlink(copy.localUri);
    }
  },
};
