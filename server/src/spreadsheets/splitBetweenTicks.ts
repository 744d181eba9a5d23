import { setImmediate } from 'node:timers/promises';

/** Yields `content` in chunks, and lets the event loop serve other requests between them. */
export async function* splitBetweenTicks(content: Buffer, chunkBytes: number): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < content.length; offset += chunkBytes) {
    yield content.subarray(offset, offset + chunkBytes);
    await setImmediate();
  }
}
