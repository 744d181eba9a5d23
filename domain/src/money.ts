/** Returns value × numerator ÷ denominator, rounded half up. Operands are non-negative integers. */
export function scaleRoundHalfUp(value: number, numerator: number, denominator: number): number {
  // Below this bound a floating-point division is exact after flooring, and it is several times faster than BigInt.
  if (value * numerator < 2 ** 50) {
    return Math.floor((2 * value * numerator + denominator) / (2 * denominator));
  }
  const product = BigInt(value) * BigInt(numerator);
  return Number((2n * product + BigInt(denominator)) / (2n * BigInt(denominator)));
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Splits amountVnd in proportion to weights. The shares sum to amountVnd; a tie goes to the lower index. */
export function allocateByLargestRemainder(amountVnd: number, weights: readonly number[]): number[] {
  const totalWeight = BigInt(calculateSum(weights));
  if (amountVnd === 0 || totalWeight === 0n) {
    return weights.map(() => 0);
  }
  const shares = weights.map((weight, index) => {
    const product = BigInt(amountVnd) * BigInt(weight);
    return { index, floorVnd: Number(product / totalWeight), remainder: Number(product % totalWeight) };
  });
  const unallocatedVnd = amountVnd - calculateSum(shares.map(share => share.floorVnd));
  const roundedUpShares = new Set(
    [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index).slice(0, unallocatedVnd),
  );
  return shares.map(share => share.floorVnd + (roundedUpShares.has(share) ? 1 : 0));
}
