import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const SETTINGS_KEY = 'settings';

/** Preferences of this device. They outlast a sign-out. */
export interface Settings {
  language: 'vi' | 'en';
  theme: 'system' | 'light' | 'dark';
  hasEventReminders: boolean;
  hasFortuneReminders: boolean;
  hasTaxReminders: boolean;
  prayerFontSize: number;
}

const initialState: Settings = {
  language: 'vi',
  theme: 'system',
  hasEventReminders: true,
  hasFortuneReminders: true,
  hasTaxReminders: true,
  prayerFontSize: 20,
};

const mergeSettings = (state: Settings, action: PayloadAction<Partial<Settings>>): Settings => ({
  ...state,
  ...action.payload,
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: { settingsChanged: mergeSettings, settingsRestored: mergeSettings },
  selectors: { selectSettings: state => state },
});

export const { settingsChanged, settingsRestored } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
