import type { Tier } from '@tiemloc/domain';
import { gradients, type GradientStops } from './colors';

/** Each is light enough for the `onGold` color. */
export const medalGradients: Record<Tier, GradientStops> = {
  Member: ['#FBDDBF', '#EBB583', '#D9945A'],
  Silver: ['#F8FAFC', '#D5DCE6', '#A9B5C7'],
  Gold: gradients.gold,
  Platinum: ['#F0FBFF', '#BFE3F5', '#9DB8F2'],
};
