import { createScanFilter } from './createScanFilter';

test('a barcode that stays in view is accepted once', () => {
  const isNewScan = createScanFilter();

  expect([0, 600, 1200, 1800].map(nowMs => isNewScan('A', nowMs))).toEqual([true, false, false, false]);
});

test('a barcode that returns after a second is accepted again', () => {
  const isNewScan = createScanFilter();

  expect([0, 1000].map(nowMs => isNewScan('A', nowMs))).toEqual([true, true]);
});

test('two barcodes that are in view together are each accepted once', () => {
  const isNewScan = createScanFilter();

  expect(['A', 'B', 'A', 'B'].map(barcode => isNewScan(barcode, 0))).toEqual([true, true, false, false]);
});
