import { cleanHemistich } from '../text/hemistich';
import type { Path } from './aligner';
import { compileAutomaton, type Layout } from './automaton';
import { judge, soundPaths } from './judge';
import { junctionCosts } from './junction';
import { buildLattice } from './lattice';
import type { Mode } from './mode';
import { priceForms, type PricedForm } from './pricing';
import { createReader, type Reader } from './reader';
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

/** The reader that judges a verse. */
function strictly(read: Reader, { libertyCost }: Mode, verse: Word[]): Reader {
  if (!libertyCost) return read;
  return (place) =>
    read(place).map((reading) => ({
      ...reading,
      cost: reading.cost + libertyCost(reading, verse),
    }));
}

export function createMatcher(mode: Mode, weights: Weights): Matcher {
  const read = createReader(mode, weights);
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
    const lattice = buildLattice(
      allowsBreaks ? strictly(read, mode, [...sadr, ...ajuz]) : read,
      sadr,
      ajuz,
      junctions,
    );
    const { layout, freeCost } = lattice;
    compiled[layout] ??= priceForms(compileAutomaton(mode.meters, layout), weights[layout]);
    const forms = candidates(compiled[layout], request);
    const paths = allowsBreaks ? judge(mode, lattice, forms) : soundPaths(lattice, forms);
    // A shared word cannot reach the caesura of a ṣadr that is far too short.
    return paths.length || !allowsBreaks || !allowsTadwir
      ? { sadr, ajuz, layout, freeCost, paths }
      : search(request, true, false);
  }

  return {
    read,
    matchSound: (request) => search(request, false),
    match: (request) => search(request, true),
  };
}
