import { hash } from 'node:crypto';
import { forEachBetweenTicks } from '../../forEachBetweenTicks';
import type { ParsedRow } from '../../spreadsheets/parseRows';
import type { FileItem } from './groupItemRows';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export interface IdentifiedItem {
  rowNumber: number;
  fileItem: FileItem;
  /** A hash of the parsed values. */
  fingerprint: string;
  /**
   * Two previews of one file give a new item the same id, so applying both creates it once. If a deleted item has
   * the id, the next one is `deriveUuid` of it.
   */
  firstDerivedId: string;
}

export function hashText(text: string): string {
  return hash('sha256', text).slice(0, 32);
}

export function deriveUuid(text: string): string {
  return hashText(text).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-8$3-8$4-');
}

/** Accents count: "cà" and "cá" are different goods. */
export function createNameKey(name: string, unit = ''): string {
  return JSON.stringify([name, unit]).toLowerCase();
}

/** The item export writes each item's id as its code. */
export function isItemId(code: string | undefined): code is string {
  return UUID.test(code ?? '');
}

export async function identifyItems(rows: readonly ParsedRow<FileItem>[]): Promise<IdentifiedItem[]> {
  const identifiedItems: IdentifiedItem[] = [];
  await forEachBetweenTicks(rows, ({ rowNumber, value: fileItem }) => {
    const { code, name, unit } = fileItem;
    identifiedItems.push({
      rowNumber,
      fileItem,
      fingerprint: hashText(JSON.stringify(fileItem)),
      firstDerivedId: deriveUuid(isItemId(code) ? code : createNameKey(name, unit)),
    });
  });
  return identifiedItems;
}
