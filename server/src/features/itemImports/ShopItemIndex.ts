import { createBarcodeKey } from '@tiemloc/domain';
import { createHash } from 'node:crypto';
import type { StoredItem } from './findStoredItems';
import type { FileItem } from './groupItemRows';
import type { ItemFields } from './schemas';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 32);
}

function deriveUuid(text: string): string {
  return hashText(text).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-8$3-8$4-');
}

/** Accents count: "cà" and "cá" are different goods. */
function createNameKey(name: string, unit = ''): string {
  return JSON.stringify([name, unit]).toLowerCase();
}

export function listBarcodes(item: Pick<ItemFields, 'barcodes' | 'sellingUnits'>): string[] {
  return [item, ...item.sellingUnits].flatMap(unit => unit.barcodes);
}

/** Finds the shop's item that a file's row describes. */
export class ShopItemIndex {
  private readonly deletedIds = new Set<string>();
  private readonly itemsById = new Map<string, StoredItem>();
  private readonly itemsByFingerprint = new Map<string | null, StoredItem>();
  private readonly itemsByName = new Map<string, StoredItem>();
  private readonly itemsByBarcode = new Map<string, StoredItem>();

  add(stored: StoredItem): void {
    const { item } = stored;
    if (item.deleted) {
      this.deletedIds.add(item.id);
      return;
    }
    this.itemsById.set(item.id, stored);
    this.itemsByFingerprint.set(stored.fingerprint, stored);
    this.itemsByName.set(createNameKey(item.name, item.unit), stored).set(createNameKey(item.name), stored);
    listBarcodes(item).forEach(barcode => this.itemsByBarcode.set(createBarcodeKey(barcode), stored));
  }

  findByBarcode(barcode: string): StoredItem | undefined {
    return this.itemsByBarcode.get(createBarcodeKey(barcode));
  }

  /** Other software's codes are never matched, because two files can use "SP001" for different goods. */
  match(fileItem: FileItem, fingerprint: string): { id: string; stored: StoredItem | undefined } {
    const derivedId = this.deriveId(fileItem);
    const stored =
      this.itemsById.get(fileItem.code ?? '') ??
      this.itemsByFingerprint.get(fingerprint) ??
      this.findByBaseBarcode(fileItem.barcodes) ??
      this.itemsByName.get(createNameKey(fileItem.name, fileItem.unit)) ??
      this.itemsById.get(derivedId);
    return { id: stored?.item.id ?? derivedId, stored };
  }

  private findByBaseBarcode(barcodes: string[]): StoredItem | undefined {
    const keys = barcodes.map(createBarcodeKey);
    return barcodes
      .map(barcode => this.findByBarcode(barcode))
      .find(stored => stored?.item.barcodes.some(barcode => keys.includes(createBarcodeKey(barcode))));
  }

  /** Two previews of one file give a new item the same id, so applying both creates it once. */
  private deriveId({ code = '', name, unit }: FileItem): string {
    let id = deriveUuid(UUID.test(code) ? code : createNameKey(name, unit));
    while (this.deletedIds.has(id)) {
      id = deriveUuid(id);
    }
    return id;
  }
}
