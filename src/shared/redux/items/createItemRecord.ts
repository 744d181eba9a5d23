import type { Item, ItemInput } from '../../api/generated';

/** The record that the server creates for a new item. */
export function createItemRecord(id: string, itemInput: ItemInput): Item {
  return {
    id,
    category: null,
    picture: null,
    barcodes: [],
    sellingUnits: [],
    needsPrice: false,
    deleted: false,
    ...itemInput,
  };
}
