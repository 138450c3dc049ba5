import { createObservable } from '../observable';

/**
 * Which verse is due. The position comes from the time elapsed, never from counting timers, so a
 * late or suspended timer cannot make it drift. It grows without end; the caller loops it.
 */
export function createRotation(intervalMs: number) {
  const state = createObservable({ position: 0, isPaused: false });
  let elapsed = 0;
  let countedAt: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function count() {
    const now = Date.now();
    // A clock that is set back takes no time away.
    if (countedAt !== null) elapsed += Math.max(0, now - countedAt);
    return now;
  }

  function stop() {
    count();
    countedAt = null;
    clearTimeout(timer);
  }

  function settle(isPaused: boolean) {
    const now = count();
    countedAt = isPaused ? null : now;
    const position = Math.floor(elapsed / intervalMs);
    clearTimeout(timer);
    if (!isPaused) timer = setTimeout(catchUp, (position + 1) * intervalMs - elapsed);
    state.set({ position, isPaused });
  }

  /** Starts the clock, or brings it up to date after the app has been in the background. */
  function catchUp() {
    settle(state.get().isPaused);
  }

  return {
    state,
    catchUp,
    stop,
    pause: () => settle(true),
    resume: () => settle(false),
    /** The verse stepped to gets a whole interval. */
    step(by: number) {
      stop();
      elapsed = (state.get().position + by) * intervalMs;
      catchUp();
    },
  };
}
