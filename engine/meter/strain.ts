import type { Path } from './aligner';

const NATURAL_COST = 1.5;
/** Some meters vary far more freely than others, so the feet's cost counts only in part. */
const FEET_SHARE = 0.5;
/** A hemistich alone bears all the cost of its form and of a slip, so it counts as more than one. */
const LONE_HEMISTICH_SHARE = 1.35;

const wordsCost = ({ arcs }: Path) => arcs.reduce((sum, { cost }) => sum + cost, 0);

/** Whether a path reads the words much as they would be read outside any meter. */
export function isNatural(path: Path, freeCost: number): boolean {
  return wordsCost(path) <= freeCost + NATURAL_COST;
}

/** How far-fetched a path is, in nats for each hemistich. */
export function strainOf(path: Path): number {
  const words = wordsCost(path);
  const hemistichs = path.feet.some(({ half }) => half) ? 2 : LONE_HEMISTICH_SHARE;
  return (words + FEET_SHARE * (path.cost - words)) / hemistichs;
}
