import type { Suggestion } from '../../engine/rewording/types';
import type { Engines } from '../engines';
import { toRequest, type ScanOutcome } from '../scanning/scanVerse';
import { runInSlices } from '../slices';

/** The repairs of one hemistich, worked out between frames. Null if that was cancelled. */
export async function suggest(
  engines: Engines,
  { query, scan }: ScanOutcome,
  index: number,
  signal: AbortSignal,
): Promise<Suggestion[] | null> {
  const repair = await engines.repairers[query.mode]();
  return runInSlices(repair(toRequest(query), scan, index), { signal });
}
