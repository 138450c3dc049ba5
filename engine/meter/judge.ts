import { align, formsFittingHalf, type Path } from './aligner';
import { addBreaks, dropUnusualReadings } from './breaks';
import type { Lattice } from './lattice';
import type { Mode } from './mode';
import { COST_UNIT, type PricedForm } from './pricing';
import { byCost } from './reader';
import { isNatural, strainOf } from './strain';

const WITHOUT_BREAKS = { bound: Infinity, kept: 100, breaking: 0 };
const FOR_ONE_BREAK = { kept: 150, breaking: 25 };
const FOR_MANY_BREAKS = { kept: 40, breaking: 5 };
/** A verse with one break seldom costs more than this above its likeliest reading. */
const ONE_BREAK_COST = { line: 15, verse: 21, rhymed: 23 };
const PLAUSIBLE_TADWIR_COST = 7;
/** A break has to win by this much more to take a verse out of the meter in which it is sound. */
const RENAMING_COST = 1.5;

export function soundPaths(lattice: Lattice, forms: PricedForm[]): Path[] {
  return align(lattice, forms, WITHOUT_BREAKS);
}

/** One break leaves a hemistich whole, which rules out most forms unless a word joins the two. */
function formsForOneBreak(lattice: Lattice, forms: PricedForm[], sound: Path[]): PricedForm[] {
  if (lattice.layout === 'line' || forms.length === 1) return forms;
  const fitting = formsFittingHalf(lattice, forms, WITHOUT_BREAKS);
  return forms.filter(
    (form) =>
      fitting.has(form) ||
      form.graph === sound[0]?.graph ||
      lattice.tadwirCost + form.tadwirCost * COST_UNIT <= PLAUSIBLE_TADWIR_COST,
  );
}

function mayOverrule({ graph, cost, arcs }: Path, sound: Path | undefined): boolean {
  if (!sound || graph.meter === sound.graph.meter) return true;
  return cost + RENAMING_COST * arcs.filter(({ breakKind }) => breakKind).length < sound.cost;
}

/** Each form's best path, with breaks wherever they cost less than a sound reading. */
export function judge(mode: Mode, lattice: Lattice, forms: PricedForm[]): Path[] {
  const sound = soundPaths(lattice, forms);
  if (sound.length && isNatural(sound[0], lattice.freeCost)) return sound;

  const soundCost = sound[0]?.cost ?? Infinity;
  const likelyForms = formsForOneBreak(lattice, forms, sound);
  addBreaks(lattice, mode.breakCosts);
  const bound = Math.min(soundCost, lattice.freeCost + ONE_BREAK_COST[lattice.layout]);
  let broken = align(lattice, likelyForms, { bound, ...FOR_ONE_BREAK });
  if (!broken.length && !sound.length)
    broken = align(lattice, forms, { bound: Infinity, ...FOR_MANY_BREAKS });

  const paths = [...sound, ...broken.filter((path) => mayOverrule(path, sound[0]))]
    .sort(byCost)
    .filter(({ graph }, index, all) => all.findIndex((path) => path.graph === graph) === index);
  const [best] = paths;
  if (!sound.includes(best) || strainOf(best) <= mode.soundLimit) return paths;
  // A run of far-fetched readings may not hide a break.
  dropUnusualReadings(lattice);
  return align(
    lattice,
    forms.filter(({ graph }) => graph === best.graph),
    { bound: Infinity, ...FOR_MANY_BREAKS },
  );
}
