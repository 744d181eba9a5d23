/** ECMA-376 Part 1, 18.8.30: the general, East Asian and Thai built-in formats of dates and times. */
const BUILT_IN_DATE_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

/** "\" escapes the next character, "_" leaves a space of its width, and "*" repeats it. */
const LITERAL_TEXT = /[\\_*].|"[^"]*"/g;
const ELAPSED_TIME = /\[([dhms]{1,2})\]/g;
const SECOND_FRACTION = /(?<=[dhms])[.,]0{1,3}/g;
const COLOR_LOCALE_OR_CONDITION = /\[[^[\]]*\]/g;
const TOKEN = /[a-z0#?%]+/g;
const DATE_TOKEN = /^(?:y|yy|yyyy|e|ee|eeee|m{1,5}|d{1,4}|a{3,5}|hh?|ss?|[ap]m?)$/;

export function isBuiltInDateFormat(formatId: number): boolean {
  return BUILT_IN_DATE_ID_RANGES.some(([firstId, lastId]) => formatId >= firstId && formatId <= lastId);
}

/** True when a section of `formatCode` has only date and time tokens. The price format `#,##0 d` has others. */
export function isDateFormatCode(formatCode: string): boolean {
  return formatCode
    .toLowerCase()
    .replace(LITERAL_TEXT, ' ')
    .replace(ELAPSED_TIME, '$1')
    .replace(SECOND_FRACTION, '')
    .replace(COLOR_LOCALE_OR_CONDITION, '')
    .split(';')
    .some(section => section.match(TOKEN)?.every(token => DATE_TOKEN.test(token)));
}
