import { buffer } from 'node:stream/consumers';
import { createZip } from './createZip';
import { generateSheetXml } from './xlsx/generateSheetXml';
import { StyleSheet } from './xlsx/StyleSheet';
import type { XlsxSheet } from './xlsx/XlsxSheet';
import { formatContentTypes, formatRelationships, formatWorkbook } from './xlsx/xmlParts';

/**
 * Writes the ECMA-376 parts a chunk at a time, so only the compressed file is held and other requests keep running.
 * write-excel-file builds all cells and their XML in one synchronous call, which a month of sales makes too costly.
 */
export function renderXlsx(sheets: readonly XlsxSheet[]): Promise<Buffer> {
  const styleSheet = new StyleSheet();
  const parts = [
    ...sheets.map((sheet, index) => ({
      type: 'worksheet' as const,
      path: `worksheets/sheet${index + 1}.xml`,
      chunks: generateSheetXml(sheet, styleSheet),
    })),
    { type: 'styles' as const, path: 'styles.xml', chunks: styleSheet.generateXml() },
  ];
  return buffer(
    createZip([
      { name: '[Content_Types].xml', chunks: [formatContentTypes(parts)] },
      { name: '_rels/.rels', chunks: [formatRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }])] },
      { name: 'xl/workbook.xml', chunks: [formatWorkbook(sheets.map(sheet => sheet.name))] },
      { name: 'xl/_rels/workbook.xml.rels', chunks: [formatRelationships(parts)] },
      ...parts.map(({ path, chunks }) => ({ name: `xl/${path}`, chunks })),
    ]),
  );
}
