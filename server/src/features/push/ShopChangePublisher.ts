import { setTimeout as delay } from 'node:timers/promises';
import type pg from 'pg';
import { CHANNEL_NAME, type ShopChange } from './shopChangeChannel';

const BATCH_INTERVAL_MS = 20;

/**
 * Announces committed changes to every instance. PostgreSQL commits transactions that contain NOTIFY one at a time,
 * each with its own disk flush, so a NOTIFY inside the writes would serialize all shops.
 */
export class ShopChangePublisher {
  private readonly pendingChanges: ShopChange[] = [];
  private isSending = false;

  constructor(private readonly pool: pg.Pool) {}

  publishChange(change: ShopChange): void {
    this.pendingChanges.push(change);
    if (!this.isSending) {
      void this.sendPendingChanges();
    }
  }

  private async sendPendingChanges(): Promise<void> {
    this.isSending = true;
    while (this.pendingChanges.length > 0) {
      const payloads = this.pendingChanges.splice(0).map(change => JSON.stringify(change));
      await this.pool
        .query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL_NAME, payloads])
        // The write has committed. Without the message, a device gets it with its next periodic pull.
        .catch(() => undefined);
      await delay(BATCH_INTERVAL_MS);
    }
    this.isSending = false;
  }
}
