import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import path from 'node:path';
import { Client } from 'pg';

/** Applies the committed migrations. Instances that start together take turns. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: Error) => {
    throw new Error(`Could not open the database at DATABASE_URL: ${cause.message}`, { cause });
  });
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('watad migrations'))");
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, '../migrations') });
  } finally {
    await client.end();
  }
}
