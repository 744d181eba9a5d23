import {
  parseAmountVnd,
  parseBarcode,
  parseCode,
  parseFlag,
  parseQuantity,
  parseText,
  type CellParser,
} from '../../spreadsheets/cellParsers';
import type { ColumnDefinition } from '../../spreadsheets/findTable';
import type { RowFormat } from '../../spreadsheets/parseRows';
import { productInputSchema, supplierInputSchema, type ProductInput, type SupplierInput } from './schemas';

export interface ImportFormat<Input> extends RowFormat<string, Input> {
  columns: Record<keyof Input, ColumnDefinition & { parse: CellParser }>;
  /** Two rows with one key describe the same record. */
  getKey: (input: Input) => string;
}

export const supplierFormat: ImportFormat<SupplierInput> = {
  columns: {
    code: { headers: ['code', 'supplierCode', 'Mã nhà cung cấp', 'Mã NCC'], parse: parseCode, isRequired: true },
    name: { headers: ['name', 'Tên nhà cung cấp', 'Tên NCC'], parse: parseText, isRequired: true },
    verified: { headers: ['verified', 'Đã xác minh'], parse: parseFlag },
  },
  schema: supplierInputSchema,
  getKey: input => input.code,
};

export const productFormat: ImportFormat<ProductInput> = {
  columns: {
    supplierCode: { headers: ['supplierCode', 'Mã nhà cung cấp', 'Mã NCC'], parse: parseCode, isRequired: true },
    sku: { headers: ['sku', 'Mã hàng'], parse: parseCode, isRequired: true },
    name: { headers: ['name', 'Tên hàng', 'Tên sản phẩm'], parse: parseText, isRequired: true },
    category: { headers: ['category', 'Nhóm hàng', 'Danh mục'], parse: parseText, isRequired: true },
    unit: { headers: ['unit', 'ĐVT', 'Đơn vị', 'Đơn vị tính'], parse: parseText, isRequired: true },
    packSize: { headers: ['packSize', 'Quy cách'], parse: parseQuantity, isRequired: true },
    priceVnd: { headers: ['priceVnd', 'price', 'Đơn giá', 'Giá'], parse: parseAmountVnd, isRequired: true },
    packName: { headers: ['packName', 'Đóng gói'], parse: parseText },
    minQty: { headers: ['minQty', 'Tối thiểu', 'Số lượng tối thiểu'], parse: parseQuantity },
    barcode: { headers: ['barcode', 'Mã vạch'], parse: parseBarcode },
    imageUrl: { headers: ['imageUrl', 'Hình ảnh'], parse: parseText },
    active: { headers: ['active', 'Đang bán'], parse: parseFlag },
    popularity: { headers: ['popularity', 'Độ phổ biến'], parse: parseQuantity },
  },
  schema: productInputSchema,
  getKey: input => JSON.stringify([input.supplierCode, input.sku]),
};
