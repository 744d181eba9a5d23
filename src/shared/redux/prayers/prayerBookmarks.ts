import { createSelector } from '@reduxjs/toolkit';
import type { Prayer } from '../../content/prayerCatalog';
import { recordOperation } from '../../sync/recordOperation';
import { createCollectionSelector } from '../../sync/syncSelectors';
import type { AppThunk } from '../AppThunk';

export const selectBookmarkedPrayerIds = createSelector([createCollectionSelector('prayerBookmarks')], bookmarks =>
  bookmarks.filter(bookmark => bookmark.isBookmarked).map(bookmark => bookmark.id),
);

export function savePrayerBookmark({ id, title }: Prayer, isBookmarked: boolean): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      recordOperation({
        request: { endpoint: 'savePrayerBookmark', args: { id, prayerBookmarkInput: { isBookmarked } } },
        patches: [{ collection: 'prayerBookmarks', id, initial: { id, isBookmarked }, set: { isBookmarked } }],
        label: title[getState().settings.language],
      }),
    );
}
