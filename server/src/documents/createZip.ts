import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

type Chunk = string | Uint8Array;

export interface ZipEntry {
  name: string;
  /** Read only after the previous entry's chunks have ended. */
  chunks: AsyncIterable<Chunk> | Iterable<Chunk>;
}

/**
 * Yields a ZIP archive as fast as the caller reads it. Compression runs outside the event loop. Once the iteration
 * has ended, for any reason, no entry is being read, so the caller can release what the entries read from.
 */
export async function* createZip(entries: readonly ZipEntry[]): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const inputs: Readable[] = [];
  for (const { name, chunks } of entries) {
    zip.addReadStreamLazy(name, provideStream => {
      if (output.destroyed) {
        return;
      }
      // yazl does not forward the errors of its inputs.
      const input = Readable.from(chunks, { objectMode: false }).on('error', error => output.destroy(error));
      inputs.push(input);
      provideStream(null, input);
    });
  }
  zip.end();
  try {
    yield* output;
  } finally {
    await Promise.allSettled(inputs.map(input => finished(input.destroy())));
  }
}
