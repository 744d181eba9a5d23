import { strFromU8, unzipSync } from 'fflate';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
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

test('a caller that stops early continues only after the current entry is closed', async () => {
  const onOpen = vi.fn();
  const onClose = vi.fn();
  async function* generateChunks(): AsyncGenerator<string> {
    onOpen();
    try {
      for (;;) {
        yield await setImmediate('row');
      }
    } finally {
      onClose();
    }
  }
  const archive = createZip([{ name: 'a.txt', chunks: generateChunks() }]);
  await archive.next();
  await vi.waitFor(() => expect(onOpen).toHaveBeenCalled());

  await archive.return(undefined);

  expect(onClose).toHaveBeenCalled();
});
