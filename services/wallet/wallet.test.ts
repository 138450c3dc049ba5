import { expect, test } from 'vitest';

import { memoryServices } from '../../test/support/memoryServices';
import { createRecords } from '../storage/records';
import { payFor } from './payFor';
import { createWallet, LowBalanceError } from './wallet';

const launch = (services) => createWallet(services, createRecords(services));
const balanceOf = async (wallet) => (await wallet.open()).balance;

test('the first launch alone grants 80', async () => {
  const services = memoryServices();
  await launch(services).open();
  const { entries } = await launch(services).ledger();
  expect(entries).toMatchObject([{ type: 'grant', amount: 80 }]);
});

test('a wallet that cannot be read is never taken for a first launch', async () => {
  const services = memoryServices();
  services.vault.values.set('wallet', '{"format":1');
  const wallet = launch(services);
  await expect(wallet.spend('scan', 1)).rejects.toThrow();
  expect(wallet.status.get()).toEqual({ phase: 'unreadable' });
  expect(services.vault.values.get('wallet')).toBe('{"format":1');
});

test('simultaneous spends cannot overdraw', async () => {
  const wallet = launch(memoryServices());
  const outcomes = await Promise.allSettled([wallet.spend('scan', 50), wallet.spend('scan', 50)]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(await balanceOf(wallet)).toBe(30);
});

test('a wiped ledger shows the gap as carried over', async () => {
  const services = memoryServices();
  await launch(services).spend('scan', 2);
  services.storage.rows.clear();
  expect(await launch(services).ledger()).toMatchObject({
    entries: [{ type: 'spend', amount: 2 }],
    carriedOver: 80,
  });
});

test('an old payment is found in the ledger, and the wallet stays under 2,048 bytes', async () => {
  const services = memoryServices();
  const wallet = launch(services);
  const ref = (index) => `google:${'t'.repeat(1500)}${index}`;
  for (let index = 0; index < 250; index++) await wallet.credit(ref(index), 1);
  await wallet.credit(ref(0), 1);
  expect(await balanceOf(wallet)).toBe(330);
  expect(Buffer.byteLength(services.vault.values.get('wallet'))).toBeLessThan(2048);
});

test('work is charged what it earned, and is not begun on too low a balance', async () => {
  const wallet = launch(memoryServices());
  const failing = () => Promise.reject(new Error('no result'));
  expect(await payFor(wallet, 'scan', 2, () => ({ result: 'half', charge: 1 }))).toBe('half');
  await payFor(wallet, 'morph', 1, () => ({ result: 'unknown', charge: 0 }));
  await expect(payFor(wallet, 'render', 1, failing)).rejects.toThrow('no result');
  await expect(payFor(wallet, 'scan', 80, failing)).rejects.toThrow(LowBalanceError);
  expect(await balanceOf(wallet)).toBe(79);
});
