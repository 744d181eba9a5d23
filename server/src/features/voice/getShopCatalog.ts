import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Database } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { changes } from '../changes/tables';
import { items } from '../items/tables';
import { createCatalog, type Catalog, type CatalogItem } from './parser/catalog';
import { voiceAliases } from './tables';

const MAX_CACHE_BYTES = 24_000_000;
const MAX_IDLE_MS = 30 * 60 * 1000;
/** The measured average size of an item, an alias, a term key or a spelling in a catalog. */
const BYTES_PER_ENTRY = 550;
const EMPTY_CATALOG_BYTES = 50_000;

const catalogsByShopId = new LRUCache<string, { version: string; catalog: Catalog }>({
  maxSize: MAX_CACHE_BYTES,
  ttl: MAX_IDLE_MS,
  ttlAutopurge: true,
  updateAgeOnGet: true,
});

/** The limit bounds the memory. A second slot keeps one large shop from delaying the others. */
const runInQueue = pLimit(2);

/** Changes with every write of an item or an alias, on any instance. */
async function getCatalogVersion(database: Database, shopId: string): Promise<string> {
  const { rows } = await database.execute<{ version: string }>(sql`
    select concat(
      (select max(cursor) from ${changes} where shop_id = ${shopId} and collection = 'items'),
      (select md5(array_agg((phrase, item_id) order by phrase)::text) from ${voiceAliases} where shop_id = ${shopId})
    ) as version`);
  return getOnlyRow(rows).version;
}

/** The query builder's row mapping would add half to the time. A fixed order makes the suggestions deterministic. */
async function listCatalogItems(database: Database, shopId: string): Promise<CatalogItem[]> {
  const { rows } = await database.execute<Pick<CatalogItem, keyof CatalogItem>>(sql`
    select id, name, unit, sell_price_vnd::float8 as "sellPriceVnd", selling_units as "sellingUnits"
    from ${items} where shop_id = ${shopId} and not deleted order by id`);
  return rows;
}

async function loadCatalog(database: Database, shopId: string, version: string): Promise<Catalog> {
  const [shopItems, aliases] = await Promise.all([
    listCatalogItems(database, shopId),
    database
      .select({ phrase: voiceAliases.phrase, itemId: voiceAliases.itemId })
      .from(voiceAliases)
      .where(eq(voiceAliases.shopId, shopId))
      .orderBy(voiceAliases.phrase),
  ]);
  const catalog = await createCatalog(shopItems, aliases);
  const entryCount = shopItems.length + aliases.length + catalog.names.keyCount + catalog.keysBySpelling.size;
  catalogsByShopId.set(shopId, { version, catalog }, { size: EMPTY_CATALOG_BYTES + entryCount * BYTES_PER_ENTRY });
  return catalog;
}

/** Returns the index of the shop's current items and aliases. */
export async function getShopCatalog(database: Database, shopId: string): Promise<Catalog> {
  // The version is read first, so a write during the load makes the next call load again.
  const version = await getCatalogVersion(database, shopId);
  const cached = catalogsByShopId.get(shopId);
  if (cached?.version === version) {
    return cached.catalog;
  }
  catalogsByShopId.delete(shopId);
  return runInQueue(() => loadCatalog(database, shopId, version));
}
