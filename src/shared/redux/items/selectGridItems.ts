import { lruMemoize } from '@reduxjs/toolkit';
import { compareStrings } from '@tiemloc/domain';
import type { Item } from '../../api/generated';
import type { SearchIndex } from '../../search/createSearchIndex';
import { createSteppedSelector, type SteppedSelector } from '../../steps/SteppedSelector';
import { selectHasCompletedFirstSync, selectRecord } from '../../sync/syncSelectors';
import { selectToday } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { selectAccount } from '../session/sessionSlice';
import { createSortedItemsSelector } from './createSortedItemsSelector';

interface Rank {
  saleCount: number;
  name: string;
  arrivalIndex: number;
}

/** Below every ranked item, and equal among the added ones, which therefore keep their order of arrival. */
const addedItemRank = { saleCount: -Infinity, name: '' };

function compareRanks(first: Rank, second: Rank): number {
  if (first.saleCount !== second.saleCount) {
    return second.saleCount - first.saleCount;
  }
  return compareStrings(first.name, second.name) || first.arrivalIndex - second.arrivalIndex;
}

/** Orders the items by their sale counts and names in `rankingState`. */
function createRankedItemsSelector(rankingState: RootState): SteppedSelector<SearchIndex<Item>> {
  const ranksById = new Map<string, Rank>();

  function createRank(id: string): Rank {
    const name = selectRecord(rankingState, 'items', id)?.name;
    const saleCount = selectRecord(rankingState, 'stockLevels', id)?.saleCount ?? 0;
    const arrivalIndex = ranksById.size;
    const rank = name === undefined ? { ...addedItemRank, arrivalIndex } : { saleCount, name, arrivalIndex };
    ranksById.set(id, rank);
    return rank;
  }

  return createSortedItemsSelector({
    getKey: ({ id }) => ranksById.get(id) ?? createRank(id),
    compareKeys: compareRanks,
  });
}

const rankingInputs = [selectAccount, selectToday, selectHasCompletedFirstSync];

const getRankedItemsSelector = lruMemoize(createRankedItemsSelector, (first: RootState, second: RootState) =>
  rankingInputs.every(selectInput => selectInput(first) === selectInput(second)),
);

/**
 * The items in the order of the Sell grid, most often sold first. They are ranked when the shop opens, once a day and
 * after the first sync, so that neither a sale nor an edit moves a tile. Items added since then come last.
 */
export const selectGridItems = createSteppedSelector([state => getRankedItemsSelector(state).advance(state)], state =>
  getRankedItemsSelector(state)(state),
);
