import { foreignKey, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

export const ticketStatuses = ['open', 'answered', 'closed'] as const;
export const messageSenders = ['shop', 'agent'] as const;

export const tickets = pgTable(
  'tickets',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    /** Identifies the ticket to operations. `id` comes from a client, so it is unique only within its shop. */
    number: integer('number').notNull().unique().generatedAlwaysAsIdentity({ startWith: 1001 }),
    subject: text('subject').notNull(),
    orderId: uuid('order_id'),
    status: text('status', { enum: ticketStatuses }).notNull(),
    messageCount: integer('message_count').notNull().default(0),
    /** The `sequence` of the last message that the owner has read. */
    readSequence: integer('read_sequence').notNull().default(0),
    createdAt: instant('created_at').notNull(),
    updatedAt: instant('updated_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.id] }),
    index('tickets_status_index').on(table.status, table.number),
  ],
);

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    ticketId: uuid('ticket_id').notNull(),
    /** The order of arrival within the ticket, from 1. */
    sequence: integer('sequence').notNull(),
    from: text('sender', { enum: messageSenders }).notNull(),
    text: text('text').notNull(),
    at: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.id] }),
    foreignKey({ columns: [table.shopId, table.ticketId], foreignColumns: [tickets.shopId, tickets.id] }).onDelete(
      'cascade',
    ),
    uniqueIndex('ticket_messages_sequence_index').on(table.shopId, table.ticketId, table.sequence),
  ],
);
