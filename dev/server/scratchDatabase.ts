import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

async function runQuery(connectionString: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL at TEST_DATABASE_URL. */
export async function createScratchDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL ?? DEFAULT_URL;
  const name = `watad_scratch_${randomBytes(6).toString('hex')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${name}`).catch((cause: Error) => {
    throw new Error(
      `Could not create a scratch database: ${cause.message}\n` +
        'Start PostgreSQL, and set TEST_DATABASE_URL to a user that may create databases.\n' +
        `The default is ${DEFAULT_URL}`,
    );
  });
  const url = new URL(adminUrl);
  url.pathname = name;

  return {
    url: url.href,
    query: (text: string, values?: unknown[]) => runQuery(url.href, text, values),
    drop: () => runQuery(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
