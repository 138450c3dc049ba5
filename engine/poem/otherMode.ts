import type { Scanner } from '../meter/types';
import { belongsToOtherMode } from '../vernacular/otherMode';
import type { Line } from './scanPoem';

type Mode = Parameters<typeof belongsToOtherMode>[0];

const SAMPLE_SIZE = 6;

/** Whether half of the poem's opening lines plainly belong to the mode that it was not scanned in. */
export function* isInOtherMode(
  scanners: Record<Mode, Scanner>,
  mode: Mode,
  lines: readonly Line[],
) {
  const sample = lines.slice(0, SAMPLE_SIZE);
  let count = 0;
  for (const line of sample) {
    const classical = scanners.classical.scan(line);
    yield 1;
    if (belongsToOtherMode(mode, { classical, vernacular: scanners.vernacular.scan(line) }))
      count++;
  }
  return count * 2 >= sample.length;
}
