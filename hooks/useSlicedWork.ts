import { useEffect, useRef, useState } from 'react';

import { runInSlices, type SlicedWork } from '../services/slices';

/** Runs one piece of long work at a time. Leaving the screen cancels it. */
export function useSlicedWork() {
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);

  const cancel = () => running.current?.abort();

  useEffect(() => cancel, []);

  /** Null if the work was cancelled. */
  function run<Result>(work: SlicedWork<Result>): Promise<Result | null> {
    cancel();
    const controller = new AbortController();
    running.current = controller;
    setProgress(0);
    return runInSlices(work, { signal: controller.signal, onProgress: setProgress }).finally(() => {
      if (running.current === controller) setProgress(null);
    });
  }

  return { run, cancel, progress };
}
