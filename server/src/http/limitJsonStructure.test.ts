import { expect, test } from 'vitest';
import { exceedsStructureLimits } from './limitJsonStructure';

const createNestedArrays = (depth: number): string => '['.repeat(depth) + ']'.repeat(depth);

test.each([
  ['32 levels', createNestedArrays(32), false],
  ['33 levels', createNestedArrays(33), true],
  ['100,000 containers', JSON.stringify(Array(99_999).fill({})), false],
  ['100,001 containers', JSON.stringify(Array(100_000).fill({})), true],
  ['brackets in a string, after an escaped quote', JSON.stringify({ name: `"${'['.repeat(40)}` }), false],
  ['nesting after a string that ends in a backslash', `["\\\\",${createNestedArrays(40)}]`, true],
])('%s', (_description, json, expectedResult) => {
  expect(exceedsStructureLimits(json)).toBe(expectedResult);
});
