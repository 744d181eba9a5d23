import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { Item } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { createGridItemsSelector } from '../../../shared/redux/items/createGridItemsSelector';
import type { RootState } from '../../../shared/redux/rootReducer';

export function useGridItems(): Item[] {
  const store = useStore<RootState>();
  const selectGridItems = useMemo(() => createGridItemsSelector(() => store.getState()), [store]);
  return useAppSelector(selectGridItems);
}
