import { RuleError } from '../../shared/RuleError';

export interface PickedDocument {
  name: string;
  base64: string;
}

export interface DocumentPicker {
  /**
   * Resolves to undefined when the owner cancels. Rejects with a RuleError whose code is
   * `document_too_large` or `document_unreadable`.
   */
  pickDocument(maxBytes: number): Promise<PickedDocument | undefined>;
}

export function assertDocumentSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    const maxMegabytes = Math.floor(maxBytes / 2 ** 20);
    throw new RuleError('document_too_large', `The file has ${sizeBytes} bytes; maxBytes is ${maxBytes}`, {
      maxMegabytes,
    });
  }
}
