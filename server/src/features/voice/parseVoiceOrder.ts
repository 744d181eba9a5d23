import { and, eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { items } from '../items/tables';
import { createCatalog, type Catalog } from './parser/catalog';
import { parseTranscript } from './parser/parseTranscript';
import type { VoiceOrder } from './schemas';
import { voiceAliases } from './tables';

/** The catalog of 20,000 items takes about 40 MB. A second slot keeps one large shop from delaying the others. */
const runInQueue = pLimit(2);

async function loadCatalog(database: Database, shopId: string): Promise<Catalog> {
  const { id, name, unit, sellPriceVnd, sellingUnits } = items;
  const [shopItems, aliases] = await Promise.all([
    database
      .select({ id, name, unit, sellPriceVnd, sellingUnits })
      .from(items)
      .where(and(eq(items.shopId, shopId), eq(items.deleted, false)))
      // A fixed order makes the suggestions deterministic.
      .orderBy(id),
    database
      .select({ phrase: voiceAliases.phrase, itemId: voiceAliases.itemId })
      .from(voiceAliases)
      .where(eq(voiceAliases.shopId, shopId))
      .orderBy(voiceAliases.phrase),
  ]);
  return createCatalog(shopItems, aliases);
}

export function parseVoiceOrder({ database }: Dependencies, shopId: string, transcript: string): Promise<VoiceOrder> {
  return runInQueue(async () => ({ lines: parseTranscript(transcript, await loadCatalog(database, shopId)) }));
}
