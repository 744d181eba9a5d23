import { SYNODIC_MONTH_DAYS } from './astronomy';
import { addDays, countDaysBetween, getBusinessDate, type BusinessDate } from './businessDate';
import { convertSolarToLunar, formatLunarKey } from './lunarCalendar';

export const FORTUNE_SLIP_COUNT = 48;

/** Coprime with FORTUNE_SLIP_COUNT, so a shop receives every slip before one repeats. */
const SLIP_STRIDE = 19;
const FIRST_FORTUNE_DATE = '1968-01-29';

export interface FortuneDraw {
  /** Equals `lunarKey`, which makes a draw unique within its shop. */
  id: string;
  lunarKey: string;
  slipId: number;
  drawnAt: string;
}

export function isFortuneDate(date: BusinessDate): boolean {
  const { day } = convertSolarToLunar(date);
  return day === 1 || day === 15;
}

/** Returns the first lunar day 1 or 15 after `date`. */
export function findNextFortuneDate(date: BusinessDate): BusinessDate {
  const nextDate = addDays(date, 1);
  return isFortuneDate(nextDate) ? nextDate : findNextFortuneDate(nextDate);
}

function deriveSlipId(shopId: string, date: BusinessDate): number {
  const shopHash = [...shopId].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003, 0);
  const drawIndex = Math.abs(Math.round(countDaysBetween(FIRST_FORTUNE_DATE, date) / (SYNODIC_MONTH_DAYS / 2)));
  return ((shopHash + drawIndex * SLIP_STRIDE) % FORTUNE_SLIP_COUNT) + 1;
}

/** Returns null unless `drawnAt` is on lunar day 1 or 15. Every device of a shop derives the same slip for a day. */
export function createFortuneDraw(shopId: string, drawnAt: string): FortuneDraw | null {
  const date = getBusinessDate(drawnAt);
  if (!isFortuneDate(date)) {
    return null;
  }
  const lunarKey = formatLunarKey(convertSolarToLunar(date));
  return { id: lunarKey, lunarKey, slipId: deriveSlipId(shopId, date), drawnAt };
}
