import { taxRules } from '../../../server/src/features/tax/taxRules';
import type { Handlers } from '../types';
import { supportHandlers } from './supportHandlers';

export const taxHandlers = {
  getTaxRules: () => taxRules,

  saveOutsideRevenue: ({ quarter, outsideRevenueInput }, { shop }) =>
    shop.put('outsideRevenues', { id: quarter, ...outsideRevenueInput }),

  exportRevenueBook: ({ period, format }) => Buffer.from(`${format} book of ${period}`),

  requestTaxService({ taxServiceRequestInput: { id, type, period, note } }, context) {
    const ticket = supportHandlers.createTicket(
      { ticketInput: { id, subject: `${type} ${period}`, text: note } },
      context,
    );
    return { id, shopId: context.shop.id, type, period, ticketId: ticket.id };
  },
} satisfies Handlers;
