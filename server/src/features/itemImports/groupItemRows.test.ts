import { Readable } from 'node:stream';
import { afterEach, expect, test, vi } from 'vitest';
import { groupItemRows } from './groupItemRows';
import { RowErrorList } from './RowErrorList';

afterEach(() => vi.restoreAllMocks());

test('other work runs while many selling-unit rows are attached', async () => {
  let nowMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => (nowMs += 0.01));
  const value = { name: 'Muối', sellPriceVnd: 9000, barcodes: [], baseCode: 'SP' };
  const rows = Array.from({ length: 1000 }, (_, index) => ({ rowNumber: index + 2, value }));
  const otherRequest = vi.fn();
  setImmediate(otherRequest);

  await groupItemRows(Readable.from(rows), new RowErrorList());

  expect(otherRequest).toHaveBeenCalled();
});
