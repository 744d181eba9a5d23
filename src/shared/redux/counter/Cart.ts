import { calculateLineAmount, calculateSaleTotals } from '@tiemloc/domain';
import type { Item, Sale, SaleLine, SellingUnit } from '../../api/generated';

export interface CartLine extends Omit<SaleLine, 'costVnd'> {
  /** Unique within the cart. Adding a line with a known key increases that line's quantity. */
  key: string;
}

export interface Cart {
  /** The id of the sale that this cart becomes. It is fixed when the cart starts, so a repeated payment is one sale. */
  saleId: string;
  lines: CartLine[];
  discountVnd: number;
  source: Sale['source'];
  /** Set once a transfer code has shown this number, so that no other sale takes it. */
  reservedReceiptNumber?: string;
  /** Set when the cart corrects a rejected sale, which keeps its number and date. */
  correctedSale?: Pick<Sale, 'receiptNumber' | 'createdAt'>;
}

export interface SavedCart {
  cart: Cart;
  savedAt: string;
}

/** All saved carts share one storage key, so their number is bounded. */
export const MAX_SAVED_CART_COUNT = 20;

/** Each unit of an item has its own line. */
export function createLineKey(item: Item, sellingUnit?: SellingUnit): string {
  return sellingUnit ? `${item.id}/${sellingUnit.unit}` : item.id;
}

/** Takes a snapshot of the item, so a later edit of the item does not change the line. */
export function createItemLine(item: Item, qty = 1, sellingUnit?: SellingUnit): CartLine {
  const { unit, sellPriceVnd } = sellingUnit ?? item;
  return {
    key: createLineKey(item, sellingUnit),
    itemId: item.id,
    name: item.name,
    unit,
    factor: sellingUnit?.factor ?? 1,
    qty,
    unitPriceVnd: sellPriceVnd,
    vatRate: item.vatRate,
    discountVnd: 0,
  };
}

export function createFreeTextLine(fields: Pick<CartLine, 'key' | 'name' | 'qty' | 'unitPriceVnd'>): CartLine {
  return { itemId: null, unit: null, factor: 1, vatRate: 0, discountVnd: 0, ...fields };
}

/** Lowers each discount to the amount that it applies to, which an edit may have reduced. */
export function capDiscounts(cart: Cart): Cart {
  const lines = cart.lines.map(line => ({
    ...line,
    discountVnd: Math.min(line.discountVnd, calculateLineAmount(line)),
  }));
  return { ...cart, lines, discountVnd: Math.min(cart.discountVnd, calculateSaleTotals(cart).subtotalVnd) };
}
