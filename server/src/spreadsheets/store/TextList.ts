import { createTooLargeError } from '../spreadsheetErrors';
import { NumberList } from './NumberList';

/** An append-only list of strings, held as UTF-8. */
export class TextList {
  private readonly bytes: Buffer;
  private readonly endOffsets = new NumberList(Uint32Array);

  constructor(maxBytes: number) {
    // The operating system provides memory only for the part that is written.
    this.bytes = Buffer.allocUnsafeSlow(maxBytes);
  }

  get length(): number {
    return this.endOffsets.length;
  }

  /** Returns the index of `text`. */
  add(text: string): number {
    const startOffset = this.endOffsets.get(this.length - 1);
    if (startOffset + Buffer.byteLength(text) > this.bytes.length) {
      throw createTooLargeError(`The file has more than ${this.bytes.length} bytes of text`);
    }
    this.endOffsets.push(startOffset + this.bytes.write(text, startOffset));
    return this.length - 1;
  }

  get(index: number): string {
    return this.bytes.toString('utf8', this.endOffsets.get(index - 1), this.endOffsets.get(index));
  }

  getByteLength(index: number): number {
    return this.endOffsets.get(index) - this.endOffsets.get(index - 1);
  }
}
