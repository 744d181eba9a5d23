import { createTooLargeError } from '../spreadsheetErrors';
import { decodeString } from './CellContent';
import { isBuiltInDateFormat, isDateFormatCode } from './isDateFormat';
import { parseXml } from './parseXml';

/** Excel's limit is 65,490 cell styles. */
const MAX_DATE_STYLE_COUNT = 250_000;

/** Returns the indexes of the cell styles that show a number as a date or a time. */
export async function readDateStyles(xml: AsyncIterable<string>): Promise<Set<number>> {
  const customFormatIds = new Set<number>();
  const baseStyleIndexes = new Set<number>();
  const cellStyleIndexes = new Set<number>();
  let listIndexes: Set<number> | undefined;
  let styleIndex = 0;

  await parseXml(xml, {
    onOpen(name, { numFmtId, formatCode = '', xfId }) {
      const formatId = Number(numFmtId);
      if (name === 'numFmt' && isDateFormatCode(decodeString(formatCode))) {
        customFormatIds.add(formatId);
      } else if (name === 'cellStyleXfs' || name === 'cellXfs') {
        listIndexes = name === 'cellXfs' ? cellStyleIndexes : baseStyleIndexes;
        styleIndex = 0;
      } else if (name === 'xf') {
        const isDate = numFmtId
          ? isBuiltInDateFormat(formatId) || customFormatIds.has(formatId)
          : baseStyleIndexes.has(Number(xfId));
        if (isDate) {
          listIndexes?.add(styleIndex);
        }
        styleIndex++;
      }
      if (customFormatIds.size + baseStyleIndexes.size + cellStyleIndexes.size > MAX_DATE_STYLE_COUNT) {
        throw createTooLargeError(`The workbook has more than ${MAX_DATE_STYLE_COUNT} date styles`);
      }
    },
  });
  return cellStyleIndexes;
}
