import fc from 'fast-check';
import { sortInSteps } from './sortInSteps';

interface Row {
  index: number;
  key: number;
}

/** Returns the sorted rows, and the number of comparisons in each step. */
function sortRows(rows: Row[]): { sortedRows: Row[]; comparisonCounts: number[] } {
  let comparisonCount = 0;
  const steps = sortInSteps(rows, {
    getKey: row => row.key,
    compareKeys: (first, second) => {
      comparisonCount++;
      return first - second;
    },
  });
  const comparisonCounts: number[] = [];
  for (;;) {
    const step = steps.next();
    comparisonCounts.push(comparisonCount);
    comparisonCount = 0;
    if (step.done) {
      return { sortedRows: step.value, comparisonCounts };
    }
  }
}

function createRows(rowCount: number, keyCount: number): Row[] {
  return Array.from({ length: rowCount }, (_, index) => ({ index, key: (index * 7919) % keyCount }));
}

test('gives the order of a stable sort', () => {
  fc.assert(
    fc.property(fc.nat(6000), fc.integer({ min: 1, max: 5000 }), (rowCount, keyCount) => {
      const rows = createRows(rowCount, keyCount);

      expect(sortRows(rows).sortedRows).toEqual([...rows].sort((a, b) => a.key - b.key));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('no step of a sort of 20,000 values makes more than 4,096 comparisons', () => {
  const { comparisonCounts } = sortRows(createRows(20_000, 20_000));

  expect(Math.max(...comparisonCounts)).toBeLessThanOrEqual(4096);
});
