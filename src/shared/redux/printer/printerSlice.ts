import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Printer } from '../../../services/printer/PrinterTransport';
import type { PaperWidthMm } from '../../receipt/paperSizes';
import type { RootState } from '../rootReducer';

export interface PrinterSettings {
  printer: Printer | null;
  paperWidthMm: PaperWidthMm;
}

const initialState: PrinterSettings = { printer: null, paperWidthMm: 58 };

/** Local, because a Bluetooth id is valid only on the phone that scanned for it. */
export const printerSlice = createSlice({
  name: 'printer',
  initialState,
  reducers: {
    printerSettingsChanged: (state, { payload }: PayloadAction<Partial<PrinterSettings>>) => ({ ...state, ...payload }),
  },
});

export const { printerSettingsChanged } = printerSlice.actions;

export function selectPrinterSettings(state: RootState): PrinterSettings {
  return state.local.printer;
}
