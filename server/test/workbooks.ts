import { zipSync } from 'fflate';

const RELATIONSHIPS_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export interface WorkbookXml {
  /** The content of each sheet's `sheetData`. */
  sheets: string[];
  /** The content of `sst`. */
  sharedStrings?: string;
  /** The content of `styleSheet`. */
  styles?: string;
  /** The attributes of `workbookPr`. */
  properties?: string;
}

/** Returns a row without addresses. `values` must not need XML escapes. */
export function formatRow(values: readonly (string | number)[]): string {
  const cells = values.map(value =>
    typeof value === 'number' ? `<c><v>${value}</v></c>` : `<c t="inlineStr"><is><t>${value}</t></is></c>`,
  );
  return `<row>${cells.join('')}</row>`;
}

function formatRelationship(id: string, type: string, target: string): string {
  return `<Relationship Id="${id}" Type="${RELATIONSHIPS_NAMESPACE}/${type}" Target="${target}"/>`;
}

/** Returns the XML of the parts that the reader uses, by path. The sheets precede the parts that they depend on. */
export function buildParts({
  sheets,
  sharedStrings = '',
  styles = '',
  properties = '',
}: WorkbookXml): Record<string, string> {
  const sheetParts = sheets.map(
    (rows, index) => [`xl/sheet${index}.xml`, `<worksheet><sheetData>${rows}</sheetData></worksheet>`] as const,
  );
  const tabs = sheets.map((_, index) => `<sheet name="Sheet${index}" r:id="sheet${index}"/>`);
  const relationships = [
    ...sheets.map((_, index) => formatRelationship(`sheet${index}`, 'worksheet', `sheet${index}.xml`)),
    formatRelationship('strings', 'sharedStrings', 'strings.xml'),
    formatRelationship('styles', 'styles', 'formats.xml'),
  ];
  return {
    ...Object.fromEntries(sheetParts),
    'xl/strings.xml': `<sst>${sharedStrings}</sst>`,
    'xl/formats.xml': `<styleSheet>${styles}</styleSheet>`,
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS_NAMESPACE}"><workbookPr ${properties}/><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
  };
}

/** Level 0 stores the parts without compression. */
export function zipParts(parts: Record<string, string>, level: 0 | 6 = 6): Buffer {
  const files = Object.entries(parts).map(([path, xml]) => [path, Buffer.from(xml)] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level }));
}

export function buildWorkbook(xml: WorkbookXml): Buffer {
  return zipParts(buildParts(xml));
}
