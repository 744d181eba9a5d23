import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { z } from 'zod';
import { parseAmountVnd, parseCode, parseText } from './cellParsers';
import { findTable } from './findTable';
import { parseRows, type ParsedRows } from './parseRows';
import { readSpreadsheet } from './readSpreadsheet';

const limits = { maxFileBytes: 100_000, maxRowCount: 100 };
const columns = {
  barcode: { headers: ['Mã vạch'], parse: parseCode },
  name: { headers: ['Tên hàng', 'Name'], parse: parseText, isRequired: true },
  priceVnd: { headers: ['Giá bán'], parse: parseAmountVnd, isRequired: true },
};
const schema = z.object({ barcode: z.string().optional(), name: z.string(), priceVnd: z.int().min(1) });

const cleanText = 'Mã vạch,Tên hàng,Giá bán\n0012345678905,"Nước suối 1,5 lít",38000\n';
const expectedValue = { barcode: '0012345678905', name: 'Nước suối 1,5 lít', priceVnd: 38_000 };
const workbookRows = [
  ['Mã vạch', 'Tên hàng', 'Giá bán'],
  ['0012345678905', 'Nước suối 1,5 lít', 38_000],
];

async function readRows(content: string | Uint8Array): Promise<ParsedRows<z.infer<typeof schema>>> {
  return parseRows(await findTable(await readSpreadsheet(Buffer.from(content), limits), columns), { columns, schema });
}

async function createEditedWorkbook(editSheetXml: (xml: string) => string): Promise<Uint8Array> {
  const path = 'xl/worksheets/sheet1.xml';
  const files = unzipSync(await writeExcelFile(workbookRows).toBuffer());
  return zipSync({ ...files, [path]: strToU8(editSheetXml(strFromU8(files[path] ?? new Uint8Array()))) });
}

function appendRow(rowXml: string): Promise<Uint8Array> {
  return createEditedWorkbook(xml => xml.replace('</sheetData>', `${rowXml}</sheetData>`));
}

describe('the result equals that of a clean file', async () => {
  const twoSheets = [
    { sheet: 'Hướng dẫn', data: [['Tên hàng', 'là bắt buộc']] },
    { sheet: 'Hàng', data: [['Bảng giá'], [], ...workbookRows] },
  ];
  test.each(
    Object.entries({
      'a byte-order mark': `\ufeff${cleanText}`,
      'UTF-16 LE': Buffer.from(`\ufeff${cleanText}`, 'utf16le'),
      'UTF-16 BE': Buffer.from(`\ufeff${cleanText}`, 'utf16le').swap16(),
      'semicolons and CRLF': 'Mã vạch;Tên hàng;Giá bán\r\n0012345678905;Nước suối 1,5 lít;38,000\r\n',
      tabs: 'Mã vạch\tTên hàng\tGiá bán\n0012345678905\tNước suối 1,5 lít\t38.000 đ',
      'tabs around empty cells': 'STT\tMã vạch\tKho\tTên hàng\tGiá bán\n\t0012345678905\t\tNước suối 1,5 lít\t38000',
      'a title and blank rows': `Bảng giá, tháng 1\n\n${cleanText}\n,,\n`,
      'a repeated header': `${cleanText}Mã vạch,Tên hàng,Giá bán\n`,
      'another order and case': 'GIA BAN*,name,Ghi chú,mã vạch\n38k,"Nước suối 1,5 lít",mới,0012345678905',
      'decomposed accents': cleanText.normalize('NFD'),
      'a workbook': await writeExcelFile(workbookRows).toBuffer(),
      'a workbook with instructions first': await writeExcelFile(twoSheets).toBuffer(),
      'a workbook with a formatted last row': await appendRow('<row r="1048576" ht="20"/>'),
    }),
  )('with %s', async (_name, content) => {
    expect(await readRows(content)).toMatchObject({ rows: [{ value: expectedValue }], rowErrors: [] });
  });
});

test.each([
  ['8.93456E+12,Muối,5000', 'Mã vạch', 'rounded_code'],
  [',,5000', 'Tên hàng', 'missing_value'],
  [',Muối,0', 'Giá bán', 'invalid_value'],
  [',Muối,5,000', null, 'extra_cells'],
])('the row %s is an error in column %s with the code %s', async (line, column, code) => {
  expect(await readRows(`${cleanText}\n${line}`)).toMatchObject({
    rows: [{ rowNumber: 2 }],
    rowErrors: [{ rowNumber: 4, column, code }],
  });
});

describe('the whole file is rejected', async () => {
  test.each<[string, string | Uint8Array, string]>([
    ['an empty file', '', 'spreadsheet_column_missing'],
    ['a missing column', 'Tên hàng\nMuối', 'spreadsheet_column_missing'],
    ['a repeated column', 'Tên hàng,Giá bán,giá bán\nMuối,1,2', 'spreadsheet_column_repeated'],
    ['a legacy encoding', Buffer.from('Tên hàng,Giá bán', 'latin1'), 'spreadsheet_unreadable'],
    ['an unclosed quote', `${cleanText},"Muối,5000`, 'spreadsheet_unreadable'],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'spreadsheet_unreadable'],
    ['a truncated workbook', (await appendRow('')).subarray(0, 600), 'spreadsheet_unreadable'],
    ['another kind of archive', zipSync({ 'note.txt': strToU8('text') }), 'spreadsheet_unreadable'],
    ['too many bytes', 'a'.repeat(100_001), 'spreadsheet_too_large'],
    ['too many rows', cleanText.repeat(51), 'spreadsheet_too_large'],
    ['too many columns', ','.repeat(20_000), 'spreadsheet_too_large'],
    ['too much XML', await appendRow(' '.repeat(2_000_000)), 'spreadsheet_too_large'],
    ['a distant row', await appendRow('<row r="9000"><c r="A9000"><v>1</v></c></row>'), 'spreadsheet_too_large'],
    ['a distant column', await appendRow('<row r="3"><c r="XFD3"><v>1</v></c></row>'), 'spreadsheet_too_large'],
  ])('for %s', async (_name, content, code) => {
    await expect(readRows(content)).rejects.toMatchObject({ code });
  });
});
