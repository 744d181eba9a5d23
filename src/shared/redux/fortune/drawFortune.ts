import { createFortuneDraw, formatDate, getBusinessDate } from '@tiemloc/domain';
import { RuleError } from '../../RuleError';
import { recordOperation } from '../../sync/recordOperation';
import { selectRecord } from '../../sync/syncSelectors';
import type { AppThunk } from '../AppThunk';
import { getOpenShop } from '../shop/shopSelectors';

/** Records today's draw, unless the shop already has one. */
export function drawFortune(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies }) => {
    const drawnAt = dependencies.clock.now().toISOString();
    const draw = createFortuneDraw(getOpenShop(getState()).id, drawnAt);
    if (!draw) {
      throw new RuleError('not_fortune_date', `drawnAt ${drawnAt} is not on lunar day 1 or 15 at UTC+7`);
    }
    if (selectRecord(getState(), 'fortuneDraws', draw.id)) {
      return;
    }
    await dispatch(
      recordOperation({
        request: { endpoint: 'drawFortune', args: { fortuneDrawInput: { drawnAt } } },
        patches: [{ collection: 'fortuneDraws', id: draw.id, initial: draw }],
        label: formatDate(getBusinessDate(drawnAt)),
      }),
    );
  };
}
