import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../http/describeError';

export const CHANNEL_NAME = 'shop_changes';
const RECONNECT_DELAY_MS = 1000;

export interface ShopChange {
  shopId: string;
  collections: string[];
}

interface ShopChangeListener {
  onChange: (change: ShopChange) => void;
  /** Called each time that listening starts. Changes that committed before then were not delivered. */
  onListening: () => void;
}

/** Settles when the connection ends or `signal` aborts. */
async function listenOnConnection(
  { database }: Dependencies,
  { onChange, onListening }: ShopChangeListener,
  signal: AbortSignal,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    client.on('notification', ({ payload = '' }) => onChange(JSON.parse(payload) as ShopChange));
    await client.query(`listen ${CHANNEL_NAME}`);
    onListening();
    await once(client, 'end', { signal });
  } finally {
    // A connection that has run LISTEN must not return to the pool.
    client.release(true);
  }
}

/** Holds one connection of the pool, and replaces it after a failure, until `signal` aborts. */
export async function listenToShopChanges(
  dependencies: Dependencies,
  listener: ShopChangeListener,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await listenOnConnection(dependencies, listener, signal).catch(async (error: Error) => {
      if (!signal.aborted) {
        dependencies.logger.warn({ error: describeError(error) }, 'Push listener disconnected');
        await delay(RECONNECT_DELAY_MS);
      }
    });
  }
}
