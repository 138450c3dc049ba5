import { foldSpelling } from '../text/fold';
import type { Path } from './aligner';
import type { Match } from './matcher';
import type { HemistichReport } from './report';

/** Another meter is offered when its sound reading costs at most this much more. */
const EQUAL_COST = 1.5;

const isSound = ({ arcs }: Path) => arcs.every(({ breakKind }) => !breakKind);
const beatsOf = ({ feet }: Path) => feet.map(({ shape }) => shape.beats).join('');

/** The cheapest path, unless prosodists give that very rhythm to another meter. */
export function choosePath(paths: Path[]): Path {
  const [best] = paths;
  const { yieldsTo } = best.graph.meter;
  const heir = paths.find(
    (path) => path.graph.meter.id === yieldsTo && beatsOf(path) === beatsOf(best),
  );
  return heir ?? best;
}

/** The best sound path of each other meter that fits as well as the chosen one. */
export function equalPaths(paths: Path[], chosen: Path): Path[] {
  if (!isSound(chosen)) return [];
  const fits = (path: Path) =>
    isSound(path) && (path.cost <= chosen.cost + EQUAL_COST || beatsOf(path) === beatsOf(chosen));
  return [chosen, ...paths.filter(fits)]
    .filter(
      ({ graph }, index, all) =>
        all.findIndex((path) => path.graph.meter === graph.meter) === index,
    )
    .slice(1);
}

/**
 * Where "broken" ends and "not recognised" begins. A sound hemistich vouches for the meter, and
 * its partner may then have two breaks. Without one, a hemistich may have one break, and the
 * verse has to stay within the limit on its cost.
 */
export function recognisedHalves(
  reports: HemistichReport[],
  cost: number,
  limit: number,
): boolean[] {
  const counts = reports.map(({ breaks }) => breaks.length);
  const total = counts.reduce((sum, count) => sum + count);
  const isVouchedFor = counts.includes(0);
  const isWithinLimit = cost <= limit * reports.length || (isVouchedFor && total <= 1);
  return counts.map((count) => isWithinLimit && count <= (isVouchedFor ? 2 : 1));
}

export function hasTasri({ graph, feet }: Path, reports: HemistichReport[]): boolean {
  const arud = feet[graph.form.hashw.length];
  const [sadrEnd, ajuzEnd] = reports.map(({ prosodicText }) =>
    foldSpelling(prosodicText.replace(/ى/g, 'ا'))
      .replace(/[اوي]$/, 'ا')
      .slice(-2),
  );
  return (
    !graph.form.isUndivided &&
    sadrEnd === ajuzEnd &&
    feet[feet.length - 1].slot.includes(arud.shape)
  );
}

export function hasTadwir({ ajuz }: Match, { arcs }: Path): boolean {
  const opensAjuz = arcs.some(({ readings }) =>
    readings.some(({ place }) => place.word === ajuz[0] && place.opensLine),
  );
  return ajuz.length > 0 && !opensAjuz;
}
