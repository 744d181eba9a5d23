import { createSelector } from '@reduxjs/toolkit';
import type { StockLevel, StockMovement } from '../../api/generated';
import type { OutboxEntry } from '../../sync/OutboxEntry';
import type { RootState } from '../rootReducer';

export interface HistoryMovement extends StockMovement {
  isUnsynced?: boolean;
}

export function createMovementKey({ kind, sourceId }: StockMovement): string {
  return `${kind}/${sourceId}`;
}

export function selectCachedMovements(state: RootState, itemId: string): StockMovement[] | undefined {
  return state.local.stockHistory.histories.find(history => history.itemId === itemId)?.movements;
}

/** The server's copy of the item's stock level, without this device's changes. */
export function selectServerStockLevel(state: RootState, itemId: string): StockLevel | undefined {
  return state.sync.serverRecords.stockLevels?.get(itemId)?.value as StockLevel | undefined;
}

/** Returns the kind and the source id under which the server will store the entry's movement. */
function identifyMovement({ request, patches }: OutboxEntry): Pick<StockMovement, 'kind' | 'sourceId'> {
  switch (request.endpoint) {
    case 'countStock':
      return { kind: 'count', sourceId: request.args.stockCount.id };
    case 'recordPurchase':
      return { kind: 'receipt', sourceId: request.args.purchaseInput.id };
    case 'recordReturn':
      return { kind: 'return', sourceId: request.args.returnInput.id };
    case 'voidPurchase':
    case 'voidSale':
      return { kind: 'void', sourceId: request.args.id };
    default:
      return { kind: 'sale', sourceId: patches[0].id };
  }
}

/** The item's movements that the stock on screen includes and the server's stock level does not, newest first. */
export const selectOutboxMovements = createSelector(
  [
    (state: RootState) => state.sync.outbox,
    (state: RootState, itemId: string) => state.sync.serverRecords.stockLevels?.get(itemId)?.includedSequence ?? 0,
    selectServerStockLevel,
    (_state: RootState, itemId: string) => itemId,
  ],
  (outbox, includedSequence, serverLevel, itemId) => {
    const movements: HistoryMovement[] = [];
    let balanceThousandths = serverLevel?.stockThousandths ?? 0;
    let costVnd = serverLevel?.costVnd ?? null;
    for (const entry of outbox.filter(({ status, sequence }) => status !== 'rejected' && sequence > includedSequence)) {
      const { request, patches, label, status, createdAt } = entry;
      const patch = patches.find(({ collection, id }) => collection === 'stockLevels' && id === itemId);
      if (patch?.collection !== 'stockLevels') {
        continue;
      }
      const stockThousandths = patch.add?.stockThousandths ?? 0;
      const previousCostVnd = costVnd;
      balanceThousandths += stockThousandths;
      costVnd = patch.set?.costVnd === undefined ? costVnd : patch.set.costVnd;
      movements.unshift({
        ...identifyMovement(entry),
        stockThousandths,
        balanceThousandths,
        createdAt,
        receiptNumber: patches[0].collection === 'sales' ? label : null,
        purchase:
          request.endpoint === 'recordPurchase' && costVnd !== null
            ? { ...request.args.purchaseInput, previousCostVnd, costVnd, voided: false }
            : null,
        isUnsynced: status === 'pending',
      });
    }
    return movements;
  },
);

/** Lists each movement once, and gives a purchase's receipt and its void the same, current purchase. */
export function mergeMovements(
  outboxMovements: HistoryMovement[],
  serverMovements: StockMovement[],
): HistoryMovement[] {
  const outboxKeys = new Set(outboxMovements.map(createMovementKey));
  const movements = [...outboxMovements, ...serverMovements.filter(entry => !outboxKeys.has(createMovementKey(entry)))];
  const voidedIds = new Set(movements.filter(({ kind }) => kind === 'void').map(({ sourceId }) => sourceId));
  const purchasesById = new Map(
    movements.flatMap(({ purchase }) =>
      purchase ? [[purchase.id, { ...purchase, voided: purchase.voided || voidedIds.has(purchase.id) }] as const] : [],
    ),
  );
  return movements.map(movement => ({ ...movement, purchase: purchasesById.get(movement.sourceId) ?? null }));
}
