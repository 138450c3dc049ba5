import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/app';
import { ALL_SCENES, settle } from './support/scenes';

async function violations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await settle(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`),
  );
}

for (const { name, stage } of ALL_SCENES) {
  test(`${name} passes axe and asks only for the app's own assets`, async ({ page, baseURL }) => {
    const strayRequests = [];
    page.on('request', (request) => {
      const url = request.url();
      const isOwn = url.startsWith(`${baseURL}/`) || /^(data|blob):/.test(url);
      if (!isOwn || request.method() !== 'GET') strayRequests.push(url);
    });
    await stage(page);
    expect([...(await violations(page, 'light')), ...(await violations(page, 'dark'))]).toEqual([]);
    expect(strayRequests).toEqual([]);
  });
}
