import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

const BATCH_SIZE = 250;

/** An append-only list of JSON values. It holds them deflated, at about a twentieth of their size as objects. */
export class CompressedList<Value extends object> {
  private readonly deflatedBatches: Buffer[] = [];
  private pendingJson: string[] = [];

  push(value: Value): void {
    if (this.pendingJson.push(JSON.stringify(value)) === BATCH_SIZE) {
      this.flush();
    }
  }

  /** Yields copies of the values, without their undefined properties. */
  *readValues(): Generator<Value> {
    this.flush();
    for (const batch of this.deflatedBatches) {
      yield* JSON.parse(inflateRawSync(batch).toString()) as Value[];
    }
  }

  private flush(): void {
    if (this.pendingJson.length > 0) {
      this.deflatedBatches.push(deflateRawSync(`[${this.pendingJson.join()}]`, { level: constants.Z_BEST_SPEED }));
      this.pendingJson = [];
    }
  }
}
