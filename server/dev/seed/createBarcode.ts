import { calculateSum } from '@tiemloc/domain';
import { SeededRandom } from './seededRandom';

const VIETNAM_GS1_PREFIX = '893';

/** Returns a made-up EAN-13 with a valid check digit, the same for the same `seed`. */
export function createBarcode(seed: string): string {
  const digits = VIETNAM_GS1_PREFIX + new SeededRandom(seed).getInteger(100_000_000, 999_999_999);
  const weightedSum = calculateSum([...digits].map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3)));
  return digits + ((10 - (weightedSum % 10)) % 10);
}
