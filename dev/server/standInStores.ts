import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { fakeAppStore } from './appStore.fake';
import { fakeGooglePlay } from './googlePlay.fake';
import type { FindPurchase } from './storePurchase';

/** Serves both stores on loopback, with keys made for this run. */
export async function startStandInStores(find: FindPurchase) {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const appStore = fakeAppStore(url, find);
  const googlePlay = fakeGooglePlay(url, find);
  app.use(appStore.routes, googlePlay.routes);

  return {
    url,
    /** The settings that point the payment server at these stores. */
    settings: { ...appStore.settings, ...googlePlay.settings },
    googleAccessTokens: googlePlay.accessTokens,
    close() {
      server.close().closeAllConnections();
    },
  };
}
