import { createBarcodeKey, listBarcodes } from '@tiemloc/domain';
import type { StoredItem } from './findStoredItems';
import { createNameKey, deriveUuid, type IdentifiedItem } from './identifyItems';

/** Finds the shop's item that a file's row describes. Of several items with one key, the last added has it. */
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
  match({ fileItem, fingerprint, firstDerivedId }: IdentifiedItem): { id: string; stored: StoredItem | undefined } {
    const derivedId = this.skipDeletedIds(firstDerivedId);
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

  private skipDeletedIds(firstId: string): string {
    let id = firstId;
    while (this.deletedIds.has(id)) {
      id = deriveUuid(id);
    }
    return id;
  }
}
