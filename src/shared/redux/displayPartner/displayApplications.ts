import { createSelector } from '@reduxjs/toolkit';
import { api, type DisplayApplication, type DisplayApplicationInput } from '../../api/generated';
import { synchronize } from '../../sync/synchronize';
import { createCollectionSelector } from '../../sync/syncSelectors';
import type { AppThunk } from '../AppThunk';

export const selectLatestDisplayApplication = createSelector(
  [createCollectionSelector('displayApplications')],
  (applications): DisplayApplication | undefined =>
    [...applications].sort((first, second) => second.number - first.number)[0],
);

/** Needs a connection: a photo is too large for an outbox entry. */
export function submitDisplayApplication(displayApplicationInput: DisplayApplicationInput): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      api.endpoints.submitDisplayApplication.initiate({ displayApplicationInput }, { track: false }),
    ).unwrap();
    await dispatch(synchronize());
  };
}
