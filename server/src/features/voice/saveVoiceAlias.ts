import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getShopItem } from '../items/findItems';
import type { VoiceAlias } from './schemas';
import { voiceAliases } from './tables';

const MAX_ALIASES_PER_SHOP = 2000;

/** The latest correction of a phrase wins. Beyond the limit, the oldest aliases are deleted. */
export function saveVoiceAlias(
  { database, clock }: Dependencies,
  shopId: string,
  { phrase, itemId }: VoiceAlias,
): Promise<VoiceAlias> {
  return runShopTransaction(database, shopId, async ({ transaction }) => {
    const item = await getShopItem(transaction, shopId, itemId);
    const alias = { phrase: phrase.toLowerCase(), itemId: item.id };
    const savedAt = clock.now();
    await transaction
      .insert(voiceAliases)
      .values({ ...alias, shopId, savedAt })
      .onConflictDoUpdate({ target: [voiceAliases.shopId, voiceAliases.phrase], set: { itemId, savedAt } });

    const isOwnAlias = eq(voiceAliases.shopId, shopId);
    const excessPhrases = transaction
      .select({ phrase: voiceAliases.phrase })
      .from(voiceAliases)
      .where(isOwnAlias)
      .orderBy(desc(voiceAliases.savedAt))
      .offset(MAX_ALIASES_PER_SHOP);
    await transaction.delete(voiceAliases).where(and(isOwnAlias, inArray(voiceAliases.phrase, excessPhrases)));
    return alias;
  });
}
