import { emptyTotals, sumTotals, type BusinessDate, type Totals } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import type { Purchase, Shop, StockMovement } from '../../src/shared/api/generated';
import { createRecordKey, type Collection, type RecordOf, type SyncedRecord } from '../../src/shared/sync/records';
import { HttpError } from './types';

export interface Change {
  collection: Collection;
  record: SyncedRecord;
  cursor: number;
}

/** One shop's synced records. Every `put` publishes the record in the change feed. */
export class ShopData {
  readonly id: string;
  /** Ids of the requests that must apply only once. */
  readonly appliedIds = new Set<string>();
  readonly purchases = new Map<string, Purchase>();
  /** Newest first. */
  readonly purchaseMovements: (Omit<StockMovement, 'receiptNumber' | 'purchase'> & { itemId: string })[] = [];
  /** Set by `restoreBackup`. */
  restoreId?: string;
  private changes = new Map<string, Change>();
  private lastCursor = 0;

  constructor(shop: Shop) {
    this.id = shop.id;
    this.put('shops', shop);
  }

  get details(): Shop {
    return this.get('shops', this.id);
  }

  find<Name extends Collection>(collection: Name, id: string): RecordOf<Name> | undefined {
    return this.changes.get(createRecordKey(collection, id))?.record;
  }

  get<Name extends Collection>(collection: Name, id: string): RecordOf<Name> {
    const record = this.find(collection, id);
    if (!record) {
      throw new HttpError(404, 'not_found');
    }
    return record;
  }

  list<Name extends Collection>(collection: Name): RecordOf<Name>[] {
    return this.listChanges()
      .filter(change => change.collection === collection)
      .map(change => change.record as RecordOf<Name>);
  }

  put<Name extends Collection>(collection: Name, record: RecordOf<Name>): RecordOf<Name> {
    const key = createRecordKey(collection, record.id);
    // Deleting first keeps the map in cursor order.
    this.changes.delete(key);
    this.changes.set(key, { collection, record, cursor: ++this.lastCursor });
    return record;
  }

  listChanges(): Change[] {
    return [...this.changes.values()];
  }

  /** Replaces the synced records with `backup`, an earlier result of `listChanges`. */
  restoreBackup(backup: Change[]): void {
    this.changes = new Map(backup.map(change => [createRecordKey(change.collection, change.record.id), change]));
    this.lastCursor = backup.at(-1)?.cursor ?? 0;
    this.restoreId = randomUUID();
  }

  addStock(itemId: string, stockThousandths: number, saleCount = 0): void {
    const level = this.find('stockLevels', itemId) ?? { id: itemId, stockThousandths: 0, saleCount: 0, costVnd: null };
    this.put('stockLevels', {
      ...level,
      stockThousandths: level.stockThousandths + stockThousandths,
      saleCount: level.saleCount + saleCount,
    });
  }

  addTotals(date: BusinessDate, delta: Partial<Totals>): void {
    this.put('dailyTotals', { id: date, ...sumTotals([this.find('dailyTotals', date) ?? emptyTotals, delta]) });
  }
}
