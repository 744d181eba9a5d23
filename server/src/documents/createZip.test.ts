import { strFromU8, unzipSync } from 'fflate';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createZip } from './createZip';

test('an entry holds its chunks in order', async () => {
  const files = unzipSync(await buffer(createZip([{ name: 'a.txt', chunks: ['Tiệm ', Buffer.from('Lộc')] }])));

  expect(Object.entries(files).map(([name, content]) => [name, strFromU8(content)])).toEqual([['a.txt', 'Tiệm Lộc']]);
});

test('an error in an entry fails the archive', async () => {
  function* generateChunks(): Generator<string> {
    yield 'first';
    throw new Error('Connection terminated');
  }

  await expect(buffer(createZip([{ name: 'a.txt', chunks: generateChunks() }]))).rejects.toThrow(
    'Connection terminated',
  );
});
