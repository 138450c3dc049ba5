import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { buyersPhone } from '../../test/support/buyersPhone';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/**
 * Runs the app until its `moment`th step, where a step is the start or the end of any call to
 * storage, the store or the server. There the app is killed, or that one call fails.
 * Resolves to whether the moment came.
 */
async function runUntil(phone, act, mishap, moment) {
  let steps = 0;
  let die;
  const death = new Promise((resolve) => (die = resolve));
  async function step() {
    steps++;
    if (mishap === 'failure' && steps === moment) throw new Error('A call failed');
    if (mishap === 'kill' && steps >= moment) await new Promise(() => die());
  }
  const stepped =
    (call) =>
    async (...args) => {
      await step();
      const result = await call(...args);
      await step();
      return result;
    };

  const { crypto, ...ports } = phone.services;
  const app = phone.launch({ crypto, ...mapValues(ports, (port) => mapValues(port, stepped)) });
  await Promise.race([act(app), death]);
  return steps >= moment;
}

async function expectEachPaymentCreditedOnce(phone) {
  const app = phone.launch();
  await app.resume();
  const { entries } = await app.wallet.ledger();
  const credits = entries.filter(({ type }) => type === 'purchase').map(({ amount }) => amount);
  expect(credits.sort()).toEqual([...phone.sheets].sort());
  expect(await app.balance()).toBe(phone.sheets.reduce((sum, paid) => sum + paid, 80));
  expect(await phone.billing.pendingRef([])).toBeNull();
  expect([...phone.vault.values.keys()]).toEqual(['wallet']);
}

test.each(['kill', 'failure'])(
  'a %s at each step of an order ends in one credit',
  async (mishap) => {
    let moment = 0;
    for (let came = true; came;) {
      const phone = buyersPhone();
      came = await runUntil(phone, (app) => app.buy(137), mishap, ++moment);
      await expectEachPaymentCreditedOnce(phone);
      if (!came) expect(phone.sheets).toEqual([100, 37]);
    }
    expect(moment).toBeGreaterThan(40);
  },
);

test('so does any run of mishaps, during orders and during their retries', async () => {
  const session = fc.record({
    quantity: fc.option(fc.integer({ min: 1, max: 12_000 }), { freq: 2 }),
    mishap: fc.constantFrom('kill', 'failure'),
    moment: fc.integer({ min: 1, max: 60 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(session, { maxLength: 12 }), async (sessions) => {
      const phone = buyersPhone();
      for (const { quantity, mishap, moment } of sessions) {
        const act = (app) => (quantity ? app.buy(quantity) : app.resume());
        await runUntil(phone, act, mishap, moment);
      }
      await expectEachPaymentCreditedOnce(phone);
    }),
    { seed: 5, numRuns: 300 },
  );
});
