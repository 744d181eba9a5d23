import { and, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { createNotFoundError } from '../../http/ApiError';
import type { SupportTicket, Ticket, TicketMessage } from './schemas';
import { ticketMessages, tickets } from './tables';

export function convertToTicket({ shopId, messageCount, ...row }: typeof tickets.$inferSelect): Required<Ticket> {
  return { ...row, createdAt: row.createdAt.toISOString(), updatedAt: row.updatedAt.toISOString() };
}

export function matchTicket(shopId: string, id: string): SQL | undefined {
  return and(eq(tickets.shopId, shopId), eq(tickets.id, id));
}

export async function findTickets(database: Queryable, shopId: string, ids: string[]): Promise<Ticket[]> {
  const rows = await database
    .select()
    .from(tickets)
    .where(and(eq(tickets.shopId, shopId), equalsAny(tickets.id, ids)));
  return rows.map(convertToTicket);
}

async function selectMessages(database: Queryable, shopId: string, condition: SQL): Promise<TicketMessage[]> {
  const rows = await database
    .select()
    .from(ticketMessages)
    .where(and(eq(ticketMessages.shopId, shopId), condition))
    .orderBy(ticketMessages.sequence);
  return rows.map(({ shopId, at, ...row }) => ({ ...row, at: at.toISOString() }));
}

export function findTicketMessages(database: Queryable, shopId: string, ids: string[]): Promise<TicketMessage[]> {
  return selectMessages(database, shopId, equalsAny(ticketMessages.id, ids));
}

export function listMessagesOfTicket(database: Queryable, shopId: string, ticketId: string): Promise<TicketMessage[]> {
  return selectMessages(database, shopId, eq(ticketMessages.ticketId, ticketId));
}

export async function getSupportTicket(database: Queryable, shopId: string, id: string): Promise<SupportTicket> {
  const [ticket] = await findTickets(database, shopId, [id]);
  if (!ticket) {
    throw createNotFoundError('Ticket', id);
  }
  return { ...ticket, shopId, messages: await listMessagesOfTicket(database, shopId, id) };
}
