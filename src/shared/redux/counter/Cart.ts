import type { Item, Sale, SaleLine } from '../../api/generated';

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

/** Takes a snapshot of the item, so a later edit of the item does not change the line. */
export function createItemLine(item: Item, qty = 1): CartLine {
  const { id, name, unit, sellPriceVnd, vatRate } = item;
  return { key: id, itemId: id, name, unit, factor: 1, qty, unitPriceVnd: sellPriceVnd, vatRate, discountVnd: 0 };
}

export function createFreeTextLine(fields: Pick<CartLine, 'key' | 'name' | 'qty' | 'unitPriceVnd'>): CartLine {
  return { itemId: null, unit: null, factor: 1, vatRate: 0, discountVnd: 0, ...fields };
}
