import { sql } from 'drizzle-orm';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies } from '../../dependencies';
import { shops } from '../shops/tables';
import { restores } from './tables';

/** More changes than a shop can have made after the backup. */
const CURSOR_INCREMENT = 1_000_000_000;

/** Gives the change feed a new `restoreId`, which starts each device's recovery, and returns it. */
export function recordRestore({ database, clock }: Pick<Dependencies, 'database' | 'clock'>): Promise<string> {
  return database.transaction(async transaction => {
    // An app release that ignores `restoreId` keeps its cursors, and would skip new changes below them.
    await transaction.update(shops).set({ changeCursor: sql`${shops.changeCursor} + ${CURSOR_INCREMENT}` });
    // A device discards each record that the feed does not return, and a shop that never changed has no row there.
    await transaction.execute(sql`
      insert into changes (shop_id, collection, record_id, is_sale, cursor)
      select id, 'shops', id, false, change_cursor from shops
      on conflict (shop_id, collection, record_id) do update set cursor = excluded.cursor`);
    await transaction.delete(restores);
    return getOnlyRow(await transaction.insert(restores).values({ createdAt: clock.now() }).returning()).id;
  });
}
