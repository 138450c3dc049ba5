import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { readConfig } from './config';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createLogger } from './logger';
import { createRoutes } from './routes';
import { createAppStoreVerifier } from './stores/appStore';
import { createGooglePlayVerifier } from './stores/googlePlay';

/** The app stops waiting after this long, so there is no use in a request outliving it. */
const REQUEST_TIMEOUT_MS = 10_000;

async function drain(server: Server) {
  server.close();
  // close() leaves a keep-alive connection open if it was busy at that moment.
  const sweep = setInterval(() => server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
  await once(server, 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Serves until SIGTERM or SIGINT, then answers the requests under way and resolves. */
export async function serve(
  env: Record<string, string | undefined>,
  ...middleware: RequestHandler[]
): Promise<void> {
  const config = readConfig(env);
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL);
  const backends = {
    database: openDatabase(config.DATABASE_URL, logger),
    appStore: createAppStoreVerifier(config),
    googlePlay: createGooglePlayVerifier(config),
  };
  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', config.TRUSTED_PROXIES)
    .use(...middleware, createRoutes(backends, config.RATE_LIMIT_PER_MINUTE, logger));

  const stopSignal = new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    app,
  );
  await once(server.listen(config.PORT, config.HOST), 'listening');
  logger.info({ port: (server.address() as AddressInfo).port }, 'listening');

  await stopSignal;
  logger.info('stopping');
  await drain(server);
  await backends.database.close();
}

export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
