import type { FortuneDraw } from '@tiemloc/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { fortuneDraws } from './tables';

export async function findFortuneDraws(
  database: Queryable,
  shopId: string,
  lunarKeys: string[],
): Promise<FortuneDraw[]> {
  const rows = await database
    .select()
    .from(fortuneDraws)
    .where(and(eq(fortuneDraws.shopId, shopId), inArray(fortuneDraws.lunarKey, lunarKeys)));
  return rows.map(({ lunarKey, slipId, drawnAt }) => ({
    id: lunarKey,
    lunarKey,
    slipId,
    drawnAt: drawnAt.toISOString(),
  }));
}
