import { Unzip, UnzipPassThrough } from 'fflate';
import { Readable } from 'node:stream';
import { createInflateRaw } from 'node:zlib';
import { splitBetweenTicks } from '../splitBetweenTicks';
import { createTooLargeError } from '../spreadsheetErrors';

const CHUNK_BYTES = 32_768;
const DEFLATE_METHOD = 8;

interface Entry {
  isDeflated: boolean;
  /** The inflated size that the archive states, or 0. It can be wrong. */
  declaredBytes: number;
  chunks: Uint8Array[];
}

/** Leaves deflated data as it is. */
class DeflatePassThrough extends UnzipPassThrough {
  static override compression = DEFLATE_METHOD;
}

function inflateEntry({ isDeflated, chunks }: Entry): AsyncIterable<Buffer> {
  return isDeflated
    ? Readable.from(chunks).pipe(createInflateRaw({ chunkSize: CHUNK_BYTES }))
    : splitBetweenTicks(Buffer.concat(chunks), CHUNK_BYTES);
}

/** A ZIP archive whose XML parts stay compressed, so that they can be streamed in any order. */
export class Archive {
  private inflatedBytes = 0;

  private constructor(
    private readonly entriesByPath: ReadonlyMap<string, Entry>,
    private readonly maxInflatedBytes: number,
  ) {}

  static async open(content: Buffer, maxInflatedBytes: number): Promise<Archive> {
    const entriesByPath = new Map<string, Entry>();
    const unzip = new Unzip(file => {
      if (!/\.(xml|rels)$/.test(file.name)) {
        return;
      }
      const entry: Entry = {
        isDeflated: file.compression === DEFLATE_METHOD,
        declaredBytes: file.originalSize ?? 0,
        chunks: [],
      };
      entriesByPath.set(file.name, entry);
      file.ondata = (error, chunk) => {
        if (error) {
          throw error;
        }
        entry.chunks.push(chunk);
      };
      file.start();
    });
    unzip.register(DeflatePassThrough);
    for await (const chunk of splitBetweenTicks(content, CHUNK_BYTES)) {
      unzip.push(chunk);
    }
    unzip.push(new Uint8Array(), true);
    return new Archive(entriesByPath, maxInflatedBytes);
  }

  hasPart(path: string): boolean {
    return this.entriesByPath.has(path);
  }

  /** Yields a part's text in chunks. */
  async *readPart(path: string): AsyncGenerator<string> {
    const entry = this.entriesByPath.get(path);
    if (!entry) {
      throw new Error(`The archive has no part "${path}"`);
    }
    this.assertSizeLimit(this.inflatedBytes + entry.declaredBytes);
    const decoder = new TextDecoder();
    for await (const chunk of inflateEntry(entry)) {
      this.inflatedBytes += chunk.length;
      this.assertSizeLimit(this.inflatedBytes);
      yield decoder.decode(chunk, { stream: true });
    }
  }

  private assertSizeLimit(inflatedBytes: number): void {
    if (inflatedBytes > this.maxInflatedBytes) {
      throw createTooLargeError(`The workbook expands to more than ${this.maxInflatedBytes} bytes`);
    }
  }
}
