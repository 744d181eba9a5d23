import type { ServerRecord, SyncedRecord } from './records';

const CHUNK_SIZE = 128;

/** A record that is absent from a version leaves its slot empty. */
type Chunk = (ServerRecord | undefined)[];

/** An edited record is in both lists: its old value in `removed`, and its new one in `added`. */
export interface RecordChanges<Value> {
  removed: Value[];
  added: Value[];
}

/**
 * One collection's records by id, in order of arrival. It is immutable, and a version shares its unchanged chunks
 * with the version that it derives from, so updating and comparing cost only the chunks that changed.
 */
export class RecordMap {
  constructor(
    /** Shared by all related versions. It only grows, so an id has the same slot in each of them. */
    private readonly slotsById = new Map<string, number>(),
    private readonly chunks: readonly (Chunk | undefined)[] = [],
  ) {}

  get(id: string): ServerRecord | undefined {
    const slot = this.slotsById.get(id);
    return slot === undefined ? undefined : this.chunks[Math.floor(slot / CHUNK_SIZE)]?.[slot % CHUNK_SIZE];
  }

  listValues(): SyncedRecord[] {
    return this.filterValues(() => true);
  }

  filterValues(predicate: (value: SyncedRecord) => boolean): SyncedRecord[] {
    const values: SyncedRecord[] = [];
    for (const chunk of this.chunks) {
      chunk?.forEach(record => {
        if (record && predicate(record.value)) {
          values.push(record.value);
        }
      });
    }
    return values;
  }

  merge(records: readonly ServerRecord[]): RecordMap {
    return this.writeSlots(records, record => record);
  }

  omit(records: readonly ServerRecord[]): RecordMap {
    return this.writeSlots(records, () => undefined);
  }

  /** Returns a related version without records. */
  clear(): RecordMap {
    return new RecordMap(this.slotsById);
  }

  /** True when both maps derive from the same `new RecordMap()`. */
  isRelatedTo(other: RecordMap): boolean {
    return this.slotsById === other.slotsById;
  }

  /**
   * Takes over up to `maxChunkCount` differing chunks of the related `target`, and lists the values that change.
   * `records` is `target` itself once no difference remains.
   */
  advanceTo(target: RecordMap, maxChunkCount: number): { records: RecordMap; changes: RecordChanges<SyncedRecord> } {
    const changes: RecordChanges<SyncedRecord> = { removed: [], added: [] };
    const chunks = this.chunks.slice();
    const totalChunkCount = Math.max(chunks.length, target.chunks.length);
    let takenChunkCount = 0;
    for (let index = 0; index < totalChunkCount; index++) {
      if (chunks[index] !== target.chunks[index]) {
        if (takenChunkCount++ === maxChunkCount) {
          return { records: new RecordMap(this.slotsById, chunks), changes };
        }
        collectChanges(changes, chunks[index], target.chunks[index]);
        chunks[index] = target.chunks[index];
      }
    }
    return { records: target, changes };
  }

  private writeSlots(
    records: readonly ServerRecord[],
    getContent: (record: ServerRecord) => ServerRecord | undefined,
  ): RecordMap {
    const chunks = this.chunks.slice();
    for (const record of records) {
      const slot = this.reserveSlot(record.value.id);
      const index = Math.floor(slot / CHUNK_SIZE);
      const chunk = chunks[index] ?? [];
      const ownChunk = chunk === this.chunks[index] ? chunk.slice() : chunk;
      ownChunk[slot % CHUNK_SIZE] = getContent(record);
      chunks[index] = ownChunk;
    }
    return new RecordMap(this.slotsById, chunks);
  }

  private reserveSlot(id: string): number {
    let slot = this.slotsById.get(id);
    if (slot === undefined) {
      slot = this.slotsById.size;
      this.slotsById.set(id, slot);
    }
    return slot;
  }
}

function collectChanges(
  { removed, added }: RecordChanges<SyncedRecord>,
  oldChunk: Chunk = [],
  newChunk: Chunk = [],
): void {
  for (let offset = 0; offset < CHUNK_SIZE; offset++) {
    const oldValue = oldChunk[offset]?.value;
    const newValue = newChunk[offset]?.value;
    if (oldValue && oldValue !== newValue) {
      removed.push(oldValue);
    }
    if (newValue && newValue !== oldValue) {
      added.push(newValue);
    }
  }
}
