import { eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import { payments, type PaymentRow } from './schema';

const TIMEOUT_MS = 5000;

export type Database = ReturnType<typeof openDatabase>;

export function openDatabase(connectionString: string, logger: Logger) {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  pool.on('error', (err) => logger.warn({ err }, 'lost an idle database connection'));
  const db = drizzle(pool);

  const select = db
    .select()
    .from(payments)
    .where(eq(payments.refHash, sql.placeholder('refHash')))
    .prepare('find_payment');
  const insert = db
    .insert(payments)
    .values({
      refHash: sql.placeholder('refHash'),
      deviceHash: sql.placeholder('deviceHash'),
      credited: sql.placeholder('credited'),
      isTest: sql.placeholder('isTest'),
    })
    .onConflictDoNothing()
    .prepare('record_payment');

  return {
    findPayment: async (refHash: string) => (await select.execute({ refHash })).at(0),

    /** Returns the row that stands: this one, or that of whoever recorded the payment first. */
    async recordPayment(row: PaymentRow): Promise<PaymentRow> {
      const { rowCount } = await insert.execute(row);
      return rowCount ? row : (await select.execute(row))[0];
    },

    ping: () => db.execute(sql`SELECT 1`),
    close: () => pool.end(),
  };
}
