import { getNextTier, getTier, minStampsByTier } from './tiers';

export const VND_PER_STAMP = 500_000;

/** `totalVnd` is one order's total after its discount. */
export function calculateStamps(totalVnd: number): number {
  return Math.floor(totalVnd / VND_PER_STAMP);
}

/** Returns how far the shop is from its tier to the next, from 0 to 1. */
export function calculateTierProgress(lifetimeStamps: number): number {
  const nextTier = getNextTier(lifetimeStamps);
  const tierStamps = minStampsByTier[getTier(lifetimeStamps)];
  return nextTier ? (lifetimeStamps - tierStamps) / (minStampsByTier[nextTier] - tierStamps) : 1;
}
