import { canChangeDisplayStatus } from '@tiemloc/domain';
import { and, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { createPage } from '../../pagination';
import { users } from '../auth/tables';
import { runShopTransaction } from '../changes/runShopTransaction';
import { shops } from '../shops/tables';
import { convertToApplication, getApplicationByNumber } from './findApplications';
import type { ApplicationQueue, ApplicationQueueQuery, Decision, DisplayApplication } from './schemas';
import { displayApplications } from './tables';

export async function listApplications(
  database: Queryable,
  { status, cursor = 0, limit }: ApplicationQueueQuery,
): Promise<ApplicationQueue> {
  const rows = await database
    .select({ application: displayApplications, shopName: shops.name, address: shops.address, phone: users.phone })
    .from(displayApplications)
    .innerJoin(shops, eq(shops.id, displayApplications.shopId))
    .innerJoin(users, eq(users.id, shops.ownerId))
    .where(and(eq(displayApplications.status, status), gt(displayApplications.number, cursor)))
    .orderBy(displayApplications.number)
    .limit(limit + 1);
  const { pageRows, nextCursor } = createPage(rows, limit, row => row.application.number);
  const applications = pageRows.map(({ application, ...shop }) => ({ ...convertToApplication(application), ...shop }));
  return { applications, nextCursor };
}

/** Repeating the current status only replaces its note. */
export async function decideApplication(
  { database }: Dependencies,
  number: number,
  decision: Decision,
): Promise<DisplayApplication> {
  const { shopId } = await getApplicationByNumber(database, number);
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    const { id, status } = await getApplicationByNumber(transaction, number);
    if (status !== decision.status && !canChangeDisplayStatus(status, decision.status)) {
      throw new ApiError(
        409,
        'display_status_conflict',
        `Display application ${number} is ${status} and cannot become ${decision.status}`,
      );
    }
    await transaction
      .update(displayApplications)
      .set(decision)
      .where(and(eq(displayApplications.shopId, shopId), eq(displayApplications.id, id)));
    markChanged('displayApplications', [id]);
    return getApplicationByNumber(transaction, number);
  });
}
