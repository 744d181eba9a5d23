import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

/** The file of a download that is never read to its end is closed after this long. */
const READ_TIMEOUT_MS = 10 * 60_000;
const OWNER_ONLY_MODE = 0o600;

/** `ReadableStream.from` does not destroy a source that is cancelled before its first read. */
function convertToWebStream(source: Readable): ReadableStream<Uint8Array> {
  const chunks: AsyncIterator<Uint8Array> = source[Symbol.asyncIterator]();
  return new ReadableStream({
    async pull(controller) {
      const result = await chunks.next();
      if (result.done) {
        controller.close();
      } else {
        controller.enqueue(result.value);
      }
    },
    cancel() {
      source.destroy();
    },
  });
}

/**
 * Writes `chunks` to a temporary file and returns a stream of it, so that a slow download holds neither the content
 * in memory nor the resources that produced it. The file has no name, so a crash leaves nothing behind.
 */
export async function spoolToFile(chunks: AsyncIterable<Uint8Array>): Promise<ReadableStream<Uint8Array>> {
  const path = join(tmpdir(), `tiemloc-${randomUUID()}`);
  const file = await open(path, 'wx+', OWNER_ONLY_MODE);
  try {
    await unlink(path);
    await writeFile(file, chunks);
  } catch (error) {
    await file.close();
    throw error;
  }
  // The stream closes the file when it ends or is destroyed.
  const stream = file.createReadStream({ start: 0 });
  const timeout = setTimeout(() => stream.destroy(), READ_TIMEOUT_MS).unref();
  stream.on('close', () => clearTimeout(timeout));
  return convertToWebStream(stream);
}
