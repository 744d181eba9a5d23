import { z } from '@hono/zod-openapi';
import { hasAtMostThreeDecimals, limits } from '@tiemloc/domain';

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Users' text: trimmed, NFC-normalized and not empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .normalize('NFC')
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'Must not contain NUL or an unpaired surrogate');
}

/** Converts a value to its canonical form with a function that returns null for invalid input. */
export function createNormalizedSchema(normalize: (text: string) => string | null, message: string): z.ZodString {
  return z
    .string()
    .max(40)
    .refine(text => normalize(text) !== null, message)
    .overwrite(text => normalize(text) ?? text);
}

/** JavaScript and PostgreSQL agree on four-digit years, and UTC+7 keeps these within four digits. */
function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1001' && isoText < '9998';
}

const YEAR_RANGE_MESSAGE = 'The year must be from 1001 through 9997';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
/** Converted to UTC, because PostgreSQL accepts fewer offsets than ISO 8601 does. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .overwrite(text => new Date(text).toISOString());
export const priceSchema = z.int().min(0).max(limits.priceVnd);
export const amountSchema = z.int().min(0).max(limits.totalVnd);
export const decimalSchema = z.number().refine(hasAtMostThreeDecimals, 'Must have at most 3 decimals');

/** Checks the length before the elements. z.array().max() alone would first validate every element of an oversized array. */
export function createListSchema<Element extends z.ZodType>(
  elementSchema: Element,
  maxLength: number,
): z.ZodType<z.output<Element>[]> {
  return z.preprocess(
    value => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value),
    z.array(elementSchema).max(maxLength),
  );
}
