import { z } from '@hono/zod-openapi';
import { prayerIds } from '@tiemloc/domain';

export const prayerParamsSchema = z.object({ id: z.enum(prayerIds) });

export const prayerBookmarkInputSchema = z.object({ isBookmarked: z.boolean() }).openapi('PrayerBookmarkInput');

export const prayerBookmarkSchema = z.object({ id: z.string(), isBookmarked: z.boolean() }).openapi('PrayerBookmark');

export type PrayerBookmark = z.infer<typeof prayerBookmarkSchema>;
