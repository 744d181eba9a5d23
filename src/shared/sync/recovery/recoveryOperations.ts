import type { Shop } from '../../api/generated';
import type { Operation, OutboxEntry, OutboxRequest } from '../OutboxEntry';
import type { Collection, RecordPatch, ServerRecord, SyncedRecord } from '../records';
import { recoveryRules, type RecoveryRule } from './recoveryRules';

/** `recoveryRules` pairs each collection with its record type, but TypeScript cannot carry that through the lookup. */
const rulesByCollection = recoveryRules as Partial<Record<Collection, RecoveryRule<SyncedRecord>>>;

/** Only the record itself is patched. Stock and revenue follow with the next pull. */
function createOperations({ collection, value }: ServerRecord, request: OutboxRequest | null | undefined): Operation[] {
  const rule = rulesByCollection[collection];
  const patch = { collection, id: value.id, initial: value, set: value } as RecordPatch;
  return rule && request ? [{ request, patches: [patch], label: rule.getLabel(value) }] : [];
}

function createRemovalOperations(record: ServerRecord): Operation[] {
  return createOperations(record, rulesByCollection[record.collection]?.createRemovalRequest?.(record.value));
}

function compareCreationTimes({ value: first }: ServerRecord, { value: second }: ServerRecord): number {
  return 'createdAt' in first && 'createdAt' in second ? Date.parse(first.createdAt) - Date.parse(second.createdAt) : 0;
}

/** Returns the void or deletion that the device's copy has and the restored server's copy lacks. */
export function listLostRemovalOperations(deviceCopy: ServerRecord, serverCopy: ServerRecord): Operation[] {
  return createRemovalOperations(serverCopy).length === 0 ? createRemovalOperations(deviceCopy) : [];
}

/** Returns the operations that create `lostRecords` again, in upload order. */
export function listLostRecordOperations(lostRecords: readonly ServerRecord[], shop: Shop): Operation[] {
  return Object.entries(rulesByCollection).flatMap(([collection, rule]) => {
    // A refund depends on the earlier returns of its sale.
    const records = lostRecords
      .filter(record => record.collection === collection && rule.createInsertRequest(record.value, shop) !== null)
      .sort(compareCreationTimes);
    const inserts = records.flatMap(record => createOperations(record, rule.createInsertRequest(record.value, shop)));
    return [...inserts, ...records.flatMap(createRemovalOperations)];
  });
}

/** Returns an acknowledged entry as pending. Its sale skips automatic issuing, because it may already have an invoice. */
export function createReplayEntry(entry: OutboxEntry, shop: Shop): OutboxEntry {
  const { request } = entry;
  if (request.endpoint !== 'syncSales' || !shop.autoIssuesInvoices) {
    return { ...entry, status: 'pending' };
  }
  const sales = request.args.saleBatch.sales.map(sale => ({ ...sale, hasInvoiceDraft: true }));
  return { ...entry, status: 'pending', request: { ...request, args: { saleBatch: { sales } } } };
}
