import { expect, test } from 'vitest';
import { RowErrorList } from './RowErrorList';
import type { ImportRowError } from './schemas';

const error = { rowNumber: 1, column: null, code: 'invalid_value', message: 'Invalid' };

function collectErrors(errors: ImportRowError[]): ImportRowError[] {
  const list = new RowErrorList();
  errors.forEach(addedError => list.add(addedError));
  return [...list.readBatches()].flat();
}

test('errors are listed by row number', () => {
  const errors = collectErrors([3, 1, 2].map(rowNumber => ({ ...error, rowNumber })));

  expect(errors.map(({ rowNumber }) => rowNumber)).toEqual([1, 2, 3]);
});

test('long texts are shortened', () => {
  const text = 'a'.repeat(1000);

  expect(collectErrors([{ ...error, column: text, message: text, value: text }])).toMatchObject([
    { column: 'a'.repeat(200), message: 'a'.repeat(300), value: 'a'.repeat(200) },
  ]);
});

test('after 60,000 errors, a row lists only its first', () => {
  const laterErrors = ['first', 'second'].map(code => ({ ...error, rowNumber: 2, code }));

  const errors = collectErrors([...Array<ImportRowError>(60_000).fill(error), ...laterErrors]);

  expect(errors.slice(60_000)).toMatchObject([{ rowNumber: 2, code: 'first' }]);
});
