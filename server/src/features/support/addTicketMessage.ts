import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { findTicketMessages, matchTicket } from './findTickets';
import type { MessageInput, TicketMessage } from './schemas';
import { ticketMessages, tickets } from './tables';

type NewMessage = MessageInput & Pick<TicketMessage, 'ticketId' | 'from'>;

/** A shop's message reopens a closed ticket, because it may have been written offline before the ticket closed. */
export async function addTicketMessage(
  { transaction, shopId, markChanged }: ShopTransaction,
  { id = randomUUID(), ticketId, from, text }: NewMessage,
  now: Date,
): Promise<void> {
  const [storedMessage] = await findTicketMessages(transaction, shopId, [id]);
  if (storedMessage) {
    if (storedMessage.ticketId !== ticketId || storedMessage.from !== from || storedMessage.text !== text) {
      throw new ApiError(409, 'ticket_id_conflict', `Message ${id} already exists with different content`);
    }
    return;
  }
  const [ticket] = await transaction
    .update(tickets)
    .set({
      status: from === 'shop' ? 'open' : 'answered',
      messageCount: sql`${tickets.messageCount} + 1`,
      updatedAt: now,
    })
    .where(matchTicket(shopId, ticketId))
    .returning({ messageCount: tickets.messageCount });
  if (!ticket) {
    throw createNotFoundError('Ticket', ticketId);
  }
  await transaction
    .insert(ticketMessages)
    .values({ shopId, id, ticketId, sequence: ticket.messageCount, from, text, at: now });
  markChanged('tickets', [ticketId]);
  markChanged('ticketMessages', [id]);
}
