import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

type Chunk = string | Uint8Array;

export interface ZipEntry {
  name: string;
  /** Read only after the previous entry's chunks have ended. */
  chunks: AsyncIterable<Chunk> | Iterable<Chunk>;
}

/** Yields a ZIP archive as fast as the caller reads it. Compression runs outside the event loop. */
export async function* createZip(entries: readonly ZipEntry[]): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  for (const { name, chunks } of entries) {
    zip.addReadStreamLazy(name, provideStream => {
      // yazl does not forward the errors of its inputs.
      const input = Readable.from(chunks, { objectMode: false }).on('error', error => output.destroy(error));
      provideStream(null, input);
    });
  }
  zip.end();
  yield* output;
}
