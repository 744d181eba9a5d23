import { eq, sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Transaction } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies } from '../../dependencies';
import { createZip, type ZipEntry } from '../../documents/createZip';
import { spoolToFile } from '../../documents/spoolToFile';
import { users } from '../auth/tables';
import { displayPhotos } from '../displayPartner/tables';
import { getShop } from '../shops/findShop';
import { listShopTables, type ShopTable } from './listShopTables';

const ROWS_PER_FETCH = 200;

/** An export holds a database connection for seconds, so further ones wait instead of exhausting the pool. */
const runExport = pLimit(2);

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
async function* readRowsAsJson(transaction: Transaction, query: SQL): AsyncGenerator<string> {
  await transaction.execute(sql`
    declare exported_rows no scroll cursor for
    select row_to_json(exported_row)::text as json from (${query}) exported_row`);
  const fetchRows = async (): Promise<{ json: string }[]> =>
    (await transaction.execute<{ json: string }>(sql.raw(`fetch ${ROWS_PER_FETCH} from exported_rows`))).rows;

  yield '[';
  let separator = '\n';
  for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) {
    yield separator + rows.map(row => row.json).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
  await transaction.execute(sql`close exported_rows`);
}

async function readProfileAsJson(transaction: Transaction, shopId: string): Promise<string> {
  const shop = await getShop(transaction, shopId);
  const user = getOnlyRow(
    await transaction
      .select({ id: users.id, phone: users.phone, displayName: users.displayName, createdAt: users.createdAt })
      .from(users)
      .where(eq(users.id, shop.ownerId)),
  );
  return JSON.stringify({ user, shop }, null, 2);
}

async function listEntries(transaction: Transaction, shopId: string): Promise<ZipEntry[]> {
  const tables = (await listShopTables(transaction)).filter(table => !OMITTED_TABLE_NAMES.includes(table.name));
  const photos = await transaction.select().from(displayPhotos).where(eq(displayPhotos.shopId, shopId));
  return [
    { name: 'account.json', chunks: [await readProfileAsJson(transaction, shopId)] },
    ...tables.map(table => ({
      name: `${table.name}.json`,
      chunks: readRowsAsJson(transaction, createTableQuery(shopId, table)),
    })),
    { name: 'invoice_archive.json', chunks: readRowsAsJson(transaction, createArchivedInvoiceQuery(shopId)) },
    ...photos.map(photo => ({ name: `display_photos/${photo.applicationId}.jpg`, chunks: [photo.jpeg] })),
  ];
}

/** Returns a ZIP archive of one consistent snapshot. It locks no row, so the shop keeps selling meanwhile. */
export function exportAccount({ database }: Dependencies, shopId: string): Promise<ReadableStream<Uint8Array>> {
  return runExport(() =>
    database.transaction(async transaction => spoolToFile(createZip(await listEntries(transaction, shopId))), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    }),
  );
}
