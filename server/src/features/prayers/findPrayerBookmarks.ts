import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { PrayerBookmark } from './schemas';
import { prayerBookmarks } from './tables';

export function findPrayerBookmarks(database: Queryable, shopId: string, ids: string[]): Promise<PrayerBookmark[]> {
  return database
    .select({ id: prayerBookmarks.id, isBookmarked: prayerBookmarks.isBookmarked })
    .from(prayerBookmarks)
    .where(and(eq(prayerBookmarks.shopId, shopId), inArray(prayerBookmarks.id, ids)));
}
