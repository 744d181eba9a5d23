// On Android, Hermes calls into Java for each comparison of `localeCompare` and `Intl.Collator`.

/** Orders by code unit, which is chronological for ISO dates and instants. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

const TONE_MARKS = /[\u0300\u0301\u0303\u0309\u0323]/g;
const BREVE = /\u0306/g;

/** "~" is above every letter and below the circumflex and the horn, which gives a < ă < â, d < đ and o < ô < ơ. */
export function createNameSortKey(name: string): string {
  return name.toLowerCase().normalize('NFD').replace(TONE_MARKS, '').replace(BREVE, '~').replace(/đ/g, 'd~');
}

/** Returns a copy in the order of the Vietnamese alphabet, ignoring case and tones. */
export function sortByName<Value extends { name: string }>(values: readonly Value[]): Value[] {
  return values
    .map(value => ({ value, key: createNameSortKey(value.name) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ value }) => value);
}
