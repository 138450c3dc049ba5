import * as fc from 'fast-check';
import { hash, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestRig } from '../dev/server/testRig';

let rig;
let server;

beforeAll(async () => {
  rig = await startTestRig();
  server = await rig.startServer();
});
afterAll(() => rig?.close());

const credited = (amount) => ({ status: 200, ok: true, credited: amount });
const declined = (status, reason) => ({ status, ok: false, reason });

describe.each(['apple', 'google'])('a payment at %s', (store) => {
  test('is credited, and stored as hashes only', async () => {
    const { request, rows } = rig.pay(store);
    expect(await server.confirm(request)).toEqual(credited(37));
    expect(await rows()).toEqual([
      {
        ref_hash: hash('sha256', request.paymentRef),
        device_hash: hash('sha256', request.deviceId),
        credited: 37,
        is_test: false,
      },
    ]);
  });

  test("earns the product's size times the store's quantity, whatever is claimed", async () => {
    const { request } = rig.pay(store, { productId: 'commands_500', quantity: 2 });
    expect(await server.confirm({ ...request, quantity: 9_999_999 })).toEqual(credited(1000));
  });

  test('is flagged when it is a test purchase', async () => {
    const { request, rows } = rig.pay(store, { isTest: true });
    expect(await server.confirm(request)).toEqual(credited(37));
    expect(await rows()).toMatchObject([{ is_test: true }]);
  });

  test('gets the same answer again, even with the store down', async () => {
    const { request, answerWith } = rig.pay(store);
    await server.confirm(request);
    answerWith(() => ({ status: 500 }));
    const sameDevice = request.deviceId.toUpperCase();
    expect(await server.confirm({ ...request, deviceId: sameDevice })).toEqual(credited(37));
  });

  test('made outside the app goes to the first device that asks', async () => {
    const { request } = rig.pay(store, { deviceId: undefined });
    expect(await server.confirm(request)).toEqual(credited(37));
    const second = await server.confirm({ ...request, deviceId: randomUUID() });
    expect(second).toEqual(declined(422, 'wrong_device'));
  });

  test.each([
    ['wrong_device', { deviceId: randomUUID() }],
    ['wrong_app', { otherApp: 'test.other' }],
    ['refunded', { state: 'refunded' }],
    ['unknown_product', { productId: 'commands_101' }],
  ])('is refused with %s and not stored', async (reason, details) => {
    const { request, rows } = rig.pay(store, details);
    expect(await server.confirm(request)).toEqual(declined(422, reason));
    expect(await rows()).toEqual([]);
  });

  test.each([401, 429, 500])('waits out a %i from the store', async (status) => {
    const { request, purchase, answerWith } = rig.pay(store);
    answerWith(() => ({ status }));
    expect(await server.confirm(request)).toEqual(declined(503, 'unavailable'));
    answerWith(() => purchase);
    expect(await server.confirm(request)).toEqual(credited(37));
  });
});

test('a pending payment is credited only once it is paid', async () => {
  const { request, purchase, answerWith } = rig.pay('google', { state: 'pending' });
  expect(await server.confirm(request)).toEqual(declined(202, 'payment_pending'));
  answerWith(() => ({ ...purchase, state: undefined }));
  expect(await server.confirm(request)).toEqual(credited(37));
});

test('a store that hangs leaves the payment waiting', async () => {
  const impatient = await rig.startServer({ STORE_TIMEOUT_MS: '200' });
  const { request, answerWith } = rig.pay('apple');
  answerWith(() => new Promise(() => {}));
  expect(await impatient.confirm(request)).toEqual(declined(503, 'unavailable'));
});

describe('a malformed request', () => {
  const invalid = declined(400, 'invalid_request');

  test.each([
    ['an unknown store', { paymentRef: 'other:1' }],
    ['a transaction id that is not digits', { paymentRef: 'apple:12/34' }],
    ['a token of dots', { paymentRef: 'google:..' }],
    ['no quantity', { quantity: 0 }],
    ['a fraction', { quantity: 1.5 }],
    ['a device id that is no UUID', { deviceId: "'; --" }],
    ['a megabyte of padding', { padding: 'x'.repeat(1_000_000) }],
  ])('with %s is refused', async (_name, fault) => {
    expect(await server.confirm({ ...rig.pay('google').request, ...fault })).toEqual(invalid);
  });

  test('of arbitrary text or JSON is refused', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), async (body) => {
        expect(await server.confirm(body)).toEqual(invalid);
      }),
      { seed: 5 },
    );
  });
});

test('the rate limit counts each client behind the proxy on its own', async () => {
  const limited = await rig.startServer({ RATE_LIMIT_PER_MINUTE: '2', TRUSTED_PROXIES: '1' });
  const { request } = rig.pay('google');
  const from = (address) => limited.confirm(request, { 'x-forwarded-for': address });
  await from('192.0.2.1');
  expect(await from('192.0.2.1')).toEqual(credited(37));
  expect(await from('192.0.2.1')).toEqual(declined(429, 'rate_limited'));
  expect(await from('192.0.2.2')).toEqual(credited(37));
});

test('the log tells what happened, without a reference, device id or address', async () => {
  const logged = await rig.startServer({ TRUSTED_PROXIES: '1' });
  const payments = [rig.pay('apple'), rig.pay('google'), rig.pay('apple', { state: 'refunded' })];
  payments[1].answerWith((id) => ({ status: 500, body: { error: { message: `Lost ${id}` } } }));
  for (const { request } of payments) {
    await logged.confirm(request, { 'x-forwarded-for': '192.0.2.9:4000' });
    await logged.confirm(JSON.stringify(request).slice(0, -1));
  }
  await logged.stop();

  const log = logged.log.join('\n');
  expect(log).toMatch(/"credited":37[^]*Google Play answered 500[^]*"reason":"refunded"/);
  expect(log).not.toMatch(/192\.0\.2\.9|127\.0\.0\.1/);
  for (const { request } of payments) {
    expect(log).not.toContain(request.paymentRef.split(':')[1]);
    expect(log).not.toContain(request.deviceId);
  }
});
