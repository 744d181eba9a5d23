import { taxServiceTypes } from '@tiemloc/domain';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

/** Revenue that the owner earned without recording it as sales. */
export const outsideRevenues = pgTable(
  'outside_revenues',
  {
    shopId: shopIdColumn(),
    quarter: text('quarter').notNull(),
    revenueVnd: safeInteger('revenue_vnd').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.quarter] })],
);

export const taxServiceRequests = pgTable(
  'tax_service_requests',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    type: text('type', { enum: taxServiceTypes }).notNull(),
    period: text('period').notNull(),
    ticketId: uuid('ticket_id').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.id] })],
);
