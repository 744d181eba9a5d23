import { createCatalog } from '../../../server/src/features/voice/parser/catalog';
import { parseTranscript } from '../../../server/src/features/voice/parser/parseTranscript';
import type { VoiceAlias } from '../../../src/shared/api/generated';
import type { ShopData } from '../ShopData';
import type { Handlers } from '../types';

/** Aliases are not a synced collection, so ShopData does not hold them. */
const aliasesByShop = new WeakMap<ShopData, VoiceAlias[]>();

/** The server's parser depends only on `domain/`, so it runs here unchanged. */
export const voiceHandlers = {
  async parseVoiceOrder({ voiceTranscript: { transcript } }, { shop }) {
    const items = shop.list('items').filter(item => !item.deleted);
    return { lines: await parseTranscript(transcript, await createCatalog(items, aliasesByShop.get(shop))) };
  },

  saveVoiceAlias({ voiceAlias }, { shop }) {
    const alias = { phrase: voiceAlias.phrase.toLowerCase(), itemId: shop.get('items', voiceAlias.itemId).id };
    const otherAliases = (aliasesByShop.get(shop) ?? []).filter(({ phrase }) => phrase !== alias.phrase);
    aliasesByShop.set(shop, [...otherAliases, alias]);
    return alias;
  },
} satisfies Handlers;
