import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { catalogs } from './catalogs';
import { createI18n } from './createI18n';
import { findFeatureKey } from './findFeatureKey';
import { translateApiError } from './translateError';

function listKeys(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value as object, `${prefix}${key}.`),
  );
}

/** The codes of every `new ApiError(status, code, ...)` that an owner's request can reach. */
function listServerErrorCodes(): string[] {
  const directory = join(__dirname, '../../../server/src');
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
    path => /(?<!\.test)\.ts$/.test(path) && !/operations|^cli/i.test(path),
  );
  return paths.flatMap(path =>
    [...readFileSync(join(directory, path), 'utf8').matchAll(/new ApiError\(\s*[\w.]+,\s*'(\w+)'/g)].map(
      match => match[1] ?? '',
    ),
  );
}

test('both languages have the same keys, apart from English singular forms', () => {
  expect(
    listKeys(catalogs.en)
      .filter(key => !key.endsWith('_one'))
      .sort(),
  ).toEqual(listKeys(catalogs.vi).sort());
});

test('every server error code has a translation', () => {
  const codes = listServerErrorCodes();

  expect(codes).toContain('code_invalid');
  expect(codes.filter(code => !findFeatureKey('errors', code))).toEqual([]);
});

test.each([
  ['vi', '1 đơn'],
  ['en', '1 sale'],
] as const)('%s renders a count of 1 without Intl.PluralRules', (language, expectedText) => {
  expect(createI18n(language).t('sales.count', { count: 1 })).toBe(expectedText);
});

test("an unknown error code shows the server's message", () => {
  expect(translateApiError(createI18n('vi'), { code: 'added_later', message: 'qty is 0' })).toBe('qty is 0');
});
