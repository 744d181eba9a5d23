import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The file of a download that is never read to its end is closed after this long. */
const READ_TIMEOUT_MS = 10 * 60_000;
const OWNER_ONLY_MODE = 0o600;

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
  return ReadableStream.from<Uint8Array>(stream);
}
