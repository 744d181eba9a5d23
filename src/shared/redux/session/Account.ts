import type { Shop } from '../../api/generated';

export const ACCOUNT_KEY = 'account';

/** What the device needs to start offline. The tokens are stored apart, in the keychain. */
export interface Account {
  userId: string;
  phone: string;
  receiptPrefix: string;
  /** The shop as of sign-in or setup. A copy from the change feed supersedes it. */
  shop: Shop | null;
}
