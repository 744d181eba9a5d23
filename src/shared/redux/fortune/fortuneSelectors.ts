import { createSelector } from '@reduxjs/toolkit';
import { compareStrings, convertSolarToLunar, formatLunarKey, type FortuneDraw } from '@tiemloc/domain';
import { createCollectionSelector, selectRecord } from '../../sync/syncSelectors';
import { selectToday } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';

/** Newest first. */
export const selectFortuneDraws = createSelector([createCollectionSelector('fortuneDraws')], draws =>
  [...draws].sort((first, second) => compareStrings(second.drawnAt, first.drawnAt)),
);

const selectTodayLunarKey = createSelector([selectToday], today => formatLunarKey(convertSolarToLunar(today)));

export function selectTodayFortuneDraw(state: RootState): FortuneDraw | undefined {
  return selectRecord(state, 'fortuneDraws', selectTodayLunarKey(state));
}
