import { expect, test } from 'vitest';
import { evaluateCaseSet, readCaseSet } from '../../../test/voiceCases';

const CASE_SET_NAMES = [
  'development',
  'northern-grocery',
  'pharmacy',
  'stationery',
  'hardware',
  'vegetables',
  'cafe',
  'holdout',
];

const resultsBySet = await Promise.all(
  CASE_SET_NAMES.map(async name => ({ name, results: await evaluateCaseSet(readCaseSet(name)) })),
);

test.each(resultsBySet)('at least 90% of the $name transcripts are exactly right', ({ results }) => {
  expect(results.filter(result => result.isExact).length / results.length).toBeGreaterThanOrEqual(0.9);
});

test.each(resultsBySet)('at most 1% of the $name transcripts yield a wrong item', ({ results }) => {
  expect(results.filter(result => result.hasWrongItem).length / results.length).toBeLessThanOrEqual(0.01);
});
