import { createSelector } from '@reduxjs/toolkit';
import { omitDeletedItems } from '../src/shared/redux/items/itemSelectors';
import { createCollectionSelector } from '../src/shared/sync/syncSelectors';

/** The items that are not deleted, read without an index. */
export const selectItems = createSelector([createCollectionSelector('items')], omitDeletedItems);
