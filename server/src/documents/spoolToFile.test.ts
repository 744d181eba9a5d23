import { readdirSync } from 'node:fs';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { spoolToFile } from './spoolToFile';

test('the source is read to its end before the stream is returned', async () => {
  const source = Readable.from([Buffer.from('Tiệm '), Buffer.from('Lộc')]);

  const stream = await spoolToFile(source);

  expect(source.readableEnded).toBe(true);
  expect(await text(stream)).toBe('Tiệm Lộc');
});

test('an error in the source is thrown instead of returning a truncated file', async () => {
  function* generateChunks(): Generator<Buffer> {
    yield Buffer.from('first');
    throw new Error('Connection terminated');
  }

  await expect(spoolToFile(Readable.from(generateChunks()))).rejects.toThrow('Connection terminated');
});

test('the file is closed when the stream is cancelled before its first read', async () => {
  const countOpenFiles = (): number => readdirSync('/dev/fd').length;
  const initialFileCount = countOpenFiles();
  const stream = await spoolToFile(Readable.from([Buffer.from('Tiệm Lộc')]));

  await stream.cancel();

  await expect.poll(countOpenFiles).toBe(initialFileCount);
});
