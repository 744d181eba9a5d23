import { Buffer } from 'buffer';
import {
  assertDocumentSize,
  type DocumentPicker,
  type PickedDocument,
} from '../../src/services/documentPicker/DocumentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** Resolving to undefined cancels the pick. The preview opens the browser's file chooser. */
  chooseFile: () => Promise<{ name: string; bytes: Uint8Array } | undefined> = () => Promise.resolve(undefined);

  async pickDocument(maxBytes: number): Promise<PickedDocument | undefined> {
    const file = await this.chooseFile();
    assertDocumentSize(file?.bytes.length ?? 0, maxBytes);
    return file && { name: file.name, base64: Buffer.from(file.bytes).toString('base64') };
  }
}
