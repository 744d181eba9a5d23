import { api } from '../../api/generated';
import { oneTimeQuery } from '../../api/oneTimeQuery';
import { synchronize } from '../../sync/synchronize';
import type { AppThunk } from '../AppThunk';
import { sourcingQuantitySet } from '../sourcingCart/sourcingCartSlice';
import { selectReorderFetchedAt, selectReorderLines } from './reorderSelectors';
import { reorderCandidatesReceived } from './reorderSlice';

const MAX_CANDIDATE_AGE_MS = 15 * 60_000;

function fetchCandidates(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies }) => {
    const { openShopId } = getState().session;
    const request = api.endpoints.listReorderCandidates.initiate(undefined, oneTimeQuery);
    const { candidates } = await dispatch(request).unwrap();
    if (getState().session.openShopId === openShopId) {
      dispatch(reorderCandidatesReceived({ candidates, fetchedAt: dependencies.clock.now().toISOString() }));
    }
  };
}

/** Uploads the outbox first, so that the candidates reflect this device's latest sales. */
export function refreshReorderCandidates(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(synchronize());
    await dispatch(fetchCandidates());
  };
}

export function refreshStaleReorderCandidates(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies }) => {
    const fetchedAt = selectReorderFetchedAt(getState());
    const nowMs = dependencies.clock.now().getTime();
    if (fetchedAt === null || Math.abs(nowMs - Date.parse(fetchedAt)) > MAX_CANDIDATE_AGE_MS) {
      await dispatch(fetchCandidates());
    }
  };
}

export function fillSourcingCart(): AppThunk<void> {
  return (dispatch, getState) => {
    for (const line of selectReorderLines(getState())) {
      dispatch(sourcingQuantitySet(line));
    }
  };
}
