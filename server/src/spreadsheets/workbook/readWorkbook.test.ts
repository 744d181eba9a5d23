import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { ZipFile } from 'yazl';
import { buildParts, buildWorkbook, formatRow, zipParts, type WorkbookXml } from '../../../test/workbooks';
import { createZip } from '../../documents/createZip';
import type { Cell } from '../Sheet';
import { readWorkbook } from './readWorkbook';

/** These admit 3.2 MB of XML and 20,000 cells. */
const limits = { maxFileBytes: 200_000, maxRowCount: 200 };

const sharedParts = {
  sharedStrings: `
    <si><t>Đường</t></si>
    <si><r><rPr><b/></rPr><t xml:space="preserve">Nước </t></r> <r><t>mắm</t></r></si>
    <si><t>東京</t><rPh sb="0" eb="2"><t>トウキョウ</t></rPh></si>
    <si/>`,
  styles: `
    <numFmts><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/><numFmt numFmtId="165" formatCode="0 &quot;d&quot;"/></numFmts>
    <cellStyleXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="165"/><xf xfId="1"/></cellXfs>`,
};

async function readSheets(content: Buffer): Promise<Cell[][][]> {
  const sheets: Cell[][][] = [];
  for (const sheet of await readWorkbook(content, limits)) {
    const rows: Cell[][] = [];
    for await (const { cells } of sheet.readRows()) {
      rows.push(cells);
    }
    sheets.push(rows);
  }
  return sheets;
}

async function readRows(rowsXml: string, overrides: Partial<WorkbookXml> = {}): Promise<Cell[][] | undefined> {
  return (await readSheets(buildWorkbook({ ...sharedParts, sheets: [rowsXml], ...overrides })))[0];
}

