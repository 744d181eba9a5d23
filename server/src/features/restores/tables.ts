import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';

/** The latest restore from a backup: one row, or none before the first restore. */
export const restores = pgTable('restores', {
  /** Random, because a counter would repeat when the same backup is restored twice. */
  id: uuid('id').primaryKey().defaultRandom(),
  createdAt: instant('created_at').notNull(),
});
