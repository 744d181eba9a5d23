import { convertFromThousandths, convertToThousandths, limits } from '@tiemloc/domain';
import { v4 as createUuid } from 'uuid';
import type { Item, ItemInput } from '../../api/generated';
import { RuleError } from '../../RuleError';
import { recordOperation } from '../../sync/recordOperation';
import type { AppThunk } from '../AppThunk';
import { createItemRecord } from './createItemRecord';
import { createStockPatch } from './createStockPatch';
import { findSellingUnit } from './findSellingUnit';
import { selectStockThousandths } from './itemSelectors';

/** Creates or edits an item. It never changes stock. */
export function saveItem(id: string, itemInput: ItemInput): AppThunk<Promise<void>> {
  return recordOperation(
    {
      request: { endpoint: 'saveItem', args: { id, itemInput } },
      patches: [
        { collection: 'items', id, initial: createItemRecord(id, itemInput), set: { ...itemInput, needsPrice: false } },
      ],
      label: itemInput.name,
    },
    { replacesRejected: true },
  );
}

export function deleteItem({ id, name }: Item): AppThunk<Promise<void>> {
  return recordOperation({
    request: { endpoint: 'deleteItem', args: { id } },
    patches: [{ collection: 'items', id, set: { deleted: true } }],
    label: name,
  });
}

/** Records the difference from the stock that this device shows, so that sales from other devices still apply. */
export function countStock({ id, name }: Pick<Item, 'id' | 'name'>, countedQty: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies }) => {
    const stockThousandths = convertToThousandths(countedQty) - selectStockThousandths(getState(), id);
    if (stockThousandths === 0) {
      return;
    }
    const stockCount = {
      id: createUuid(),
      differenceQty: convertFromThousandths(stockThousandths),
      createdAt: dependencies.clock.now().toISOString(),
    };
    await dispatch(
      recordOperation({
        request: { endpoint: 'countStock', args: { id, stockCount } },
        patches: [createStockPatch(id, { stockThousandths })],
        label: name,
      }),
    );
  };
}

/** Gives `barcode` to the item's base unit, or to the selling unit named `unit`. */
export function addBarcode(item: Item, unit: string, barcode: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const { id, needsPrice, deleted, ...itemInput } = item;
    const target = findSellingUnit(item, unit) ?? item;
    // Saving an item marks it as priced.
    if (needsPrice) {
      throw new RuleError('item_needs_price', `item ${id} has needsPrice set`);
    }
    if (target.barcodes.length >= limits.barcodesPerUnit) {
      throw new RuleError('barcode_limit_reached', `unit ${unit} of item ${id} has ${target.barcodes.length} barcodes`);
    }
    const barcodes = [...target.barcodes, barcode];
    const sellingUnits = item.sellingUnits.map(other => (other === target ? { ...other, barcodes } : other));
    await dispatch(saveItem(id, target === item ? { ...itemInput, barcodes } : { ...itemInput, sellingUnits }));
  };
}
