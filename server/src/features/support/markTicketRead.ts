import { sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { convertToTicket, matchTicket } from './findTickets';
import type { Ticket } from './schemas';
import { tickets } from './tables';

/** The mark never decreases and never passes the last message, so a late upload hides no reply. */
export function markTicketRead(
  { database }: Dependencies,
  shopId: string,
  id: string,
  readSequence: number,
): Promise<Ticket> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    const [row] = await transaction
      .update(tickets)
      .set({ readSequence: sql`greatest(${tickets.readSequence}, least(${readSequence}, ${tickets.messageCount}))` })
      .where(matchTicket(shopId, id))
      .returning();
    if (!row) {
      throw createNotFoundError('Ticket', id);
    }
    markChanged('tickets', [id]);
    return convertToTicket(row);
  });
}
