import { posix } from 'node:path';
import { createTooLargeError } from '../spreadsheetErrors';
import type { Archive } from './Archive';
import { parseXml, removePrefix } from './parseXml';

/** Enough for more worksheets than an archive within the size limit can hold. */
const MAX_RELATIONSHIPS_LENGTH = 2 * 1024 * 1024;

interface Relationships {
  sharedStringsPath: string;
  stylesPath: string;
  sheetPathsById: Map<string, string>;
}

export interface Manifest {
  /** The part can be absent. */
  sharedStringsPath: string;
  /** The part can be absent. */
  stylesPath: string;
  /** In the order of the tabs, without chart sheets. */
  sheetPaths: Set<string>;
  uses1904Dates: boolean;
}

async function readRelationships(archive: Archive): Promise<Relationships> {
  const relationships: Relationships = {
    sharedStringsPath: 'xl/sharedStrings.xml',
    stylesPath: 'xl/styles.xml',
    sheetPathsById: new Map(),
  };
  let totalLength = 0;
  await parseXml(archive.readPart('xl/_rels/workbook.xml.rels'), {
    onOpen(_name, { Id: id = '', Type: type = '', Target: target = '' }) {
      totalLength += id.length + target.length;
      if (totalLength > MAX_RELATIONSHIPS_LENGTH) {
        throw createTooLargeError('The workbook has too many parts');
      }
      const path = posix.resolve('/xl', target).slice(1);
      // The transitional and the strict format differ in the start of the type.
      if (type.endsWith('/worksheet')) {
        relationships.sheetPathsById.set(id, path);
      } else if (type.endsWith('/sharedStrings')) {
        relationships.sharedStringsPath = path;
      } else if (type.endsWith('/styles')) {
        relationships.stylesPath = path;
      }
    },
  });
  return relationships;
}

/** Reads which parts make up the workbook. */
export async function readManifest(archive: Archive): Promise<Manifest> {
  const { sheetPathsById, ...paths } = await readRelationships(archive);
  const manifest: Manifest = { ...paths, sheetPaths: new Set(), uses1904Dates: false };
  await parseXml(archive.readPart('xl/workbook.xml'), {
    onOpen(name, attributes) {
      if (name === 'workbookPr') {
        manifest.uses1904Dates ||= attributes.date1904 === '1' || attributes.date1904 === 'true';
      } else if (name === 'sheet') {
        const [, id = ''] = Object.entries(attributes).find(([key]) => removePrefix(key) === 'id') ?? [];
        const path = sheetPathsById.get(id);
        if (path !== undefined) {
          manifest.sheetPaths.add(path);
        }
      }
    },
  });
  return manifest;
}
