const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const SPREADSHEET_NAMESPACE = `${SCHEMA_URL}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const SPREADSHEET_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** The characters that XML 1.0 forbids. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export function escapeXml(text: string): string {
  return text.replace(FORBIDDEN_CHARACTERS, '').replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

export function formatRootTag(name: 'workbook' | 'worksheet' | 'styleSheet'): string {
  return `${XML_DECLARATION}<${name} xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">`;
}

interface WorkbookPart {
  type: 'worksheet' | 'styles';
  /** Relative to xl/. */
  path: string;
}

export function formatContentTypes(parts: readonly WorkbookPart[]): string {
  return [
    `${XML_DECLARATION}<Types xmlns="${SCHEMA_URL}/package/2006/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...[{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
      ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="${SPREADSHEET_CONTENT_TYPE}.${type}+xml"/>`,
    ),
    '</Types>',
  ].join('');
}

/** The target at `index` has the id `rId<index + 1>`. */
export function formatRelationships(targets: readonly { type: string; path: string }[]): string {
  return [
    `${XML_DECLARATION}<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">`,
    ...targets.map(
      ({ type, path }, index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
    ),
    '</Relationships>',
  ].join('');
}

/** The sheets must be the first targets of the workbook's relationships. */
export function formatWorkbook(sheetNames: readonly string[]): string {
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `${formatRootTag('workbook')}<sheets>${sheets.join('')}</sheets></workbook>`;
}
