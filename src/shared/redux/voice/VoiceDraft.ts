import { v4 as createUuid } from 'uuid';
import type { Item, VoiceLine, VoiceSuggestion } from '../../api/generated';
import { createFreeTextLine, createItemLine, type CartLine } from '../counter/Cart';
import { findSellingUnit } from '../items/findSellingUnit';

export interface DraftLine extends CartLine {
  /** Unique within the draft. Two lines of one item share their `key`. */
  id: string;
  spokenName: string;
  suggestions: VoiceSuggestion[];
  /** Blocks confirmation until the owner picks an item or enters a price. */
  needsPrice: boolean;
  /** True when the owner picked the item, which teaches the parser an alias. */
  isCorrected: boolean;
}

export interface VoiceDraft {
  transcript: string;
  /** Null until the server has parsed the transcript. */
  lines: DraftLine[] | null;
  isEdited: boolean;
}

/** `unit` is the item's base unit or one of its selling units. */
function createItemFields(item: Item, unit: string | null, qty: number): CartLine & Pick<DraftLine, 'needsPrice'> {
  return { ...createItemLine(item, qty, findSellingUnit(item, unit)), needsPrice: item.needsPrice };
}

export function createDraftLine(
  { name, unit, qty, unitPriceVnd, spokenName, suggestions }: VoiceLine,
  item: Item | undefined,
): DraftLine {
  const id = createUuid();
  const fields = item
    ? createItemFields(item, unit, qty)
    : { ...createFreeTextLine({ key: id, name, qty, unitPriceVnd }), needsPrice: unitPriceVnd === 0 };
  return { ...fields, id, spokenName, suggestions, isCorrected: false };
}

export function needsReview(line: DraftLine): boolean {
  return line.itemId === null || line.needsPrice;
}

/** The changes that make `line` this item in this unit. */
export function createItemChanges(
  line: DraftLine,
  item: Item,
  unit: string,
): Pick<DraftLine, 'id'> & Partial<DraftLine> {
  return {
    ...createItemFields(item, unit, line.qty),
    id: line.id,
    isCorrected: line.isCorrected || item.id !== line.itemId,
  };
}
