import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { startServerProcess } from '../dev/server/serverProcess';
import { startTestRig } from '../dev/server/testRig';

const CREDITED = { status: 200, ok: true, credited: 37 };
const UNAVAILABLE = { status: 503, ok: false, reason: 'unavailable' };
const PATIENTLY = { timeout: 30_000 };
const SESSIONS = `pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()`;
const BLOCKED_SESSIONS = `${SESSIONS} AND wait_event_type = 'Lock'`;

let rig;
let pair;

beforeAll(async () => {
  rig = await startTestRig();
  // Both find an empty database, so they also race to migrate it.
  pair = await Promise.all([rig.startServer(), rig.startServer()]);
});
afterAll(() => rig?.close());

const acrossBoth = (count, requestAt) =>
  Promise.all(Array.from({ length: count }, (_, index) => pair[index % 2].confirm(requestAt())));

/** Each hold stops a confirmation at one step until `release` is called. */
const holdAtTable = (mode) => async () => {
  const client = new Client(rig.database.url);
  await client.connect();
  await client.query(`BEGIN; LOCK payments IN ${mode} MODE`);
  const isBlocked = async () =>
    (await rig.database.query(`SELECT FROM ${BLOCKED_SESSIONS}`)).length;
  return { reached: () => vi.waitUntil(isBlocked, PATIENTLY), release: () => client.end() };
};
const holdAtRead = holdAtTable('ACCESS EXCLUSIVE');
const holdAtInsert = holdAtTable('EXCLUSIVE');

function holdAtStore({ purchase, answerWith }) {
  let asked = 0;
  let release;
  const answer = new Promise((resolve) => (release = () => resolve(purchase)));
  answerWith(() => {
    asked++;
    return answer;
  });
  return { reached: (count = 1) => vi.waitUntil(() => asked >= count, PATIENTLY), release };
}

describe('two server processes', () => {
  test('give 200 simultaneous confirmations one row and equal answers', async () => {
    const payment = rig.pay('google');
    const hold = holdAtStore(payment);
    const answers = acrossBoth(200, () => payment.request);
    // All 200 have now found no row, and will race to insert it.
    await hold.reached(200);
    hold.release();

    expect(await answers).toEqual(Array(200).fill(CREDITED));
    expect(await payment.rows()).toHaveLength(1);
    const stranger = await pair[1].confirm({ ...payment.request, deviceId: randomUUID() });
    expect(stranger.reason).toBe('wrong_device');
  });

  test('credit one of many devices that race for an unowned payment', async () => {
    const payment = rig.pay('apple', { deviceId: undefined });
    const hold = holdAtStore(payment);
    const answers = acrossBoth(20, () => ({ ...payment.request, deviceId: randomUUID() }));
    await hold.reached(20);
    hold.release();

    const reasons = (await answers).map((answer) => answer.reason ?? 'credited').sort();
    expect(reasons).toEqual(['credited', ...Array(19).fill('wrong_device')]);
  });
});

describe('a retry ends in exactly one credit', () => {
  async function expectOneCredit(payment) {
    expect(await pair[0].confirm(payment.request)).toEqual(CREDITED);
    expect(await payment.rows()).toMatchObject([{ credited: 37 }]);
  }

  test.each([
    ['reads the database', holdAtRead],
    ['asks the store', holdAtStore],
    ['inserts the row', holdAtInsert],
  ])('when the server is killed as it %s', async (_step, holdAt) => {
    const doomed = await rig.startServer();
    const payment = rig.pay('apple');
    const hold = await holdAt(payment);
    const answer = doomed.confirm(payment.request).catch(() => 'no answer');
    await hold.reached();
    await doomed.stop('SIGKILL');
    await hold.release();

    expect(await answer).toBe('no answer');
    await expectOneCredit(payment);
  });

  test('when the server is killed after the insert', async () => {
    const doomed = await rig.startServer();
    const payment = rig.pay('apple');
    await doomed.confirm(payment.request);
    await doomed.stop('SIGKILL');
    await expectOneCredit(payment);
  });

  test.each([
    ['the read', holdAtRead, BLOCKED_SESSIONS, UNAVAILABLE],
    ['the request to the store', holdAtStore, SESSIONS, CREDITED],
    ['the insert', holdAtInsert, BLOCKED_SESSIONS, UNAVAILABLE],
  ])('when the database connection is cut during %s', async (_step, holdAt, sessions, expected) => {
    const payment = rig.pay('google');
    const hold = await holdAt(payment);
    const answer = pair[0].confirm(payment.request);
    await hold.reached();
    await rig.database.query(`SELECT pg_terminate_backend(pid) FROM ${sessions}`);
    await expect.poll(() => rig.database.query(`SELECT FROM ${sessions}`), PATIENTLY).toEqual([]);
    await hold.release();

    expect(await answer).toEqual(expected);
    await expectOneCredit(payment);
  });
});

test('on SIGTERM the server answers the request under way, takes no more and exits', async () => {
  const server = await rig.startServer();
  const payment = rig.pay('google');
  const hold = holdAtStore(payment);
  const answer = server.confirm(payment.request);
  await hold.reached();
  const exitCode = server.stop();
  await vi.waitUntil(() => server.log.some((line) => line.includes('stopping')), PATIENTLY);

  await expect(server.confirm(payment.request)).rejects.toThrow();
  hold.release();
  expect(await answer).toEqual(CREDITED);
  expect(await exitCode).toBe(0);
});

test('the server will not start with bad settings, and names each without its value', async () => {
  const { message } = await startServerProcess({
    ...rig.settings,
    DATABASE_URL: undefined,
    APPLE_KEY_ID: '',
    APPLE_PRIVATE_KEY: 'a-secret',
    GOOGLE_SERVICE_ACCOUNT: '{"client_email":"a-secret"}',
  }).catch((error) => error);

  expect(message).toContain('exited with 1');
  expect(message).toContain('DATABASE_URL: is missing');
  expect(message).toContain('APPLE_KEY_ID: is missing');
  expect(message).toContain('APPLE_PRIVATE_KEY: must be a private key');
  expect(message).toContain('GOOGLE_SERVICE_ACCOUNT.token_uri: is missing');
  expect(message).not.toContain('a-secret');
});

test('the health route follows the database', async ({ onTestFinished }) => {
  const ownRig = await startTestRig();
  onTestFinished(ownRig.close);
  const { url } = await ownRig.startServer();
  expect((await fetch(`${url}/healthz`)).status).toBe(200);
  await ownRig.database.drop();
  expect((await fetch(`${url}/healthz`)).status).toBe(503);
});
