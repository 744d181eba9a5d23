import { crc32 } from 'node:zlib';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { TickBudget } from '../../TickBudget';
import { createTooLargeError } from '../spreadsheetErrors';

const MAX_XML_PART_COUNT = 20_000;
const END_RECORD = { signature: 'PK\x05\x06', commentLengthOffset: 20, byteCount: 22 };

/** Web exports can print text after the archive, which yauzl rejects. */
function removeTrailingBytes(content: Buffer): Buffer {
  const offset = content.lastIndexOf(END_RECORD.signature);
  return content.subarray(
    0,
    offset + END_RECORD.byteCount + content.readUInt16LE(offset + END_RECORD.commentLengthOffset),
  );
}

/** A ZIP archive whose XML parts stay compressed, so that they can be streamed in any order. */
export class Archive {
  private inflatedBytes = 0;

  private constructor(
    private readonly zipFile: ZipFile,
    private readonly entriesByPath: ReadonlyMap<string, Entry>,
    private readonly maxInflatedBytes: number,
  ) {}

  static async open(content: Buffer, maxInflatedBytes: number): Promise<Archive> {
    // Decoding would reject names that are unsafe to extract, and nothing is extracted here.
    const zipFile = await fromBufferPromise(removeTrailingBytes(content), { decodeStrings: false });
    const entriesByPath = new Map<string, Entry>();
    for await (const entry of zipFile.eachEntry()) {
      const path = entry.fileNameRaw.toString();
      if (/\.(xml|rels)$/.test(path) && entriesByPath.set(path, entry).size > MAX_XML_PART_COUNT) {
        throw createTooLargeError(`The workbook has more than ${MAX_XML_PART_COUNT} parts`);
      }
    }
    return new Archive(zipFile, entriesByPath, maxInflatedBytes);
  }

  hasPart(path: string): boolean {
    return this.entriesByPath.has(path);
  }

  /** Yields a part's text in chunks, and throws after the last one if the part is corrupt. */
  async *readPart(path: string): AsyncGenerator<string> {
    const entry = this.entriesByPath.get(path);
    if (!entry) {
      throw new Error(`The archive has no part "${path}"`);
    }
    // yauzl fails a stream that exceeds the declared size.
    this.inflatedBytes += entry.uncompressedSize;
    if (this.inflatedBytes > this.maxInflatedBytes) {
      throw createTooLargeError(`The workbook expands to more than ${this.maxInflatedBytes} bytes`);
    }
    const decoder = new TextDecoder();
    const budget = new TickBudget();
    let checksum = 0;
    for await (const chunk of (await this.zipFile.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield decoder.decode(chunk, { stream: true });
      if (budget.isSpent) {
        await budget.waitForNextTick();
      }
    }
    if (checksum !== entry.crc32) {
      throw new Error(`Part "${path}" has CRC-32 ${checksum} instead of ${entry.crc32}`);
    }
  }
}
