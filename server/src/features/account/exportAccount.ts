import { eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies } from '../../dependencies';
import { users } from '../auth/tables';
import { displayPhotos } from '../displayPartner/tables';
import { getShop } from '../shops/findShop';
import { listShopTables, type ShopTable } from './listShopTables';
import { ZipArchive } from './ZipArchive';

const ROWS_PER_FETCH = 500;

/** The change feed's cursors are not the owner's data, and photos are exported as files. */
const OMITTED_TABLE_NAMES = ['changes', 'display_photos'];

/** A shop-owned column that holds a secret must have such a name. */
const SECRET_COLUMN_NAME = /^encrypted_|_hash$/;

function createTableQuery(shopId: string, table: ShopTable): SQL {
  const columns = table.columnNames.filter(name => !SECRET_COLUMN_NAME.test(name)).map(name => sql.identifier(name));
  return sql`select ${sql.join(columns, sql`, `)} from ${sql.identifier(table.name)} where shop_id = ${shopId}`;
}

/** The signed XML is the legal invoice, which the owner must keep. The archive has no shop_id, so a join finds it. */
function createArchivedInvoiceQuery(shopId: string): SQL {
  return sql`
    select invoice_archive.* from invoices join invoice_archive using (seller_tax_code, form, series, number)
    where invoices.shop_id = ${shopId}`;
}

/** Yields the rows of `query` as a JSON array, one row to a line. */
async function* readRowsAsJson(transaction: Transaction, query: SQL): AsyncGenerator<Buffer> {
  await transaction.execute(sql`
    declare exported_rows no scroll cursor for
    select row_to_json(exported_row)::text as json from (${query}) exported_row`);
  const fetchRows = async (): Promise<{ json: string }[]> =>
    (await transaction.execute<{ json: string }>(sql.raw(`fetch ${ROWS_PER_FETCH} from exported_rows`))).rows;

  yield Buffer.from('[');
  let separator = '\n';
  for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) {
    yield Buffer.from(separator + rows.map(row => row.json).join(',\n'));
    separator = ',\n';
  }
  yield Buffer.from('\n]\n');
  await transaction.execute(sql`close exported_rows`);
}

async function readProfileAsJson(transaction: Transaction, shopId: string): Promise<Buffer> {
  const shop = await getShop(transaction, shopId);
  const user = getOnlyRow(
    await transaction
      .select({ id: users.id, phone: users.phone, displayName: users.displayName, createdAt: users.createdAt })
      .from(users)
      .where(eq(users.id, shop.ownerId)),
  );
  return Buffer.from(JSON.stringify({ user, shop }, null, 2));
}

/** Returns a ZIP archive of one consistent snapshot. It locks no row, so the shop keeps selling meanwhile. */
export function exportAccount({ database }: Dependencies, shopId: string): Promise<Buffer> {
  return database.transaction(
    async transaction => {
      const archive = new ZipArchive();
      await archive.addFile('account.json', [await readProfileAsJson(transaction, shopId)]);
      for (const table of await listShopTables(transaction)) {
        if (!OMITTED_TABLE_NAMES.includes(table.name)) {
          await archive.addFile(`${table.name}.json`, readRowsAsJson(transaction, createTableQuery(shopId, table)));
        }
      }
      await archive.addFile('invoice_archive.json', readRowsAsJson(transaction, createArchivedInvoiceQuery(shopId)));
      for (const photo of await transaction.select().from(displayPhotos).where(eq(displayPhotos.shopId, shopId))) {
        await archive.addFile(`display_photos/${photo.applicationId}.jpg`, [photo.jpeg]);
      }
      return archive.finishArchive();
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
