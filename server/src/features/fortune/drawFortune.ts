import { createFortuneDraw, type FortuneDraw } from '@tiemloc/domain';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { findFortuneDraws } from './findFortuneDraws';
import { fortuneDraws } from './tables';

/** The device's `drawnAt` decides the day, because a draw made offline can arrive days later. The first draw of a day stays. */
export async function drawFortune({ database }: Dependencies, shopId: string, drawnAt: string): Promise<FortuneDraw> {
  const draw = createFortuneDraw(shopId, drawnAt);
  if (!draw) {
    throw new ApiError(422, 'not_fortune_date', `drawnAt ${drawnAt} is not on lunar day 1 or 15 at UTC+7`);
  }
  const { lunarKey, slipId } = draw;
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction
      .insert(fortuneDraws)
      .values({ shopId, lunarKey, slipId, drawnAt: new Date(drawnAt) })
      .onConflictDoNothing();
    markChanged('fortuneDraws', [lunarKey]);
    return getOnlyRow(await findFortuneDraws(transaction, shopId, [lunarKey]));
  });
}
