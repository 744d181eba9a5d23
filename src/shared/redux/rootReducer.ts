import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { syncReducer } from '../sync/syncReducer';
import { catalogSlice } from './catalog/catalogSlice';
import { saleCompletionSlice } from './counter/saleCompletionSlice';
import { deviceSlice } from './device/deviceSlice';
import { invoiceRequestsSlice } from './invoices/invoiceRequestsSlice';
import { localReducer } from './localReducer';
import { reminderPermissionSlice } from './reminders/reminderPermissionSlice';
import { signedOut } from './session/sessionActions';
import { sessionSlice } from './session/sessionSlice';
import { settingsSlice } from './settings/settingsSlice';

const reduceSlices = combineSlices(
  baseApi,
  catalogSlice,
  deviceSlice,
  invoiceRequestsSlice,
  reminderPermissionSlice,
  saleCompletionSlice,
  sessionSlice,
  settingsSlice,
  {
    local: localReducer,
    sync: syncReducer,
  },
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Signing out resets every slice but the two that describe the device. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return reduceSlices(
    state && signedOut.match(action) ? { device: state.device, settings: state.settings } : state,
    action,
  );
}
