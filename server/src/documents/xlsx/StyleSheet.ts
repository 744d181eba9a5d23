import type { StyledXlsxCell, XlsxValue } from './XlsxSheet';
import { formatRootTag } from './xmlParts';

/** The first two are built into the format. */
const numberFormatIds = { text: 49, integer: 3, decimal: 164 };
const FONT = '<sz val="12"/><name val="Calibri"/>';
const DEFAULT_STYLE = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>';
const BORDER_SIDES = ['left', 'right', 'top', 'bottom'];

function getNumberFormatId(value: XlsxValue): number {
  if (typeof value !== 'number') {
    return numberFormatIds.text;
  }
  return Number.isInteger(value) ? numberFormatIds.integer : numberFormatIds.decimal;
}

/** Collects the distinct styles of a workbook's cells. */
export class StyleSheet {
  /** Index 0 is the style of a cell without one. */
  private readonly indexesByXml = new Map([[DEFAULT_STYLE, 0]]);

  /** Returns the index by which a cell refers to the style. */
  addStyle({ value, isBold = false, hasBorder = false, align }: StyledXlsxCell): number {
    const xml =
      `<xf numFmtId="${getNumberFormatId(value)}" fontId="${Number(isBold)}" fillId="0" borderId="${Number(hasBorder)}"` +
      ' applyNumberFormat="1" applyFont="1" applyBorder="1" applyAlignment="1">' +
      `<alignment horizontal="${align ?? 'general'}"/></xf>`;
    const index = this.indexesByXml.get(xml) ?? this.indexesByXml.size;
    this.indexesByXml.set(xml, index);
    return index;
  }

  /** The styles are read when the iteration starts, which must be after the last addStyle. */
  *generateXml(): Generator<string> {
    const thinBorder = BORDER_SIDES.map(side => `<${side} style="thin"/>`).join('');
    yield [
      formatRootTag('styleSheet'),
      `<numFmts count="1"><numFmt numFmtId="${numberFormatIds.decimal}" formatCode="#,##0.0##"/></numFmts>`,
      `<fonts count="2"><font>${FONT}</font><font><b/>${FONT}</font></fonts>`,
      '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
      `<borders count="2"><border/><border>${thinBorder}</border></borders>`,
      `<cellStyleXfs count="1">${DEFAULT_STYLE}</cellStyleXfs>`,
      `<cellXfs count="${this.indexesByXml.size}">${[...this.indexesByXml.keys()].join('')}</cellXfs>`,
      '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
      '</styleSheet>',
    ].join('');
  }
}
