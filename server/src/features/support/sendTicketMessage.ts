import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import { addTicketMessage } from './addTicketMessage';
import { getSupportTicket } from './findTickets';
import type { MessageInput, SupportTicket } from './schemas';

export function sendTicketMessage(
  { database, clock }: Dependencies,
  shopId: string,
  ticketId: string,
  input: MessageInput,
): Promise<SupportTicket> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    await addTicketMessage(shopTransaction, { ...input, ticketId, from: 'shop' }, clock.now());
    return getSupportTicket(shopTransaction.transaction, shopId, ticketId);
  });
}
