import { expect, test } from 'vitest';

import { runInSlices } from './slices';

test('gives the result of work that ends', async () => {
  function* work() {
    yield 0.5;
    return 'done';
  }
  expect(await runInSlices(work(), new AbortController())).toBe('done');
});

test('reports progress, and stops endless work when cancelled', async () => {
  function* endless() {
    for (;;) yield 0.25;
  }
  const controller = new AbortController();
  const reports = [];
  function onProgress(fraction) {
    reports.push(fraction);
    controller.abort();
  }
  expect(await runInSlices(endless(), { signal: controller.signal, onProgress })).toBeNull();
  expect(reports).toEqual([0.25]);
});
