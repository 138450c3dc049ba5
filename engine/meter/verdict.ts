import { foldSpelling } from '../text/fold';
import type { Path } from './aligner';
import { LONGEST_WORD } from './breaks';
import type { Match } from './matcher';
import type { Mode } from './mode';
import type { HemistichReport } from './report';
import { isNatural, strainOf } from './strain';

/** Another meter is offered when its sound reading costs at most this much more. */
const EQUAL_COST = 1.5;
const MAX_BREAKS = 2;

type Limits = Pick<Mode, 'soundLimit' | 'recognitionLimit'>;

const isSound = ({ arcs }: Path) => arcs.every(({ breakKind }) => !breakKind);
const beatsOf = ({ feet }: Path) => feet.map(({ shape }) => shape.beats).join('');

/** Whether convention names a rhythm after `heir`, although it is commoner in `best`. */
function inherits(heir: Path, best: Path): boolean {
  if (heir.graph.form.isUndivided || beatsOf(heir) !== beatsOf(best)) return false;
  if (heir.graph.meter === best.graph.meter) return !!best.graph.form.isUndivided;
  const isUnvaried = heir.feet.every(({ shape }) => !shape.variations.length);
  return (
    heir.graph.meter.id === best.graph.meter.yieldsTo &&
    (isUnvaried || heir.cost <= best.cost + EQUAL_COST)
  );
}

export function choosePath(paths: Path[]): Path {
  return paths.find((path) => inherits(path, paths[0])) ?? paths[0];
}

/** The best sound path of each other meter, or undivided form, that fits as well as the chosen one. */
export function equalPaths(paths: Path[], chosen: Path): Path[] {
  if (!isSound(chosen)) return [];
  const fits = (path: Path) =>
    isSound(path) && (path.cost <= chosen.cost + EQUAL_COST || beatsOf(path) === beatsOf(chosen));
  return [chosen, ...paths.filter(fits)]
    .filter(
      ({ graph }, index, all) =>
        all.findIndex(
          ({ graph: { meter, form } }) =>
            meter === graph.meter && form.isUndivided === graph.form.isUndivided,
        ) === index,
    )
    .slice(1);
}

function isMendable({ breaks, feet, pattern }: HemistichReport): boolean {
  const expected = feet.reduce((sum, { expectedPattern }) => sum + expectedPattern.length, 0);
  const gap = Math.abs(pattern.length - expected);
  return breaks.length <= MAX_BREAKS && gap <= LONGEST_WORD && gap <= pattern.length;
}

/** Where "broken" ends and "not recognised" begins. docs/prosody.md gives the rule in words. */
export function recognisedHalves(
  match: Match,
  reports: HemistichReport[],
  limits: Limits | null,
): boolean[] {
  const [path] = match.paths;
  const strain = strainOf(path);
  if (limits && isSound(path))
    return reports.map(() => strain <= limits.soundLimit || isNatural(path, match.freeCost));
  if (!limits || strain <= limits.recognitionLimit) return reports.map(isMendable);

  const sadrArcs = path.arcs.filter(({ wordIndex }) => wordIndex < match.sadr.length);
  const sadrCost = path.runningCosts[sadrArcs.length - 1];
  const isVouchedFor = reports.some(
    ({ breaks }, half) =>
      !breaks.length && (half ? path.cost - sadrCost : sadrCost) <= limits.soundLimit,
  );
  return reports.map((report) => isVouchedFor && report.breaks.length <= 1 && isMendable(report));
}

export function hasTasri({ graph, feet }: Path, reports: HemistichReport[]): boolean {
  const arud = feet[graph.form.hashw.length];
  const [sadrEnd, ajuzEnd] = reports.map(({ prosodicText }) =>
    foldSpelling(prosodicText)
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
