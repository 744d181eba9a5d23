import { createAction } from '@reduxjs/toolkit';
import type { ShopSnapshot } from '../../sync/ShopStorage';
import type { Account } from './Account';

export const startupFailed = createAction<'unreadable' | 'unsupportedFormat'>('session/startupFailed');
export const shopSetupRequired = createAction<Account>('session/shopSetupRequired');
export const shopOpened = createAction<{ account: Account; snapshot: ShopSnapshot; isExpired: boolean }>(
  'session/shopOpened',
);
export const sessionExpired = createAction('session/expired');
export const sessionRenewed = createAction<Account>('session/renewed');
export const signedOut = createAction('session/signedOut');
