import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BusinessDate } from '@tiemloc/domain';

interface DeviceState {
  isOnline: boolean;
  today: BusinessDate;
  hasStorageFailed: boolean;
}

const initialState: DeviceState = { isOnline: true, today: '1970-01-01', hasStorageFailed: false };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    dateChanged(state, action: PayloadAction<BusinessDate>) {
      state.today = action.payload;
    },
    storageWriteSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStorageFailed = action.payload.hasFailed;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectToday: state => state.today,
    selectHasStorageFailed: state => state.hasStorageFailed,
  },
});

export const { networkChanged, dateChanged, storageWriteSettled } = deviceSlice.actions;
export const { selectIsOnline, selectToday, selectHasStorageFailed } = deviceSlice.selectors;
