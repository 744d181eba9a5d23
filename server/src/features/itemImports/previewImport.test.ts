import { limits } from '@tiemloc/domain';
import { describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { previewFile, sendImportFile } from '../../../test/itemImports';
import { createTestShop } from '../../../test/owners';
import { renderXlsx } from '../../documents/renderXlsx';
import type { ImportPreview } from './schemas';

const server = await createTestServer();
const { client } = await createTestShop(server);

const cleanText = 'Mã vạch,Tên hàng,ĐVT,Giá bán,Tồn kho\n0012345678905,Đường cát,kg,38000,1.5\n';
const expectedItem = { barcode: '0012345678905', name: 'Đường cát', unit: 'kg', sellPriceVnd: 38_000, stock: 1.5 };

test.each(
  Object.entries({
    'a clean file that starts with Mã vạch': cleanText,
    'a byte-order mark': `\ufeff${cleanText}`,
    'UTF-16': Buffer.from(`\ufeff${cleanText}`, 'utf16le'),
    'decomposed accents': cleanText.normalize('NFD'),
    'a title, blank rows and a totals row': `Bảng giá\n\n${cleanText}\n,Tổng cộng,,38000,1.5\n`,
    "an owner's own headers":
      'STT;MẶT HÀNG;SL;Đơn vị;Đơn giá (đ);mã vạch\n1;Đường cát;1,5;kg;38.000 đ;0012345678905\n2;;;;;',
  }),
)('%s gives the expected item', async (_name, content) => {
  expect(await previewFile(client, content)).toMatchObject({ items: [expectedItem], rowErrors: [] });
});

test.each([
  ['8,935,049,501,503', ['8935049501503']],
  ['8.935.049.501.503', ['8935049501503']],
  ['8 935 049 501 503', ['8935049501503']],
  ['101,102', ['101', '102']],
])('the barcode cell %s gives %j', async (cell, expectedBarcodes) => {
  const { items } = await previewFile(client, `Mã vạch,Tên hàng,Giá bán\n"${cell}",Đường cát,38000`);

  expect(items).toMatchObject([{ barcodes: expectedBarcodes }]);
});

describe("other software's files", () => {
  test('KiotViet: a thùng row becomes a selling unit, and stock comes from the base row', async () => {
    const { items } = await previewFile(
      client,
      `Loại hàng,Nhóm hàng(3 Cấp),Mã hàng,Mã vạch,Tên hàng,Giá bán,Giá vốn,Tồn kho,Tồn lớn nhất,ĐVT,Mã ĐVT Cơ bản,Quy đổi
Hàng hóa,Đồ uống>>Bia,SP2,222,Bia 333,"280,000.0","250,000.0",2.041667,999,thùng,SP1,24
Hàng hóa,Đồ uống>>Bia,SP1,111,Bia 333,"12,000.0","10,416.67",49,999,lon,,1`,
    );

    expect(items).toMatchObject([
      {
        name: 'Bia 333',
        unit: 'lon',
        category: 'Bia',
        stock: 49,
        costVnd: 10_417,
        sellingUnits: [{ unit: 'thùng', factor: 24, sellPriceVnd: 280_000, barcodes: ['222'] }],
      },
    ]);
  });

  test('Sapo: a variant takes the name of the row above', async () => {
    const { items } = await previewFile(
      client,
      `Tên sản phẩm*,Giá trị thuộc tính 1,Đơn vị khối lượng,Đơn vị,PL_Giá bán buôn,PL_Giá nhập,PL_Giá bán lẻ,LC_CN1_Giá vốn khởi tạo*,LC_CN1_Tồn kho ban đầu*,Thuế đầu ra (%)
Sữa chua,Dâu,g,hộp,6000,1,7000,5000,10,8
,Nho,g,,6500,1,7500,5500,4,`,
    );

    expect(items).toMatchObject([
      { name: 'Sữa chua - Dâu', unit: 'hộp', sellPriceVnd: 7000, costVnd: 5000, stock: 10, vatRate: 8 },
      { name: 'Sữa chua - Nho', unit: 'hộp', sellPriceVnd: 7500, costVnd: 5500, stock: 4, vatRate: 8 },
    ]);
  });

  test("Loyverse: the store's columns are read, and goods sold by weight are in kg", async () => {
    const preview = await previewFile(
      client,
      `Handle,SKU,Name,Sold by weight,Default price,Cost,SKU of included item,Price [Tiệm],In stock [Tiệm],Low stock [Tiệm]
gao,10001,Gạo,Y,17000,15000.00,,18000.00,20.5,5
,,,,,,10002,,,`,
    );

    expect(preview).toMatchObject({
      items: [{ name: 'Gạo', unit: 'kg', sellPriceVnd: 18_000, costVnd: 15_000, stock: 20.5 }],
      rowErrors: [],
    });
  });

  test('MISA: the table is found on row 5 of the second sheet', async () => {
    const tableRows = [
      ['Tên hàng hóa (*)', 'Đơn vị tính', 'Giá mua', 'Giá bán'],
      ['Muối', 'gói', 4000, 5000],
    ];
    const workbook = await renderXlsx([
      { name: 'Hướng dẫn', columnWidths: [], rows: [['Tên hàng hóa', 'Bắt buộc']] },
      { name: 'Hàng hóa', columnWidths: [], rows: [['Danh sách'], [], [], [], ...tableRows] },
    ]);

    expect((await previewFile(client, workbook)).items).toMatchObject([{ name: 'Muối', sellPriceVnd: 5000 }]);
  });
});

test.each([
  ['8.93456E+12,Muối,gói,5000,1', { code: 'rounded_code', column: 'Mã vạch', value: '8.93456E+12' }],
  [',Muối,gói,5000,1.500', { code: 'ambiguous_number', column: 'Tồn kho', value: '1.500' }],
  [',Muối,gói,,1', { code: 'missing_value', column: 'Giá bán' }],
  [',,gói,5000,1', { code: 'missing_value', column: 'Tên hàng' }],
  [',Muối,gói,-5000,1', { code: 'invalid_value', column: 'Giá bán' }],
  [',đường cát,KG,40000,1', { code: 'item_repeated', otherRowNumber: 2 }],
  ['012345678905,Muối,gói,5000,1', { code: 'barcode_repeated', otherRowNumber: 2 }],
])('the row %s is rejected, and the other row is kept', async (line, expectedError) => {
  expect(await previewFile(client, cleanText + line)).toMatchObject({
    items: [expectedItem],
    rowErrors: [{ rowNumber: 3, ...expectedError }],
  });
});

test('a selling unit without its base row is rejected', async () => {
  const { rowErrors } = await previewFile(
    client,
    'Tên hàng,Giá bán,ĐVT,Mã ĐVT Cơ bản,Quy đổi\nBia,280000,thùng,SP1,24',
  );

  expect(rowErrors).toMatchObject([{ rowNumber: 2, code: 'base_row_missing', value: 'SP1' }]);
});

describe('column mapping', () => {
  test('unknown headers are returned with samples', async () => {
    expect(await previewFile(client, 'Món,Tiền\nMuối,5000')).toMatchObject({
      columns: [
        { header: 'Món', sample: 'Muối' },
        { header: 'Tiền', sample: '5000' },
      ],
      missingFields: ['name', 'sellPriceVnd'],
      items: [],
    });
  });

  test('a file without a header keeps its first row', async () => {
    const { items } = await previewFile(client, 'Muối,5000\nTiêu,9000', 'name=0&sellPriceVnd=1');

    expect(items.map(item => item.name)).toEqual(['Muối', 'Tiêu']);
  });

  test('-1 skips a detected column', async () => {
    expect((await previewFile(client, cleanText, 'stock=-1')).items).toMatchObject([{ stock: 0 }]);
  });
});

test.each([
  ['too many bytes', 'a'.repeat(limits.bodyBytes + 1), 413, 'body_too_large'],
  ['too many rows', 'Muối,5000\n'.repeat(30_001), 413, 'spreadsheet_too_large'],
  ['no table', 'Xin chào', 422, 'spreadsheet_column_missing'],
])('a file with %s is rejected', async (_name, content, status, code) => {
  expectError(await sendImportFile(client, content), status, code);
});

describe('a file of several batches', () => {
  const header = 'Mã hàng,Tên hàng,Giá bán,Mã vạch,Mã ĐVT Cơ bản,Quy đổi,ĐVT';
  const lines = Array.from({ length: 1200 }, (_, index) => `SP${index},Bia ${index},9000,B${index},,,lon`);
  const previewLines = (...allLines: string[]): Promise<ImportPreview> =>
    previewFile(client, [header, ...allLines].join('\n'));

  test('lists every item in the order of the rows', async () => {
    const { items } = await previewLines(...lines);

    expect(items.map(item => item.name)).toEqual(lines.map((_, index) => `Bia ${index}`));
  });

  test.each([
    ['item_repeated', 'SP1200,Bia 0,9000,,,,lon'],
    ['barcode_repeated', 'SP1200,Muối,9000,B0,,,gói'],
  ])('reports %s between its first and last row', async (code, lastLine) => {
    const { rowErrors } = await previewLines(...lines, lastLine);

    expect(rowErrors).toMatchObject([{ rowNumber: 1202, code, otherRowNumber: 2 }]);
  });

  test('attaches a selling unit in its first row to the item in its last', async () => {
    const { items } = await previewLines('T1199,Bia 1199,200000,,SP1199,24,thùng', ...lines);

    expect(items.at(-1)).toMatchObject({ name: 'Bia 1199', sellingUnits: [{ unit: 'thùng', factor: 24 }] });
  });

  test('rejects an item that has a selling unit in every other row', async () => {
    const unitLines = lines.map((_, index) => `T${index},Muối,9000,,SP,2,túi ${index}`);

    expect(await previewLines('SP,Muối,5000,,,,gói', ...unitLines)).toMatchObject({
      items: [],
      rowErrors: [{ rowNumber: 2, code: 'limit_exceeded' }],
    });
  });
});

test('long codes that differ only at the end name different base rows', async () => {
  const code = 'a'.repeat(300);
  const lines = [`${code}1,Bia,9000,,,lon`, `${code}2,Muối,5000,,,gói`, `T,Muối,90000,${code}2,20,bao`];

  const { items } = await previewFile(
    client,
    `Mã hàng,Tên hàng,Giá bán,Mã ĐVT Cơ bản,Quy đổi,ĐVT\n${lines.join('\n')}`,
  );

  expect(items).toMatchObject([{ sellingUnits: [] }, { sellingUnits: [{ unit: 'bao' }] }]);
});
