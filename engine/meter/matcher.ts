import { cleanHemistich } from '../text/hemistich';
import { align, type Path } from './aligner';
import { compileAutomaton, type Layout } from './automaton';
import { addBreaks } from './breaks';
import { junctionCosts } from './junction';
import { buildLattice, type Lattice } from './lattice';
import type { Mode } from './mode';
import { priceForms, type PricedForm } from './pricing';
import { byCost, createReader, type Reader } from './reader';
import type { ScanRequest } from './types';
import type { Weights } from './weights';
import { parseWords, type Word } from './words';

export interface Match {
  sadr: Word[];
  ajuz: Word[];
  layout: Layout;
  /** The cost of the likeliest reading, whatever its rhythm. */
  freeCost: number;
  /** The best path of each form that comes close, cheapest first. */
  paths: Path[];
}

export interface Matcher {
  read: Reader;
  /** Only the paths without a break, of which there may be none. */
  matchSound(request: ScanRequest): Match;
  /** At least one path, with breaks wherever they cost less than a sound reading. */
  match(request: ScanRequest): Match;
}

const NO_TADWIR = { pause: 0, whole: Infinity, split: Infinity };

/** A verse with one break seldom costs more than this above its likeliest reading. */
const ONE_BREAK_COST = 19;

function candidates(forms: PricedForm[], request: ScanRequest): PricedForm[] {
  const id = request.meter;
  if (!id) return forms.filter(({ graph }) => !graph.meter.syllables);
  const ofMeter = forms.filter(
    ({ graph: { meter } }) => meter.id === id || meter.aliases?.includes(id),
  );
  if (!ofMeter.length) throw new RangeError(`Unknown meter: ${id}`);
  // An undivided form has no graph for two lines that do not rhyme.
  const ofForm = ofMeter.filter(({ graph }) => graph.form.id === request.form);
  return ofForm.length ? ofForm : ofMeter;
}

/** The paths with breaks that beat `soundCost`. The dear search for several breaks comes last. */
function brokenPaths(lattice: Lattice, forms: PricedForm[], soundCost: number): Path[] {
  const bound = Math.min(soundCost, lattice.freeCost + ONE_BREAK_COST);
  const paths = align(lattice, forms, { bound, kept: 100, breaking: 20 });
  if (paths.length || bound === soundCost) return paths;
  return align(lattice, forms, { bound: soundCost, kept: 50, breaking: 6 });
}

export function createMatcher(mode: Mode, weights: Weights): Matcher {
  const read = createReader(mode.letterChoices, weights);
  const compiled: Partial<Record<Layout, PricedForm[]>> = {};

  function search(
    request: ScanRequest,
    allowsBreaks: boolean,
    allowsTadwir = mode.allowsTadwir,
  ): Match {
    const sadr = parseWords(cleanHemistich(request.sadr));
    const ajuz = request.ajuz ? parseWords(cleanHemistich(request.ajuz)) : [];
    const junctions =
      allowsTadwir && ajuz.length ? junctionCosts(weights.junctions, sadr, ajuz) : NO_TADWIR;
    const lattice = buildLattice(read, sadr, ajuz, junctions);
    const { layout, freeCost } = lattice;
    compiled[layout] ??= priceForms(compileAutomaton(mode.meters, layout), weights[layout]);
    const forms = candidates(compiled[layout], request);
    const sound = align(lattice, forms, { bound: Infinity, kept: 100, breaking: 0 });
    if (!allowsBreaks) return { sadr, ajuz, layout, freeCost, paths: sound };

    addBreaks(lattice, mode.breakCosts);
    const paths = [...sound, ...brokenPaths(lattice, forms, sound[0]?.cost ?? Infinity)]
      .sort(byCost)
      .filter(({ graph }, index, all) => all.findIndex((path) => path.graph === graph) === index);
    // A shared word cannot reach the caesura of a ṣadr that is far too short.
    return paths.length || !allowsTadwir
      ? { sadr, ajuz, layout, freeCost, paths }
      : search(request, true, false);
  }

  return {
    read,
    matchSound: (request) => search(request, false),
    match: (request) => search(request, true),
  };
}
