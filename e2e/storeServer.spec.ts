import { hash } from 'node:crypto';

import { createScratchDatabase } from '../dev/server/scratchDatabase';
import { startServerProcess } from '../dev/server/serverProcess';
import { test as base, button, expect, shown } from './support/app';
import { buy, expect37Bought, openEmptyStore, TEST_CARD } from './support/store';

/** Points the app at what `npm run dev:server` runs, on a scratch database. */
const test = base.extend({
  async backend({ page }, run) {
    const database = await createScratchDatabase();
    const start = (PORT) =>
      startServerProcess({ DATABASE_URL: database.url, PORT }, 'dev/server/main.ts');
    let server = await start('0');
    await page.addInitScript((url) => sessionStorage.setItem('paymentServerUrl', url), server.url);
    await run({
      rows: () => database.query('SELECT ref_hash, credited FROM payments'),
      kill: () => server.stop('SIGKILL'),
      restart: async () => (server = await start(new URL(server.url).port)),
    });
    await server.stop();
    await database.drop();
  },
});

async function expectOneCredit(page, backend) {
  const paymentRef = await expect37Bought(page);
  expect(await backend.rows()).toEqual([{ ref_hash: hash('sha256', paymentRef), credited: 37 }]);
}

test('acceptance 10: buying 37 through the real server and database', async ({ page, backend }) => {
  await openEmptyStore(page);
  await buy(page, '٣٧', TEST_CARD);
  await expectOneCredit(page, backend);
});

test('a payment outlives the death of both the server and the app', async ({ page, backend }) => {
  await openEmptyStore(page);
  await backend.kill();
  await buy(page, '37', TEST_CARD);
  await expect(shown(page, 'دفعتك في انتظار التأكيد')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'دفعتك في انتظار التأكيد')).toBeVisible();

  await backend.restart();
  await button(page, 'تحقّق الآن').click();
  await expectOneCredit(page, backend);
});
