import { expect, test } from 'vitest';

import fixture from '../../test/fixtures/storageFormat1.json';
import { memoryServices, memoryStorage, memoryVault } from '../../test/support/memoryServices';
import { paidFile, passageOf } from '../designs/card';
import { currentMark } from '../poems/marks';
import { createPoems } from '../poems/poems';
import { createWallet } from '../wallet/wallet';
import { createRecords } from './records';
import { decodeRecord } from './schema';

const asText = (records) =>
  new Map(Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]));

function openPhone() {
  const services = {
    ...memoryServices(),
    storage: memoryStorage(asText(fixture.storage)),
    vault: memoryVault(asText(fixture.vault)),
  };
  return [services, createRecords(services)];
}

test.each(Object.entries({ ...fixture.vault, ...fixture.storage }))(
  '%s opens with every field',
  (key, record) => {
    expect(decodeRecord(key.split(':')[0], JSON.stringify(record))).toEqual(record.value);
  },
);

test('the ledger explains the whole balance', async () => {
  const wallet = createWallet(...openPhone());
  expect((await wallet.open()).balance).toBe(108);
  const { entries, carriedOver } = await wallet.ledger();
  expect([entries.length, carriedOver]).toEqual([7, 0]);
});

test('poems are listed, and what was paid for stays paid', async () => {
  const [services, records] = openPhone();
  const poems = createPoems(services, records);
  expect((await poems.list()).map(({ id }) => id).sort()).toEqual(['poem-1', 'poem-2']);
  const poem = await poems.read('poem-1');
  const design = await records.read('design', 'poem-1');
  expect(poem.verses.map((verse) => currentMark(poem, verse).paid)).toEqual([2, 2]);
  expect(paidFile(design, passageOf(poem, design))).toMatch(/\.png$/);
});
