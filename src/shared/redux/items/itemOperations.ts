import { convertFromThousandths, convertToThousandths } from '@tiemloc/domain';
import { v4 as createUuid } from 'uuid';
import type { Item, ItemInput } from '../../api/generated';
import { recordOperation } from '../../sync/recordOperation';
import type { AppThunk } from '../AppThunk';
import { createItemRecord } from './createItemRecord';
import { createStockPatch } from './createStockPatch';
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
