import { importFields, NO_COLUMN, parseTypedPrice, requiredImportFields } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import type { ColumnMapping, ImportPreview, PreviewItem } from '../../../src/shared/api/generated';
import { createItemRecord } from '../../../src/shared/redux/items/createItemRecord';
import type { Handlers } from '../types';

const WORKBOOK_SIGNATURE = Buffer.from('PK\x03\x04');

function createNewItem(name: string, sellPriceVnd: number): PreviewItem {
  const item = createItemRecord(randomUUID(), { name, unit: 'cái', sellPriceVnd, vatRate: 0 });
  return { ...item, fingerprint: '0'.repeat(32), status: 'new', stock: 0, costVnd: null, barcode: null };
}

export const spreadsheetHandlers = {
  /** Reads only names and prices from plain CSV. The real reader has its own tests. */
  previewItemImport({ body, ...overrides }) {
    const lines = (body as unknown as Buffer).toString().split('\n');
    const [headers = [], ...rows] = lines.map(line => line.split(','));
    const mapping = {
      ...Object.fromEntries(importFields.map(field => [field, NO_COLUMN])),
      name: headers.indexOf('Tên hàng'),
      sellPriceVnd: headers.indexOf('Giá bán'),
      ...overrides,
    } as ColumnMapping;
    const preview: ImportPreview = {
      columns: headers.map((header, index) => ({ header, sample: rows[0]?.[index] ?? '' })),
      mapping,
      missingFields: requiredImportFields.filter(field => mapping[field] === NO_COLUMN),
      items: [],
      rowErrors: [],
    };
    for (const [index, cells] of rows.entries()) {
      const value = cells[mapping.sellPriceVnd] ?? '';
      const priceVnd = parseTypedPrice(value);
      if (priceVnd === null) {
        const column = headers[mapping.sellPriceVnd] ?? null;
        preview.rowErrors.push({ rowNumber: index + 2, column, code: 'invalid_number', message: value, value });
      } else {
        preview.items.push(createNewItem(cells[mapping.name] ?? '', priceVnd));
      }
    }
    return preview;
  },

  importItems({ importBatch }, { shop }) {
    importBatch.items.forEach(item => shop.put('items', createItemRecord(item.id, item)));
    return {};
  },

  exportItems: () => WORKBOOK_SIGNATURE,
  exportSales: () => WORKBOOK_SIGNATURE,
  exportDebts: () => WORKBOOK_SIGNATURE,
} satisfies Handlers;
