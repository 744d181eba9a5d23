import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { items } from '../items/tables';
import { createCatalog } from './parser/catalog';
import { parseTranscript } from './parser/parseTranscript';
import type { VoiceOrder } from './schemas';
import { voiceAliases } from './tables';

export async function parseVoiceOrder(
  { database }: Dependencies,
  shopId: string,
  transcript: string,
): Promise<VoiceOrder> {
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
  return { lines: parseTranscript(transcript, createCatalog(shopItems, aliases)) };
}
