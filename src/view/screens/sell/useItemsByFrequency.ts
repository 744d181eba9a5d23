import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { Item } from '../../../shared/api/generated';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { sortItemsByFrequency } from '../../../shared/redux/items/itemSearch';
import { selectItems } from '../../../shared/redux/items/itemSelectors';
import type { RootState } from '../../../shared/redux/rootReducer';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';

/** The order is recomputed each day and when items change, never after a sale: tiles stay where the owner expects them. */
export function useItemsByFrequency(): Item[] {
  const store = useStore<RootState>();
  const selectSortedItems = useMemo(
    () =>
      createSelector([selectItems, selectToday, selectHasCompletedFirstSync], items =>
        sortItemsByFrequency(store.getState(), items),
      ),
    [store],
  );
  return useAppSelector(selectSortedItems);
}
