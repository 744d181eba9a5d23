import { createSlice } from '@reduxjs/toolkit';
import type { Account } from './Account';
import {
  sessionExpired,
  sessionRenewed,
  shopOpened,
  shopSetupRequired,
  signedOut,
  startupFailed,
} from './sessionActions';

interface SessionState {
  status: 'loading' | 'unreadable' | 'unsupportedFormat' | 'signedOut' | 'needsShop' | 'ready';
  account: Account | null;
  openShopId: string | null;
  /** The server no longer accepts the tokens. The owner keeps selling, and sync waits for a new sign-in. */
  isExpired: boolean;
}

const initialState: SessionState = { status: 'loading', account: null, openShopId: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(startupFailed, (_state, { payload: status }) => ({ ...initialState, status }))
      .addCase(signedOut, () => ({ ...initialState, status: 'signedOut' }))
      .addCase(shopSetupRequired, (_state, { payload: account }) => ({ ...initialState, status: 'needsShop', account }))
      .addCase(shopOpened, (_state, { payload: { account, isExpired } }) => ({
        status: 'ready',
        account,
        openShopId: account.shop?.id ?? null,
        isExpired,
      }))
      .addCase(sessionRenewed, (state, { payload: account }) => ({ ...state, account, isExpired: false }))
      // Without a shop there is nothing to keep, so the user simply signs in again.
      .addCase(sessionExpired, state =>
        state.status === 'ready' ? { ...state, isExpired: true } : { ...initialState, status: 'signedOut' },
      );
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectIsSessionExpired: state => state.isExpired,
    selectAccount: state => state.account,
  },
});

export const { selectSessionStatus, selectIsSessionExpired, selectAccount } = sessionSlice.selectors;
