const LEAST_CORRELATION = 0.7;
/** Out of 255. Screens with wide color shift a capture's tones a little. */
const MOST_SHIFT = 24;
/** A card that varies less than this, such as white on white, has no pattern to look for. */
const FLAT = 0.5;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Whether two grids of brightness show the same picture. A blank or half-drawn one does not. */
export function looksAlike(wanted: number[], found: number[]): boolean {
  const [wantedMean, foundMean] = [mean(wanted), mean(found)];
  if (Math.abs(wantedMean - foundMean) > MOST_SHIFT) return false;
  const spread = (values: number[], middle: number) =>
    Math.sqrt(mean(values.map((value) => (value - middle) ** 2)));
  const [wantedSpread, foundSpread] = [spread(wanted, wantedMean), spread(found, foundMean)];
  if (wantedSpread < FLAT) return true;
  const together = mean(wanted.map((value, at) => (value - wantedMean) * (found[at] - foundMean)));
  return foundSpread >= FLAT && together / (wantedSpread * foundSpread) >= LEAST_CORRELATION;
}
