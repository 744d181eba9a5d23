import type { BusinessDate, PrayerId } from '@tiemloc/domain';
import type { OccasionPictureName } from '../../design-system';
import { listHolidays } from './holidayCatalog';
import type { LocalizedText } from './LocalizedText';
import prayersJson from './prayers.json';

export const prayerGroups = ['regular', 'shop', 'yearly'] as const;

export interface Prayer {
  id: PrayerId;
  group: (typeof prayerGroups)[number];
  picture: OccasionPictureName;
  holidayIds: string[];
  title: LocalizedText;
  occasion: LocalizedText;
  offerings: LocalizedText;
  /** In Vietnamese, with a `{{name}}` placeholder for each of the PrayerDetails. */
  paragraphs: string[];
}

export type PrayerDetails = Record<'ownerName' | 'shopName' | 'address' | 'lunarDate', string>;

export const prayers = prayersJson as Prayer[];

export function getPrayer(prayerId: PrayerId): Prayer {
  const prayer = prayers.find(({ id }) => id === prayerId);
  if (!prayer) {
    throw new RangeError(`No bundled prayer has prayerId "${prayerId}"`);
  }
  return prayer;
}

/** Lists the prayers of the date's occasions, yearly ones first. A date without an occasion gets the daily prayer. */
export function listSuggestedPrayers(date: BusinessDate): Prayer[] {
  const occasionPrayers = listHolidays(date).flatMap(({ id }) =>
    prayers.filter(prayer => prayer.holidayIds.includes(id)),
  );
  return occasionPrayers.length > 0 ? occasionPrayers : [getPrayer('than-tai-hang-ngay')];
}

/** Splits a paragraph into its fixed text and the details that replace its placeholders. */
export function fillPrayerParagraph(paragraph: string, details: PrayerDetails): { text: string; isDetail: boolean }[] {
  // split() puts each captured placeholder name at an odd index.
  return paragraph
    .split(/\{\{(\w+)\}\}/)
    .map((part, index) =>
      index % 2 === 1
        ? { text: details[part as keyof PrayerDetails], isDetail: true }
        : { text: part, isDetail: false },
    );
}
