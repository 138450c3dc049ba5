const SLICE_MS = 24;

/** Long work that pauses often, yielding how much of it is done, from 0 to 1. */
export type SlicedWork<Result> = Generator<number, Result, void>;

interface Options {
  signal: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Runs the work between frames, so that the screen keeps answering. Null if it was cancelled. */
export async function runInSlices<Result>(
  work: SlicedWork<Result>,
  { signal, onProgress }: Options,
): Promise<Result | null> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) return null;
    const sliceEnd = performance.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && performance.now() < sliceEnd) step = work.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}
