import cors from 'cors';

import { exitWithError, serve } from '../../server/serve';
import { findTestPurchase } from '../testCards';
import { startStandInStores } from './standInStores';

/** The real server and database, with stand-in stores that honour the dev payment sheet's cards. */
async function main() {
  const stores = await startStandInStores(findTestPurchase);
  // Only the browser build needs CORS; a phone sends no origin.
  const allowLocalPages = cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ });
  await serve({ HOST: '127.0.0.1', ...process.env, ...stores.settings }, allowLocalPages);
  stores.close();
}

main().catch(exitWithError);
