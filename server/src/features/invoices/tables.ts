import { invoiceForms } from '@tiemloc/domain';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';
import type { InvoiceContent } from './InvoiceDocument';

export const storedInvoiceStatuses = ['pending', 'issued', 'rejected', 'cancelled'] as const;

const createKeyColumns = () => ({
  sellerTaxCode: text('seller_tax_code').notNull(),
  form: text('form', { enum: invoiceForms }).notNull(),
  series: text('series').notNull(),
  number: integer('number').notNull(),
});

/** A shop's invoices and their progress. The rows are deleted with the shop. */
export const invoices = pgTable(
  'invoices',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    /** The order of creation, for paging. */
    sequence: safeInteger('sequence').generatedAlwaysAsIdentity(),
    saleId: uuid('sale_id').notNull(),
    /** Set on an adjustment invoice. */
    originalId: uuid('original_id'),
    status: text('status', { enum: storedInvoiceStatuses }).notNull(),
    ...createKeyColumns(),
    date: date('date').notNull(),
    content: jsonb('content').$type<InvoiceContent>().notNull(),
    signatureRequestId: uuid('signature_request_id').notNull(),
    attemptId: uuid('attempt_id').notNull(),
    /** Stored before it is first sent, so that every resend has identical bytes. Null once it is answered. */
    message: text('message'),
    authorityCode: text('authority_code'),
    errorMessage: text('error_message'),
    issuedAt: instant('issued_at'),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.id] }),
    uniqueIndex('invoices_number_index').on(table.sellerTaxCode, table.form, table.series, table.number),
    uniqueIndex('invoices_live_sale_index')
      .on(table.shopId, table.saleId)
      .where(sql`${table.originalId} is null and ${table.status} <> 'cancelled'`),
    index('invoices_original_index')
      .on(table.shopId, table.originalId)
      .where(sql`${table.originalId} is not null`),
    index('invoices_sequence_index').on(table.shopId, table.sequence),
    index('invoices_status_index').on(table.shopId, table.status, table.sequence),
  ],
);

/** The legal record of every issued invoice. It is append-only and has no link to a shop or user, so it outlives both. */
export const invoiceArchive = pgTable(
  'invoice_archive',
  {
    ...createKeyColumns(),
    authorityCode: text('authority_code').notNull(),
    xml: text('xml').notNull(),
    issuedAt: instant('issued_at').notNull(),
  },
  table => [primaryKey({ columns: [table.sellerTaxCode, table.form, table.series, table.number] })],
);

export type InvoiceRow = typeof invoices.$inferSelect;
