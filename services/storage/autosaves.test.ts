import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { memoryServices } from '../../test/support/memoryServices';
import { createAutosaves } from './autosaves';
import { createRecords } from './records';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function setUp() {
  const services = memoryServices();
  const write = vi.spyOn(services.storage, 'setItem');
  const records = createRecords(services);
  const autosaves = createAutosaves(records);
  return { write, records, autosaves, theme: await autosaves.open('theme', 'automatic') };
}

test('a run of changes shows at once and is written once', async () => {
  const { write, records, autosaves, theme } = await setUp();
  theme.change(() => 'light');
  theme.change(() => 'dark');
  expect((await autosaves.open('theme', 'automatic')).state.get().value).toBe('dark');
  await vi.runAllTimersAsync();
  expect(write).toHaveBeenCalledTimes(1);
  expect(await records.read('theme')).toBe('dark');
});

test('a failed save says so, keeps the change, and can be tried again', async () => {
  const { write, records, theme } = await setUp();
  write.mockRejectedValueOnce(new Error('full'));
  theme.change(() => 'dark');
  await vi.runAllTimersAsync();
  expect(theme.state.get()).toEqual({ value: 'dark', hasSaveFailed: true });
  expect(await theme.save()).toBe(true);
  expect(theme.state.get().hasSaveFailed).toBe(false);
  expect(await records.read('theme')).toBe('dark');
});

test('a waiting save does not bring a removed record back', async () => {
  const { records, autosaves, theme } = await setUp();
  theme.change(() => 'dark');
  await autosaves.remove('theme');
  await vi.runAllTimersAsync();
  expect(await records.read('theme')).toBeNull();
});
