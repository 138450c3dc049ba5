import { spawn } from 'node:child_process';

import { expect, expectBalance, test } from './support/app';
import { choice, openComposer, render, tab } from './support/looks';

// The other tests use an export, which has React's production build.
const port = String(Number(process.env.E2E_PORT ?? 8099) + 100);
test.use({ baseURL: `http://localhost:${port}` });

let server;

test.beforeAll(() => {
  const env = { ...process.env, BROWSER: 'none', CI: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  const options = { env, stdio: 'ignore', detached: true };
  server = spawn('npm', ['run', 'dev', '--', '--port', port], options);
});

test.afterAll(() => process.kill(-server.pid));

test('`npm run dev` serves an app that can draw and render a card', async ({ page }) => {
  test.setTimeout(600_000);
  await expect(() => page.request.get('/status')).toPass();
  await openComposer(page);
  await tab(page, 'المظهر').click();
  await choice(page, 'محراب').click();
  await render(page);
  await expectBalance(page, 79);
});
