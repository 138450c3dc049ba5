import type { Work } from './types';

/** Runs a part of some larger work, reporting its progress as the stretch from `start` to `end`. */
export function* within<Result>(start: number, end: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}

/** Runs work to its end without a pause. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

const MOST_REMEMBERED = 4000;

/** Remembers a function's results, and starts afresh once it holds too many. */
export function remembering<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    if (known.has(key)) return known.get(key) as Value;
    if (known.size >= MOST_REMEMBERED) known.clear();
    const value = compute(key);
    known.set(key, value);
    return value;
  };
}
