/** Both values are positive integers in the product's base unit. */
export interface OrderQuantityRules {
  packSize: number;
  minQty: number;
}

export type OrderQuantityError = 'not_pack_multiple' | 'below_minimum';

/** Returns null for a valid quantity. A quantity that breaks both rules reports the pack size. */
export function findOrderQuantityError(qty: number, rules: OrderQuantityRules): OrderQuantityError | null {
  if (qty % rules.packSize !== 0) {
    return 'not_pack_multiple';
  }
  return qty < rules.minQty ? 'below_minimum' : null;
}

/** Returns the nearest valid quantity that is not below `qty`, so that the owner never receives less than she needs. */
export function roundUpOrderQuantity(qty: number, { packSize, minQty }: OrderQuantityRules): number {
  return Math.ceil(Math.max(qty, minQty) / packSize) * packSize;
}

/** Returns the next valid quantity above `qty`. From 0, that is the smallest valid order. */
export function incrementOrderQuantity(qty: number, rules: OrderQuantityRules): number {
  return roundUpOrderQuantity(Math.floor(qty) + 1, rules);
}

/** Returns the next valid quantity below `qty`, or 0 when there is none. */
export function decrementOrderQuantity(qty: number, { packSize, minQty }: OrderQuantityRules): number {
  const lowerQty = (Math.ceil(qty / packSize) - 1) * packSize;
  return lowerQty < minQty ? 0 : lowerQty;
}
