import { displayStatuses } from '@tiemloc/domain';
import { customType, foreignKey, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const displayApplications = pgTable(
  'display_applications',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    /** Identifies the application to operations. `id` comes from a client, so it is unique only within its shop. */
    number: integer('number').notNull().unique().generatedAlwaysAsIdentity({ startWith: 1001 }),
    placement: text('placement').notNull(),
    status: text('status', { enum: displayStatuses }).notNull(),
    benefitNote: text('benefit_note'),
    rejectionReason: text('rejection_reason'),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.id] }),
    index('display_applications_status_index').on(table.status, table.number),
  ],
);

export const displayPhotos = pgTable(
  'display_photos',
  { shopId: shopIdColumn(), applicationId: uuid('application_id').notNull(), jpeg: bytes('jpeg').notNull() },
  table => [
    primaryKey({ columns: [table.shopId, table.applicationId] }),
    foreignKey({
      name: 'display_photos_application_fk',
      columns: [table.shopId, table.applicationId],
      foreignColumns: [displayApplications.shopId, displayApplications.id],
    }).onDelete('cascade'),
  ],
);
