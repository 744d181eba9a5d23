import type { Item, SellingUnit } from '../../api/generated';

/** Returns undefined for the base unit, and for a unit that the item does not have. */
export function findSellingUnit(item: Item, unit: string | null): SellingUnit | undefined {
  return unit === item.unit ? undefined : item.sellingUnits.find(sellingUnit => sellingUnit.unit === unit);
}
