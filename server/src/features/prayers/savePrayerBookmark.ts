import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import type { PrayerBookmark } from './schemas';
import { prayerBookmarks } from './tables';

export function savePrayerBookmark(
  { database }: Dependencies,
  shopId: string,
  bookmark: PrayerBookmark,
): Promise<PrayerBookmark> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction
      .insert(prayerBookmarks)
      .values({ ...bookmark, shopId })
      .onConflictDoUpdate({
        target: [prayerBookmarks.shopId, prayerBookmarks.id],
        set: { isBookmarked: bookmark.isBookmarked },
      });
    markChanged('prayerBookmarks', [bookmark.id]);
    return bookmark;
  });
}
