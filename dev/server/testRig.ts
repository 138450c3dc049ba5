import { randomUUID } from 'node:crypto';

import { CONFIRM_PATH } from '../../services/purchases/confirmation';
import { createScratchDatabase } from './scratchDatabase';
import { startServerProcess } from './serverProcess';
import { startStandInStores } from './standInStores';
import type { FindPurchase, StorePurchase } from './storePurchase';

type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** A scratch database and stand-in stores, shared by the server processes that a test starts. */
export async function startTestRig() {
  const database = await createScratchDatabase();
  const answers = new Map<string, FindPurchase>();
  const stores = await startStandInStores((id) => answers.get(id)?.(id));
  const servers: ServerProcess[] = [];

  return {
    database,
    settings: {
      ...stores.settings,
      DATABASE_URL: database.url,
      RATE_LIMIT_PER_MINUTE: '10000',
      // Tests hold the store's answer back for as long as a slow machine needs.
      STORE_TIMEOUT_MS: '60000',
    },

    /** Buys 37 commands at a store, from a new device. */
    pay(store: 'apple' | 'google', details?: Partial<StorePurchase>) {
      const id = String(2_000_000_000 + answers.size);
      const deviceId = randomUUID();
      const purchase = { productId: 'commands_37', deviceId, ...details };
      answers.set(id, () => purchase);
      return {
        purchase,
        request: { paymentRef: `${store}:${id}`, quantity: 37, deviceId },
        answerWith: (answer: FindPurchase) => answers.set(id, answer),
        rows: () =>
          database.query("SELECT * FROM payments WHERE ref_hash = encode(sha256($1), 'hex')", [
            `${store}:${id}`,
          ]),
      };
    },

    async startServer(settings?: Record<string, string>) {
      const server = await startServerProcess({ ...this.settings, ...settings });
      servers.push(server);
      async function confirm(body: object | string, headers?: Record<string, string>) {
        const response = await fetch(server.url + CONFIRM_PATH, {
          method: 'POST',
          headers: { 'content-type': 'application/json', ...headers },
          body: typeof body === 'string' ? body : JSON.stringify(body),
        });
        return { status: response.status, ...(await response.json()) };
      }
      return { ...server, confirm };
    },

    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      stores.close();
      await database.drop();
    },
  };
}
