export const tiers = ['Member', 'Silver', 'Gold', 'Platinum'] as const;
export type Tier = (typeof tiers)[number];

export const minStampsByTier: Record<Tier, number> = { Member: 0, Silver: 50, Gold: 200, Platinum: 500 };

export function getTier(lifetimeStamps: number): Tier {
  return tiers.filter(tier => lifetimeStamps >= minStampsByTier[tier]).at(-1) ?? 'Member';
}

/** Returns null at the highest tier. */
export function getNextTier(lifetimeStamps: number): Tier | null {
  return tiers.find(tier => lifetimeStamps < minStampsByTier[tier]) ?? null;
}
