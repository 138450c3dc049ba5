import { expect, test } from 'vitest';

import { memoryServices } from '../../test/support/memoryServices';
import { withRecent } from './recents';
import { createRecords, RecordTooLargeError } from './records';

const entry = (id) => ({
  id,
  type: 'grant',
  amount: 80,
  action: null,
  paymentRef: null,
  paymentHash: null,
  createdAt: '2027-01-01T00:00:00.000Z',
});

function setUp() {
  const services = memoryServices();
  return { services, rows: services.storage.rows, records: createRecords(services) };
}

test('records come back as they were written', async () => {
  const { services, records } = setUp();
  await records.write('ledger', entry('a'), '1');
  await records.write('ledger', entry('b'), '2');
  await records.remove('ledger', '1');
  const reopened = createRecords(services);
  expect(await reopened.ids('ledger')).toEqual(['2']);
  expect(await reopened.readMany('ledger', ['1', '2'])).toEqual([entry('b')]);
});

const UNREADABLE = ['{"format":1,"val', '{"format":1,"value":7}', '{"format":2,"value":"dark"}'];

test.each(UNREADABLE)('%s is reported and left in place', async (text) => {
  const { rows, records } = setUp();
  rows.set('theme', text);
  expect(await records.read('theme')).toBeNull();
  expect(records.unreadableKeys.get()).toEqual(['theme']);
  expect(rows.get('theme')).toBe(text);
});

test.each(UNREADABLE)('%s outlives a write to its key, even unread', async (text) => {
  const { rows, records } = setUp();
  rows.set('theme', text);
  await records.write('theme', 'dark');
  await records.write('theme', 'light');
  expect(await records.read('theme')).toBe('light');
  expect([...rows.values()].filter((value) => value === text)).toHaveLength(1);
});

test('nothing is written that could not be read back', async () => {
  const { rows, records } = setUp();
  await expect(records.write('theme', 'sepia')).rejects.toThrow();
  await expect(records.write('ledger', entry('ش'.repeat(1e6)), '1')).rejects.toThrow(
    RecordTooLargeError,
  );
  expect(rows.size).toBe(0);
});

test('a list of recents is bounded and holds each item once', () => {
  const numbers = [...Array(100).keys(), 95];
  const recents = numbers.reduce((items, item) => withRecent(items, item, String), []);
  expect(recents).toHaveLength(20);
  expect(recents.slice(0, 6)).toEqual([95, 99, 98, 97, 96, 94]);
});
