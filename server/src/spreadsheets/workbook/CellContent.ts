import { createTooLargeError } from '../spreadsheetErrors';
import type { XmlHandler } from './parseXml';

/** Excel's limit is 32,767. */
const MAX_CELL_LENGTH = 1024 * 1024;
/** Phonetic runs and extensions have `t` and `v` elements of their own. */
const IGNORED_ELEMENT_NAMES = ['rPh', 'extLst'];

/** Decodes "_x000D_", the escape for a character that XML cannot hold, and trims the result. */
export function decodeString(text: string): string {
  return text.replace(/_x([0-9A-Fa-f]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16))).trim();
}

/** Collects the text inside a cell (`c`) or a shared string (`si`). */
export class CellContent implements XmlHandler {
  /** The text of `v`. */
  value = '';
  /** The joined text of the `t` elements. */
  text = '';
  private elementName: string | undefined;
  private isIgnoring = false;

  onOpen(name: string): void {
    this.isIgnoring ||= IGNORED_ELEMENT_NAMES.includes(name);
    this.elementName = this.isIgnoring ? undefined : name;
  }

  onText(text: string): void {
    if (this.elementName === 'v') {
      this.value += text;
    } else if (this.elementName === 't') {
      this.text += text;
    }
    if (this.value.length + this.text.length > MAX_CELL_LENGTH) {
      throw createTooLargeError(`A cell has more than ${MAX_CELL_LENGTH} characters`);
    }
  }

  onClose(name: string): void {
    this.elementName = undefined;
    this.isIgnoring &&= !IGNORED_ELEMENT_NAMES.includes(name);
  }
}