/** Stores the parts without compression, each followed by its size and checksum. */
function zipWithDescriptors(parts: Record<string, string>): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [path, text] of Object.entries(parts)) {
    zipFile.addReadStream(Readable.from([Buffer.from(text)]), path, { compress: false });
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

test.each<[string, string, Cell]>([
  ['a number', '<c><v>-1.5E+3</v></c>', -1500],
  ['a shared string', '<c t="s"><v>0</v></c>', 'Đường'],
  ['rich text', '<c t="s"><v>1</v></c>', 'Nước mắm'],
  ['text with a phonetic run', '<c t="s"><v>2</v></c>', '東京'],
  ['an empty shared string', '<c t="s"><v>3</v></c>', null],
  ['an inline string', '<c t="inlineStr"><is><t> 0012 </t></is></c>', '0012'],
  ['inline rich text', '<c t="inlineStr"><is><r><t>Mu</t></r><r><t>ối</t></r></is></c>', 'Muối'],
  ['character escapes', '<c t="inlineStr"><is><t>a_x000D_b_x005F_x0041_</t></is></c>', 'a\rb_x0041_'],
  ['entities', '<c t="inlineStr"><is><t>M&amp;M &#273;&#x1F36C;</t></is></c>', 'M&M đ🍬'],
  ['a CDATA section', '<c t="inlineStr"><is><t><![CDATA[a<b]]></t></is></c>', 'a<b'],
  ["a formula's number", '<c><f>1+1</f><v>2</v></c>', 2],
  ["a formula's text", '<c t="str"><f>A2</f><v>Muối</v></c>', 'Muối'],
  ['a formula without a cached value', '<c><f>1+1</f><v/></c>', null],
  ['an error', '<c t="e"><v>#N/A</v></c>', null],
  ['true', '<c t="b"><v>1</v></c>', true],
  ['false', '<c t="b"><v>0</v></c>', false],
  ['a built-in date format', '<c s="1"><v>45351.5</v></c>', new Date('2024-02-29T12:00Z')],
  ['a custom date format', '<c s="2"><v>45351</v></c>', new Date('2024-02-29')],
  ['a date format and the last date', '<c s="1"><v>2958465</v></c>', new Date('9999-12-31')],
  ['a date format and a barcode', '<c s="1"><v>8934567890123</v></c>', 8_934_567_890_123],
  ['a date format and a large negative number', '<c s="1"><v>-1E+12</v></c>', -1e12],
  ['a custom number format', '<c s="3"><v>45351</v></c>', 45_351],
  ["its base style's date format", '<c s="4"><v>45351</v></c>', new Date('2024-02-29')],
  ['an ISO date', '<c t="d"><v>2024-02-29</v></c>', new Date('2024-02-29')],
  ['an extension', '<c><v>1</v><extLst><ext><x:v>9</x:v></ext></extLst></c>', 1],
])('a cell with %s is read', async (_name, cellXml, expectedCell) => {
  expect(await readRows(`<row>${cellXml}<c><v>0</v></c></row>`)).toEqual([[expectedCell, 0]]);
});

test.each(['1', 'true'])('date1904="%s" counts days from 1904', async value => {
  const rows = await readRows('<row><c s="1"><v>1</v></c></row>', { properties: `date1904="${value}"` });

  expect(rows).toEqual([[new Date('1904-01-02')]]);
});

test('a text that spans several chunks is read whole', async () => {
  const text = 'ắ🍬'.repeat(20_000);

  expect(await readRows(formatRow([text]))).toEqual([[text]]);
});

describe('positions', () => {
  test('omitted rows and cells are null', async () => {
    expect(await readRows('<row r="2"><c r="B2"><v>1</v></c></row>')).toEqual([
      [null, null],
      [null, 1],
    ]);
  });

  test('a cell without an address follows the previous cell', async () => {
    expect(await readRows('<row><c r="B1"><v>1</v></c><c/><c><v>2</v></c></row>')).toEqual([[null, 1, null, 2]]);
  });

  test('a row without a number follows the previous row', async () => {
    expect(await readRows(`<row r="2"/>${formatRow([1])}`)).toEqual([[null], [null], [1]]);
  });

  test('a row without a number takes that of its first cell', async () => {
    expect(await readRows('<row><c r="A2"><v>1</v></c></row>')).toEqual([[null], [1]]);
  });

  test('distant formatting does not enlarge the sheet', async () => {
    expect(await readRows(`${formatRow([1])}<row r="1048576"><c r="XFD1048576" s="1"/></row>`)).toEqual([[1]]);
  });

  test('a sheet can fill the row and cell limits', async () => {
    const rows = Array.from({ length: 200 }, (_, index) => Array<number>(100).fill(index));

    expect(await readRows(rows.map(formatRow).join(''))).toEqual(rows);
  });
});

describe('packaging', async () => {
  const parts = buildParts({ ...sharedParts, sheets: ['<row><c t="s"><v>0</v></c></row>', formatRow([1, 2])] });
  const entries = Object.entries(parts);
  const editParts = (editXml: (xml: string) => string): Buffer =>
    zipParts(Object.fromEntries(entries.map(([path, xml]) => [path, editXml(xml)])));

  test.each(
    Object.entries({
      'the sheets first': zipParts(parts),
      'the sheets last': zipParts(Object.fromEntries(entries.toReversed())),
      'no compression': zipParts(parts, 0),
      'data descriptors': await buffer(createZip(entries.map(([name, xml]) => ({ name, chunks: [xml] })))),
      'text after the archive': Buffer.concat([zipParts(parts), Buffer.from('\r\n</html>')]),
      'a ZIP signature in a picture': await zipWithDescriptors({
        'xl/media/image1.png': 'PK\x03\x04'.padEnd(99, 'x'),
        ...parts,
      }),
      'namespace prefixes': editParts(xml => xml.replace(/<\/?/g, '$&x:')),
      'absolute targets': editParts(xml => xml.replaceAll('Target="', 'Target="/xl/')),
      'byte-order marks': editParts(xml => `\ufeff<?xml version="1.0"?>${xml}`),
      'a chart sheet': editParts(xml => xml.replace('<sheets>', '<sheets><sheet name="Chart" r:id="chart"/>')),
    }),
  )('a workbook with %s is read', async (_name, content) => {
    expect(await readSheets(content)).toEqual([[['Đường']], [[1, 2]]]);
  });

  test('an entity that a DTD declares is not expanded', async () => {
    const content = editParts(xml => `<!DOCTYPE sst [<!ENTITY name "Muối">]>${xml.replace('Đường', '&name;')}`);

    expect((await readSheets(content))[0]).toEqual([['&name;']]);
  });

  test('a part with a data descriptor is rejected when it expands past the limit', async () => {
    const content = await buffer(createZip(entries.map(([name, xml]) => ({ name, chunks: [xml, ' '.repeat(4e6)] }))));

    await expect(readSheets(content)).rejects.toThrow('expands to more than');
  });

  test('a part that is larger than it declares is rejected', async () => {
    const content = zipParts(parts);
    const uncompressedSizeOffset = content.indexOf('PK\x01\x02') + 24;
    content.writeUInt32LE(10, uncompressedSizeOffset);

    await expect(readSheets(content)).rejects.toMatchObject({ code: 'spreadsheet_unreadable' });
  });

  test('a workbook with a corrupt digit is rejected', async () => {
    const content = zipParts(parts, 0);
    content.write('<v>7', content.indexOf('<v>2'));

    await expect(readSheets(content)).rejects.toMatchObject({ code: 'spreadsheet_unreadable' });
  });

  test('a sheet whose XML ends early is rejected', async () => {
    const content = editParts(xml => xml.replace('</sheetData></worksheet>', ''));

    await expect(readSheets(content)).rejects.toMatchObject({ code: 'spreadsheet_unreadable' });
  });
});

test.each(
  Object.entries({
    'a missing shared string': '<row><c t="s"><v>4</v></c></row>',
    'a number that is not numeric': '<row><c><v>one</v></c></row>',
    'an invalid address': '<row><c r="11"><v>1</v></c></row>',
    'cells out of order': '<row><c r="B1"><v>1</v></c><c r="A1"><v>1</v></c></row>',
    'a repeated row': '<row r="1"><c><v>1</v></c></row>'.repeat(2),
    'deep nesting': '<a>'.repeat(40) + '</a>'.repeat(40),
  }),
)('a sheet with %s is unreadable', async (_name, rowsXml) => {
  await expect(readRows(rowsXml)).rejects.toMatchObject({ code: 'spreadsheet_unreadable' });
});

describe('a workbook is too large', () => {
  const hugeText = 'a'.repeat(1_200_000);
  const sharedStrings = `<si><t>${'a'.repeat(100_000)}</t></si>`;
  const sharedCell = '<c t="s"><v>0</v></c>';

  test.each<[string, WorkbookXml, string]>([
    ['too much XML in its parts together', { sheets: [' '.repeat(2e6), ' '.repeat(2e6)] }, 'expands to more than'],
    ['a distant row', { sheets: ['<row r="4294967297"><c><v>1</v></c></row>'] }, 'more than 200 rows'],
    ['a distant column', { sheets: ['<row><c r="XFE1"><v>1</v></c></row>'] }, 'more than 16384 columns'],
    [
      'too many cells in its sheets together',
      { sheets: Array<string>(2).fill('<row><c r="CV101"><v>1</v></c></row>') },
      'too many cells',
    ],
    ['a huge cell', { sheets: [formatRow([hugeText])] }, 'A cell has more than'],
    ['a huge tag', { sheets: [`<row spans="${hugeText}"/>`] }, 'An XML tag or comment'],
    ['a huge comment', { sheets: [`<!--${hugeText}-->`] }, 'An XML tag or comment'],
    [
      'a long text in many columns',
      { sharedStrings, sheets: [`<row>${sharedCell.repeat(11)}</row>`] },
      'Row 1 has more than',
    ],
    [
      'a long text in many rows',
      { sharedStrings, sheets: [`<row>${sharedCell}</row>`.repeat(130)] },
      'repeat too much text',
    ],
  ])('with %s', async (_name, xml, expectedReason) => {
    const result = readSheets(buildWorkbook(xml));

    await expect(result).rejects.toMatchObject({ code: 'spreadsheet_too_large' });
    await expect(result).rejects.toThrow(expectedReason);
  });
});
