import { limits } from '@tiemloc/domain';
import { z } from 'zod';
import { createTextSchema, priceSchema } from '../../http/schemas';
import {
  parseAmountVnd,
  parseBarcode,
  parseFlag,
  parseQuantity,
  parseRoundedAmountVnd,
  parseText,
  type CellParser,
} from '../../spreadsheets/cellParsers';
import type { ColumnDefinition } from '../../spreadsheets/findTable';
import { factorSchema, vatRateSchema } from '../items/schemas';
import { hashText } from './identifyItems';
import { itemFieldsSchema, stockSchema } from './schemas';

const MAX_CODE_LENGTH = 200;
const VAT_EXEMPT = /^(kct|kkknt|không chịu thuế)$/i;
const DEFAULT_OPTION = /^(mặc định|default title)$/i;

const parseBarcodes: CellParser<string[]> = cell =>
  parseBarcode(cell)
    .split(',')
    .map(parseBarcode)
    .filter(barcode => barcode !== '');

/** A code only has to equal or differ from the file's other codes, so a hash can replace a long one. */
const parseItemCode: CellParser<string> = cell => {
  const code = parseText(cell);
  return code.length > MAX_CODE_LENGTH ? hashText(code) : code;
};

/** KiotViet joins a category's levels with ">>". */
const parseCategory: CellParser<string | undefined> = cell => parseText(cell).split('>>').at(-1)?.trim() || undefined;

/** Other software writes 0 for a cost that was never entered. */
const parseCost: CellParser<number | undefined> = cell => parseRoundedAmountVnd(cell) || undefined;

/** A workbook stores a cell that shows 8% as 0.08. */
const parseVatRate: CellParser<number> = cell => {
  if (typeof cell === 'number') {
    return cell < 1 ? parseQuantity(cell * 100) : cell;
  }
  const text = parseText(cell);
  return VAT_EXEMPT.test(text) ? 0 : parseQuantity(text.replace(/\s*%$/, ''));
};

const parseOption: CellParser<string | undefined> = cell => parseText(cell).replace(DEFAULT_OPTION, '') || undefined;

/** KiotViet writes "MÀU:Đỏ|CỠ:L". */
const parseAttributes: CellParser<string> = cell =>
  parseText(cell)
    .split('|')
    .map(attribute => attribute.replace(/^[^:]*:/, '').trim())
    .join(' - ');

/** The first header of a field is the one that the item export writes. The patterns match per-branch columns. */
export const itemColumns = {
  name: {
    headers: [
      'Tên hàng',
      'Tên sản phẩm',
      'Tên hàng hóa',
      'Tên mặt hàng',
      'Tên SP',
      'Mặt hàng',
      'Sản phẩm',
      'Hàng hóa',
      'Tên',
      'Name',
      'Item name',
      'Product name',
      'Product',
      'Item',
      'Tên phiên bản sản phẩm',
    ],
    parse: parseText,
  },
  sellPriceVnd: {
    headers: [
      'Giá bán',
      'PL_Giá bán lẻ',
      'Giá bán lẻ',
      'Giá lẻ',
      'Đơn giá bán',
      'Đơn giá',
      'Giá',
      'Price',
      'Sell price',
      'Default price',
    ],
    pattern: /^price \[.+\]$|^(giá bán( lẻ)?|đơn giá|giá) ?\((đ|₫|đồng|vn[dđ])\)$/i,
    parse: parseAmountVnd,
  },
  unit: { headers: ['ĐVT', 'Đơn vị tính', 'Đơn vị', 'ĐV', 'Unit'], parse: parseText },
  stock: {
    headers: ['Tồn kho', 'Tồn kho ban đầu', 'Số lượng tồn', 'SL tồn', 'Tồn', 'Số lượng', 'SL', 'In stock', 'Stock'],
    pattern: /^in stock \[.+\]$|_tồn kho( ban đầu)?\*?$/i,
    parse: parseQuantity,
  },
  costVnd: {
    headers: ['Giá vốn', 'Giá mua', 'Giá nhập', 'Cost'],
    pattern: /_giá vốn khởi tạo\*?$|^giá (vốn|mua|nhập) ?\((đ|₫|đồng|vn[dđ])\)$/i,
    parse: parseCost,
  },
  barcodes: { headers: ['Mã vạch', 'Barcode'], parse: parseBarcodes },
  category: {
    headers: ['Nhóm hàng', 'Nhóm hàng(3 Cấp)', 'Nhóm hàng hóa', 'Loại sản phẩm', 'Danh mục', 'Nhóm', 'Category'],
    parse: parseCategory,
  },
  vatRate: {
    headers: ['Thuế GTGT (%)', 'Thuế đầu ra (%)', 'Tỷ lệ tính thuế(%)', 'Thuế suất', 'VAT'],
    parse: parseVatRate,
  },
  code: { headers: ['Mã hàng', 'Mã SKU', 'Mã hàng hóa', 'Mã sản phẩm', 'SKU', 'Mã', 'Handle'], parse: parseItemCode },
  baseCode: { headers: ['Mã ĐVT Cơ bản'], parse: parseItemCode },
  factor: { headers: ['Quy đổi'], parse: parseQuantity },
  variantName: { headers: ['Tên phiên bản sản phẩm'], parse: parseText },
  attributes: { headers: ['Thuộc tính'], parse: parseAttributes },
  option1: { headers: ['Giá trị thuộc tính 1', 'Option 1 value'], parse: parseOption },
  option2: { headers: ['Giá trị thuộc tính 2', 'Option 2 value'], parse: parseOption },
  option3: { headers: ['Giá trị thuộc tính 3', 'Option 3 value'], parse: parseOption },
  isSoldByWeight: { headers: ['Sold by weight'], parse: parseFlag },
} satisfies Record<string, ColumnDefinition & { parse: CellParser }>;

export type ItemColumn = keyof typeof itemColumns;

const optionSchema = createTextSchema(limits.nameLength).optional();

export const itemRowSchema = z.object({
  name: itemFieldsSchema.shape.name,
  sellPriceVnd: priceSchema,
  unit: itemFieldsSchema.shape.unit.optional(),
  stock: stockSchema.optional(),
  costVnd: priceSchema.optional(),
  barcodes: itemFieldsSchema.shape.barcodes.default([]),
  category: createTextSchema(limits.categoryLength).optional(),
  vatRate: vatRateSchema.optional(),
  code: z.string().optional(),
  baseCode: z.string().optional(),
  factor: factorSchema.optional(),
  attributes: optionSchema,
  option1: optionSchema,
  option2: optionSchema,
  option3: optionSchema,
  isSoldByWeight: z.boolean().optional(),
});

export type ItemRow = z.infer<typeof itemRowSchema>;
