import { getWeekdayIndex, type BusinessDate } from '@tiemloc/domain';
import type { TFunction } from 'i18next';

export const weekdays = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

function getWeekday(date: BusinessDate): (typeof weekdays)[number] {
  return weekdays[getWeekdayIndex(date)] ?? 'monday';
}

export function formatWeekday(t: TFunction, date: BusinessDate): string {
  return t(`common.weekdays.${getWeekday(date)}`);
}

export function formatShortWeekday(t: TFunction, date: BusinessDate): string {
  return t(`common.shortWeekdays.${getWeekday(date)}`);
}
