import { randomUUID } from 'node:crypto';
import { ApiError } from '../../http/ApiError';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { getOrder } from '../orders/findOrders';
import { addTicketMessage } from './addTicketMessage';
import { findTickets, getSupportTicket } from './findTickets';
import type { SupportTicket, TicketInput } from './schemas';
import { tickets } from './tables';

/** Opens a ticket with `text` as the shop's first message. A repeated `id` returns the stored ticket. */
export async function openTicket(
  shopTransaction: ShopTransaction,
  { id = randomUUID(), subject, text, orderId }: TicketInput,
  now: Date,
): Promise<SupportTicket> {
  const { transaction, shopId, markChanged } = shopTransaction;
  const [storedTicket] = await findTickets(transaction, shopId, [id]);
  if (orderId !== undefined) {
    // An agent acts on the ticket's order, so it must be this shop's.
    await getOrder(transaction, shopId, orderId);
  }
  if (!storedTicket) {
    await transaction
      .insert(tickets)
      .values({ shopId, id, subject, orderId, status: 'open', createdAt: now, updatedAt: now });
    markChanged('tickets', [id]);
  } else if (storedTicket.subject !== subject) {
    throw new ApiError(409, 'ticket_id_conflict', `Ticket ${id} already exists with a different subject`);
  }
  if (text !== undefined) {
    await addTicketMessage(shopTransaction, { id, ticketId: id, from: 'shop', text }, now);
  }
  return getSupportTicket(transaction, shopId, id);
}
