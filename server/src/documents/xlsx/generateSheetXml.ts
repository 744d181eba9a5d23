import type { StyleSheet } from './StyleSheet';
import type { StyledXlsxCell, XlsxSheet } from './XlsxSheet';
import { escapeXml, formatRootTag } from './xmlParts';

const CHUNK_LENGTH = 64 * 1024;

function formatAddress(columnIndex: number, rowNumber: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + columnIndex) + rowNumber;
}

function formatCell(address: string, cell: StyledXlsxCell, styleSheet: StyleSheet): string {
  const attributes = `r="${address}" s="${styleSheet.addStyle(cell)}"`;
  if (cell.value === null) {
    return `<c ${attributes}/>`;
  }
  return typeof cell.value === 'number'
    ? `<c ${attributes}><v>${cell.value}</v></c>`
    : `<c ${attributes} t="inlineStr"><is><t>${escapeXml(cell.value)}</t></is></c>`;
}

/** The format forbids an empty list. */
function formatList(name: string, elements: readonly string[]): string {
  return elements.length > 0 ? `<${name}>${elements.join('')}</${name}>` : '';
}

export function* generateSheetXml({ columnWidths, rows }: XlsxSheet, styleSheet: StyleSheet): Generator<string> {
  const columns = columnWidths.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const mergedRanges: string[] = [];
  let chunk = `${formatRootTag('worksheet')}${formatList('cols', columns)}<sheetData>`;
  let rowNumber = 0;
  for (const row of rows) {
    chunk += `<row r="${++rowNumber}">`;
    for (const [index, cell] of row.entries()) {
      if (cell === null) {
        continue;
      }
      const styledCell = typeof cell === 'object' ? cell : { value: cell };
      const address = formatAddress(index, rowNumber);
      chunk += formatCell(address, styledCell, styleSheet);
      if (styledCell.columnSpan) {
        const lastAddress = formatAddress(index + styledCell.columnSpan - 1, rowNumber);
        mergedRanges.push(`<mergeCell ref="${address}:${lastAddress}"/>`);
      }
    }
    chunk += '</row>';
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}</sheetData>${formatList('mergeCells', mergedRanges)}</worksheet>`;
}
