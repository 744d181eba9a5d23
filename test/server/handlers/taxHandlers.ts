import { taxRules } from '../../../server/src/features/tax/taxRules';
import type { Handlers } from '../types';

export const taxHandlers = {
  getTaxRules: () => taxRules,

  saveOutsideRevenue: ({ quarter, outsideRevenueInput }, { shop }) =>
    shop.put('outsideRevenues', { id: quarter, ...outsideRevenueInput }),
} satisfies Handlers;
