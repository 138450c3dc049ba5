import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { startStandInStores } from '../../dev/server/standInStores';
import { readConfig } from '../config';
import { createAppStoreVerifier } from './appStore';
import { createGooglePlayVerifier } from './googlePlay';

const entries = new Map();
let stores;

beforeAll(async () => {
  stores = await startStandInStores((id) => entries.get(id));
});
afterAll(() => stores.close());

const configWith = (settings = {}) =>
  readConfig({ DATABASE_URL: 'postgres://127.0.0.1/unused', ...stores.settings, ...settings });

function add(entry) {
  const id = String(1000 + entries.size);
  entries.set(id, entry);
  return id;
}

const paid = { productId: 'commands_37', quantity: 1, deviceId: 'a-device', isTest: false };

describe.each([
  ['App Store', createAppStoreVerifier],
  ['Google Play', createGooglePlayVerifier],
])('%s', (_store, createVerifier) => {
  const verify = (entry, settings?) => createVerifier(configWith(settings))(add(entry));

  test.each([
    ['a paid purchase', paid],
    ['several units', { ...paid, quantity: 3 }],
    ['a test purchase', { ...paid, isTest: true }],
    ['a purchase made outside the app', { ...paid, deviceId: undefined }],
  ])('reads %s', async (_name, purchase) => {
    expect(await verify(purchase)).toEqual(purchase);
  });

  test.each([
    ['not_found', undefined],
    ['refunded', { ...paid, state: 'refunded' }],
    ['wrong_app', { ...paid, otherApp: 'test.other' }],
  ])('refuses with %s', async (reason, entry) => {
    expect(await verify(entry)).toEqual({ reason });
  });

  test.each([400, 401, 403, 404, 429, 500, 503])('decides nothing on a bare %i', async (status) => {
    await expect(verify({ status })).rejects.toThrow(String(status));
  });

  test('decides nothing on an answer of an unknown shape', async () => {
    await expect(verify({ status: 200, body: { surprise: true } })).rejects.toThrow();
  });

  test('gives up on a store that hangs', async () => {
    const attempt = verify(new Promise(() => {}), { STORE_TIMEOUT_MS: '200' });
    await expect(attempt).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('App Store only', () => {
  const verify = (id, settings?) => createAppStoreVerifier(configWith(settings))(id);
  const failure = (errorCode) => ({ status: Math.floor(errorCode / 10_000), body: { errorCode } });

  test.each([4040002, 4040004, 4040006, 4290000, 5000001])('retries on %i', async (code) => {
    await expect(verify(add(failure(code)))).rejects.toThrow(String(code));
  });

  test('refuses an id that Apple calls invalid', async () => {
    expect(await verify(add(failure(4000006)))).toEqual({ reason: 'not_found' });
  });

  test('refuses another spelling of a paid id', async () => {
    expect(await verify(`0${add(paid)}`)).toEqual({ reason: 'not_found' });
  });

  test('before release, accepts a sandbox purchase and refuses nothing', async () => {
    const unreleased = { APPLE_API_URL: `${stores.url}/unreleased` };
    const reviewed = { ...paid, isTest: true };
    expect(await verify(add(reviewed), unreleased)).toEqual(reviewed);
    await expect(verify(add(paid), unreleased)).rejects.toThrow('401, sandbox 4040010');
  });

  test('decides nothing when our key is the wrong one', async () => {
    await expect(verify(add(paid), { APPLE_KEY_ID: 'REVOKED' })).rejects.toThrow('401');
  });
});

describe('Google Play only', () => {
  const verify = (id, settings?) => createGooglePlayVerifier(configWith(settings))(id);

  test('holds a pending payment', async () => {
    expect(await verify(add({ ...paid, state: 'pending' }))).toEqual({ reason: 'payment_pending' });
  });

  test('counts only the units that were not refunded', async () => {
    const partly = add({ ...paid, quantity: 3, refundedQuantity: 1 });
    expect(await verify(partly)).toMatchObject({ quantity: 2 });
    expect(await verify(add({ ...paid, refundedQuantity: 1 }))).toEqual({ reason: 'refunded' });
  });

  test('sends a token as one path segment', async () => {
    const id = add(paid);
    for (const spelling of [`${id}?again`, `${id}#again`, `${id}/`, `x/../${id}`]) {
      expect(await verify(spelling)).toEqual({ reason: 'not_found' });
    }
  });

  test('decides nothing when our package name is wrong', async () => {
    const attempt = verify(add(paid), { GOOGLE_PACKAGE_NAME: 'test.typo' });
    await expect(attempt).rejects.toThrow('applicationNotFound');
  });

  test('signs in once, and again when the token is revoked or about to expire', async () => {
    const verifier = createGooglePlayVerifier(configWith());
    const id = add(paid);
    stores.googleAccessTokens.clear();
    await Promise.all([verifier(id), verifier(id), verifier(id)]);
    expect(stores.googleAccessTokens.size).toBe(1);

    stores.googleAccessTokens.clear();
    await expect(verifier(id)).rejects.toThrow('401');
    expect(await verifier(id)).toEqual(paid);

    vi.setSystemTime(Date.now() + 59 * 60_000);
    await verifier(id).finally(vi.useRealTimers);
    expect(stores.googleAccessTokens.size).toBe(2);
  });
});
