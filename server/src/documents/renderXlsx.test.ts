import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { renderXlsx, type XlsxCell } from './renderXlsx';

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
