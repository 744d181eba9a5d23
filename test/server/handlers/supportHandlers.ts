import { randomUUID } from 'node:crypto';
import type { Clock } from '../../../src/services/clock/Clock';
import type { SupportTicket, TicketMessage, TicketMessageInput } from '../../../src/shared/api/generated';
import type { ShopData } from '../ShopData';
import type { Handlers } from '../types';

const FIRST_TICKET_NUMBER = 1001;

function getSupportTicket(shop: ShopData, id: string): SupportTicket {
  const messages = shop.list('ticketMessages').filter(message => message.ticketId === id);
  return { ...shop.get('tickets', id), shopId: shop.id, messages };
}

/** Tests call this with `from: 'agent'` to answer a ticket. */
export function addTicketMessage(
  shop: ShopData,
  { id = randomUUID(), ticketId, from, text }: TicketMessageInput & Pick<TicketMessage, 'ticketId' | 'from'>,
  clock: Clock,
): void {
  const sequence = getSupportTicket(shop, ticketId).messages.length + 1;
  if (!shop.find('ticketMessages', id)) {
    const at = clock.now().toISOString();
    shop.put('ticketMessages', { id, ticketId, sequence, from, text, at });
    shop.put('tickets', {
      ...shop.get('tickets', ticketId),
      status: from === 'shop' ? 'open' : 'answered',
      updatedAt: at,
    });
  }
}

export const supportHandlers = {
  createTicket({ ticketInput: { id = randomUUID(), subject, text, orderId = null } }, { shop, server }) {
    if (!shop.find('tickets', id)) {
      const createdAt = server.clock.now().toISOString();
      const number = FIRST_TICKET_NUMBER + shop.list('tickets').length;
      shop.put('tickets', {
        id,
        number,
        subject,
        orderId,
        status: 'open',
        readSequence: 0,
        createdAt,
        updatedAt: createdAt,
      });
    }
    if (text !== undefined) {
      addTicketMessage(shop, { id, ticketId: id, from: 'shop', text }, server.clock);
    }
    return getSupportTicket(shop, id);
  },

  sendTicketMessage({ id, ticketMessageInput }, { shop, server }) {
    addTicketMessage(shop, { ...ticketMessageInput, ticketId: id, from: 'shop' }, server.clock);
    return getSupportTicket(shop, id);
  },

  markTicketRead({ id, ticketReadMark }, { shop }) {
    const ticket = shop.get('tickets', id);
    return shop.put('tickets', { ...ticket, readSequence: Math.max(ticket.readSequence, ticketReadMark.readSequence) });
  },
} satisfies Handlers;
