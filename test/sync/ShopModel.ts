// The expected state, calculated from the owner's actions alone. It shares no calculation with the product.

export interface ModelLine {
  itemId: string;
  qty: number;
  unitPriceVnd: number;
}

interface Transaction {
  date: string;
  lines: ModelLine[];
  customerId: string | null;
  creditVnd: number;
}

export type ShopEvent =
  | ({ kind: 'sale'; id: string } & Transaction)
  | ({ kind: 'return'; saleId: string; restocks: boolean } & Transaction)
  | { kind: 'void'; saleId: string }
  | { kind: 'stockCount'; itemId: string; differenceQty: number }
  | { kind: 'repayment'; customerId: string; amountVnd: number };

/** The amounts omit keys whose value is 0. */
export interface ShopFigures {
  /** Sorted. Each entry is a sale's id and status. */
  sales: string[];
  stockByItemId: Record<string, number>;
  debtVndByCustomerId: Record<string, number>;
  revenueVndByDate: Record<string, number>;
}

export function sumByKey(pairs: readonly (readonly [key: string, amount: number])[]): Record<string, number> {
  const sums: Record<string, number> = {};
  for (const [key, amount] of pairs) {
    sums[key] = (sums[key] ?? 0) + amount;
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}

export function calculateTotalVnd(lines: readonly Omit<ModelLine, 'itemId'>[]): number {
  return lines.reduce((totalVnd, line) => totalVnd + line.qty * line.unitPriceVnd, 0);
}

function filterEvents<Kind extends ShopEvent['kind']>(
  events: readonly ShopEvent[],
  kind: Kind,
): Extract<ShopEvent, { kind: Kind }>[] {
  return events.filter((event): event is Extract<ShopEvent, { kind: Kind }> => event.kind === kind);
}

export function calculateFigures(events: readonly ShopEvent[]): ShopFigures {
  const voidedIds = new Set(filterEvents(events, 'void').map(event => event.saleId));
  const sales = filterEvents(events, 'sale');
  const transactions = [
    ...sales.filter(sale => !voidedIds.has(sale.id)).map(sale => ({ ...sale, sign: 1, movesStock: true })),
    ...filterEvents(events, 'return').map(event => ({ ...event, sign: -1, movesStock: event.restocks })),
  ];
  return {
    sales: sales.map(({ id }) => `${id} ${voidedIds.has(id) ? 'voided' : 'completed'}`).sort(),
    stockByItemId: sumByKey([
      ...filterEvents(events, 'stockCount').map(count => [count.itemId, count.differenceQty] as const),
      ...transactions
        .filter(transaction => transaction.movesStock)
        .flatMap(({ lines, sign }) => lines.map(line => [line.itemId, -sign * line.qty] as const)),
    ]),
    debtVndByCustomerId: sumByKey([
      ...transactions.map(({ customerId, creditVnd, sign }) => [customerId ?? '', sign * creditVnd] as const),
      ...filterEvents(events, 'repayment').map(repayment => [repayment.customerId, -repayment.amountVnd] as const),
    ]),
    revenueVndByDate: sumByKey(transactions.map(({ date, lines, sign }) => [date, sign * calculateTotalVnd(lines)])),
  };
}

/** Whether the server must reject `event`, given the other events that it accepted. Only two phones can conflict. */
export function hasConflict(event: ShopEvent, otherEvents: readonly ShopEvent[]): boolean {
  if (event.kind !== 'void' && event.kind !== 'return') {
    return false;
  }
  const returns = filterEvents(otherEvents, 'return').filter(({ saleId }) => saleId === event.saleId);
  if (event.kind === 'void') {
    return returns.length > 0;
  }
  const soldLines = filterEvents(otherEvents, 'sale').find(({ id }) => id === event.saleId)?.lines ?? [];
  const unreturnedQuantities = sumByKey([
    ...soldLines.map(line => [line.itemId, line.qty] as const),
    ...[event, ...returns].flatMap(({ lines }) => lines.map(line => [line.itemId, -line.qty] as const)),
  ]);
  return (
    filterEvents(otherEvents, 'void').some(({ saleId }) => saleId === event.saleId) ||
    Object.values(unreturnedQuantities).some(qty => qty < 0)
  );
}
