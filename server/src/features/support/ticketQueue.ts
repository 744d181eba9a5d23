import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { createPage } from '../../pagination';
import { users } from '../auth/tables';
import { runShopTransaction } from '../changes/runShopTransaction';
import { shops } from '../shops/tables';
import { addTicketMessage } from './addTicketMessage';
import { convertToTicket, listMessagesOfTicket, matchTicket } from './findTickets';
import type { MessageInput, QueuedTicket, TicketDetail, TicketQueue, TicketQueueQuery } from './schemas';
import { tickets } from './tables';

async function selectTickets(database: Queryable, condition: SQL | undefined, limit: number): Promise<QueuedTicket[]> {
  const rows = await database
    .select({ ticket: tickets, shopId: shops.id, shopName: shops.name, phone: users.phone })
    .from(tickets)
    .innerJoin(shops, eq(shops.id, tickets.shopId))
    .innerJoin(users, eq(users.id, shops.ownerId))
    .where(condition)
    .orderBy(tickets.number)
    .limit(limit);
  return rows.map(({ ticket, ...shop }) => ({ ...convertToTicket(ticket), ...shop }));
}

async function getQueuedTicket(database: Queryable, number: number): Promise<QueuedTicket> {
  const [ticket] = await selectTickets(database, eq(tickets.number, number), 1);
  if (!ticket) {
    throw createNotFoundError('Ticket', String(number));
  }
  return ticket;
}

export async function listTickets(
  database: Queryable,
  { status, cursor = 0, limit }: TicketQueueQuery,
): Promise<TicketQueue> {
  const rows = await selectTickets(database, and(eq(tickets.status, status), gt(tickets.number, cursor)), limit + 1);
  const { pageRows, nextCursor } = createPage(rows, limit, row => row.number);
  return { tickets: pageRows, nextCursor };
}

export async function getTicketDetail(database: Queryable, number: number): Promise<TicketDetail> {
  const ticket = await getQueuedTicket(database, number);
  return { ...ticket, messages: await listMessagesOfTicket(database, ticket.shopId, ticket.id) };
}

export async function answerTicket(
  { database, clock }: Dependencies,
  number: number,
  input: MessageInput,
): Promise<TicketDetail> {
  const { shopId, id } = await getQueuedTicket(database, number);
  return runShopTransaction(database, shopId, async shopTransaction => {
    await addTicketMessage(shopTransaction, { ...input, ticketId: id, from: 'agent' }, clock.now());
    return getTicketDetail(shopTransaction.transaction, number);
  });
}

export async function closeTicket({ database }: Dependencies, number: number): Promise<TicketDetail> {
  const { shopId, id } = await getQueuedTicket(database, number);
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction.update(tickets).set({ status: 'closed' }).where(matchTicket(shopId, id));
    markChanged('tickets', [id]);
    return getTicketDetail(transaction, number);
  });
}
