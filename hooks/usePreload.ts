import { useEffect } from 'react';

const AFTER_FIRST_PAINT_MS = 300;

/** Readies a part of the engine once the screen has painted, so that its first use is quick. */
export function usePreload(load: () => Promise<unknown>) {
  useEffect(() => {
    // A failure is reported when the part is really needed, which loads it again.
    const timer = setTimeout(() => load().catch(() => {}), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [load]);
}
