import { useEffect } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../shared/redux/rootReducer';
import { startIndexing } from '../shared/redux/startIndexing';

export function useIndexing(): void {
  const store = useStore<RootState>();
  useEffect(() => startIndexing(store), [store]);
}
