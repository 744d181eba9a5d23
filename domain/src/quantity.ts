export function convertToThousandths(qty: number): number {
  return Math.round(qty * 1000);
}

export function convertFromThousandths(thousandths: number): number {
  return thousandths / 1000;
}

export function hasAtMostThreeDecimals(qty: number): boolean {
  return convertFromThousandths(convertToThousandths(qty)) === qty;
}

/** Adds without binary floating-point drift: 0.1 + 0.2 is 0.3. */
export function addQuantities(first: number, second: number): number {
  return convertFromThousandths(convertToThousandths(first) + convertToThousandths(second));
}
