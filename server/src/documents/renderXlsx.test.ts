import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { renderXlsx } from './renderXlsx';
import type { XlsxCell } from './xlsx/XlsxSheet';

async function writeAndReadRow(row: XlsxCell[]): Promise<unknown> {
  const [sheet] = await readExcelFile(await renderXlsx([{ name: 'Sheet', columnWidths: [], rows: [row] }]));
  return sheet?.data[0];
}

test('formulas, markup and leading zeros stay text', async () => {
  expect(await writeAndReadRow(['=1+1', '<b>&', '001400000001'])).toEqual(['=1+1', '<b>&', '001400000001']);
});

test('amounts and quantities stay numbers', async () => {
  expect(await writeAndReadRow([2_555_000_000, { value: 1.005, isBold: true }])).toEqual([2_555_000_000, 1.005]);
});

test('a control character that XML forbids is dropped', async () => {
  expect(await writeAndReadRow(['Gạo\u0001 ST25'])).toEqual(['Gạo ST25']);
});

test('a sheet of many chunks keeps every row', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [`Mì ${index} 🍜`, index]);

  const [sheet] = await readExcelFile(await renderXlsx([{ name: 'Sheet', columnWidths: [20, 10], rows }]));

  expect(sheet?.data).toEqual(rows);
});

test('a columnSpan merges the cells that it covers', async () => {
  const rows = [[], [null, { value: 'Sổ', columnSpan: 3 }, null, null]];

  const files = unzipSync(await renderXlsx([{ name: 'Sheet', columnWidths: [], rows }]));

  expect(strFromU8(files['xl/worksheets/sheet1.xml'] ?? new Uint8Array())).toContain('<mergeCell ref="B2:D2"/>');
});
