import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createRotation } from './rotation';

const MINUTE = 60_000;
let rotation;

beforeEach(() => {
  vi.useFakeTimers();
  rotation = createRotation(MINUTE);
  rotation.catchUp();
});
afterEach(() => void vi.useRealTimers());

function positionAfter(milliseconds) {
  vi.advanceTimersByTime(milliseconds);
  return rotation.state.get().position;
}

test('it turns on the minute, and has not drifted a day later', () => {
  expect(positionAfter(MINUTE - 1)).toBe(0);
  expect(positionAfter(1)).toBe(1);
  expect(positionAfter(1440 * MINUTE - 1)).toBe(1440);
  expect(positionAfter(1)).toBe(1441);
});

test('a pause keeps what was left of the interval', () => {
  positionAfter(40_000);
  rotation.pause();
  expect(positionAfter(90 * MINUTE)).toBe(0);
  rotation.catchUp();
  rotation.resume();
  expect(positionAfter(19_999)).toBe(0);
  expect(positionAfter(1)).toBe(1);
});

test('after timers slept in the background it is back on its beat', () => {
  vi.setSystemTime(Date.now() + 3.5 * MINUTE);
  rotation.catchUp();
  expect(positionAfter(29_999)).toBe(3);
  expect(positionAfter(1)).toBe(4);
});

test('a clock set back does not turn the verses back', () => {
  positionAfter(2 * MINUTE);
  vi.setSystemTime(Date.now() - 60 * MINUTE);
  rotation.catchUp();
  expect(positionAfter(MINUTE)).toBe(3);
});

test('a verse stepped to stays paused, then gets a whole interval', () => {
  positionAfter(50_000);
  rotation.pause();
  rotation.step(-1);
  expect(positionAfter(5 * MINUTE)).toBe(-1);
  rotation.resume();
  expect(positionAfter(MINUTE - 1)).toBe(-1);
  expect(positionAfter(1)).toBe(0);
});

test('stopping leaves no timer', () => {
  rotation.stop();
  expect(vi.getTimerCount()).toBe(0);
});
