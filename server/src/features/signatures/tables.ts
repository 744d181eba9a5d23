import { signatureStatuses } from '@tiemloc/domain';
import { boolean, date, index, jsonb, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';
import type { SignatureRequest } from './schemas';

export const signaturePackages = pgTable('signature_packages', {
  id: text('id').primaryKey(),
  monthCount: smallint('month_count').notNull(),
  priceVnd: safeInteger('price_vnd').notNull(),
  listPriceVnd: safeInteger('list_price_vnd').notNull(),
  isOffered: boolean('is_offered').notNull(),
});

export const signatureRequests = pgTable(
  'signature_requests',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    legalName: text('legal_name').notNull(),
    taxCode: text('tax_code').notNull(),
    encryptedIdNumber: text('encrypted_id_number').notNull(),
    maskedIdNumber: text('masked_id_number').notNull(),
    /** The package's id, term and price at the time of the request. */
    packageId: text('package_id').notNull(),
    monthCount: smallint('month_count').notNull(),
    priceVnd: safeInteger('price_vnd').notNull(),
    status: text('status', { enum: signatureStatuses }).notNull(),
    statusHistory: jsonb('status_history').$type<SignatureRequest['statusHistory']>().notNull(),
    rejectionReason: text('rejection_reason'),
    validUntil: date('valid_until'),
    certificatePem: text('certificate_pem'),
    encryptedPrivateKey: text('encrypted_private_key'),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.id] }),
    index('signature_requests_id_index').on(table.id),
    index('signature_requests_status_index').on(table.status, table.createdAt),
  ],
);

export type SignatureRequestRow = typeof signatureRequests.$inferSelect;
