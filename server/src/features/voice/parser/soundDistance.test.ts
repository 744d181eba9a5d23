import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateMinDistance,
  calculateSoundDistance,
  collectSpokenOnsets,
  collectWrittenOnsets,
  prepareSpokenSound,
  prepareWrittenSound,
} from './soundDistance';

const ROUNDING_ERROR = 1e-9;

test('each written onset that nothing spoken resembles adds to the lower bound', () => {
  const spokenOnsets = collectSpokenOnsets(prepareSpokenSound('koka'));

  expect(calculateMinDistance(spokenOnsets, collectWrittenOnsets('milon'))).toBe(2.4);
});

test('the lower bound never exceeds the distance', () => {
  const soundArbitrary = fc.string({
    unit: fc.constantFrom(...'@aeiouaeioubcdfghklmnprstvzж'),
    minLength: 1,
    maxLength: 8,
  });

  fc.assert(
    fc.property(soundArbitrary, soundArbitrary, (spoken, written) => {
      const spokenSound = prepareSpokenSound(spoken);
      const minDistance = calculateMinDistance(collectSpokenOnsets(spokenSound), collectWrittenOnsets(written));
      const distance = calculateSoundDistance(spokenSound, prepareWrittenSound(written), Infinity);
      expect(minDistance).toBeLessThanOrEqual(distance + ROUNDING_ERROR);
    }),
    { seed: 20270110, numRuns: 2000 },
  );
});
