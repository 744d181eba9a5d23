import type { ImportItem, ImportPreview, ImportRowError } from '../../../shared/api/generated';

export function listChangedItems(preview: ImportPreview): ImportItem[] {
  return preview.items.filter(item => item.status !== 'unchanged');
}

/** One row can have several errors. */
export function countRejectedRows(rowErrors: readonly ImportRowError[]): number {
  return new Set(rowErrors.map(error => error.rowNumber)).size;
}
