import type { ChangedRecords } from '../../../src/shared/api/generated';
import type { Collection, SyncedRecord } from '../../../src/shared/sync/records';
import type { Handlers } from '../types';

const PAGE_SIZE = 500;

export const changeHandlers = {
  getChanges({ cursor = 0, saleCursor = 0 }, { shop }) {
    const changes = shop.listChanges();
    const recordChanges = changes
      .filter(change => change.collection !== 'sales' && change.cursor > cursor)
      .slice(0, PAGE_SIZE);
    const saleChanges = changes
      .filter(change => change.collection === 'sales' && change.cursor > saleCursor)
      .slice(0, PAGE_SIZE - recordChanges.length);
    const records: Partial<Record<Collection, SyncedRecord[]>> = {};
    for (const { collection, record } of [...recordChanges, ...saleChanges]) {
      (records[collection] ??= []).push(record);
    }
    return {
      records: records as ChangedRecords,
      cursor: recordChanges.at(-1)?.cursor ?? cursor,
      saleCursor: saleChanges.at(-1)?.cursor ?? saleCursor,
      hasMore: recordChanges.length + saleChanges.length === PAGE_SIZE,
      restoreId: shop.restoreId,
    };
  },
} satisfies Handlers;
