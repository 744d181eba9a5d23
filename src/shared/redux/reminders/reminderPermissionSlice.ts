import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../AppThunk';

interface ReminderPermissionState {
  /** Android cannot tell "never asked" from "denied", so `denied` means that a request failed since launch. */
  status: 'unknown' | 'granted' | 'missing' | 'denied';
}

const initialState: ReminderPermissionState = { status: 'unknown' };

export const reminderPermissionSlice = createSlice({
  name: 'reminderPermission',
  initialState,
  reducers: {
    permissionChecked(state, { payload: isGranted }: PayloadAction<boolean>) {
      if (isGranted) {
        state.status = 'granted';
      } else if (state.status !== 'denied') {
        state.status = 'missing';
      }
    },
    permissionAnswered(state, { payload: isGranted }: PayloadAction<boolean>) {
      state.status = isGranted ? 'granted' : 'denied';
    },
  },
  selectors: { selectReminderPermission: state => state.status },
});

const { permissionChecked, permissionAnswered } = reminderPermissionSlice.actions;
export const { selectReminderPermission } = reminderPermissionSlice.selectors;

export function refreshReminderPermission(): AppThunk {
  return (dispatch, _getState, { dependencies: { reminders, crashReporter } }) => {
    reminders.hasPermission().then(
      isGranted => dispatch(permissionChecked(isGranted)),
      (error: unknown) => crashReporter.report(error),
    );
  };
}

/** The system shows its prompt only while it still allows one. */
export function requestReminderPermission(): AppThunk {
  return (dispatch, _getState, { dependencies: { reminders, crashReporter } }) => {
    reminders.requestPermission().then(
      isGranted => dispatch(permissionAnswered(isGranted)),
      (error: unknown) => crashReporter.report(error),
    );
  };
}
