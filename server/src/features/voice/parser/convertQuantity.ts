import type { Variant } from './catalog';
import type { NameMatch } from './NameMatcher';
import type { Quantity } from './quantities';
import { areInterchangeable } from './units';

export interface Conversion {
  /** In the variant's unit. */
  qty: number;
  /** How far the spoken unit is from the variant's. */
  cost: number;
}

const costs = { exact: 0, unspoken: 0.1, interchangeable: 0.3, unspokenBulk: 0.4, converted: 0.9 };
const PIECES_PER_GROUP = new Map([
  ['chục', 10],
  ['tá', 12],
]);

/** "hai ký đường" is two bags of "Đường 1kg". */
function convertToPackages(amount: number, unitId: string, { name }: NameMatch): Conversion | undefined {
  const packageSize = name.terms.find(term => term.size?.unit?.id === unitId)?.size?.amount ?? NaN;
  const qty = Number((amount / packageSize).toFixed(6));
  return Number.isInteger(qty) && qty > 0 ? { qty, cost: costs.converted } : undefined;
}

/** Returns undefined when the spoken unit rules the variant out: a thùng is never a lon. */
export function convertQuantity(
  quantity: Quantity | undefined,
  variant: Variant,
  match: NameMatch,
): Conversion | undefined {
  const amount = quantity?.amount ?? 1;
  const unit = quantity?.unit ?? match.modifiers.unit;
  const isBaseUnit = variant === match.name.variants[0];
  const groupSize = PIECES_PER_GROUP.get(variant.unit.id);
  if (unit?.id === variant.unit.id) {
    return { qty: amount / variant.unit.scale, cost: costs.exact };
  }
  if (groupSize && quantity?.amount !== undefined && (!unit || unit.kind === 'piece')) {
    return { qty: amount / groupSize, cost: costs.unspokenBulk };
  }
  if (!unit) {
    return { qty: amount, cost: isBaseUnit && variant.unit.kind !== 'bulk' ? costs.unspoken : costs.unspokenBulk };
  }
  if (!isBaseUnit) {
    return undefined;
  }
  if (unit.kind === 'measure') {
    return variant.unit.kind === 'bulk' ? undefined : convertToPackages(amount, unit.id, match);
  }
  if (unit.id === 'đôi' && variant.unit.kind === 'piece') {
    return { qty: amount * 2, cost: costs.interchangeable };
  }
  const isLearned = match.name.isAlias && unit.kind !== 'bulk' && variant.unit.kind !== 'measure';
  return isLearned || areInterchangeable(unit, variant.unit) ? { qty: amount, cost: costs.interchangeable } : undefined;
}
