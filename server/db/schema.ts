import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** One row for each payment that earned commands. Both hashes are SHA-256, in hex. */
export const payments = pgTable('payments', {
  refHash: text('ref_hash').primaryKey(),
  deviceHash: text('device_hash').notNull(),
  credited: integer('credited').notNull(),
  isTest: boolean('is_test').notNull(),
});

export type PaymentRow = typeof payments.$inferSelect;
