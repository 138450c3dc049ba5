import { cleanHemistich } from '../text/hemistich';
import { createAligner, type Aligner, type Path } from './aligner';
import { compileAutomaton, type FormGraph, type Layout } from './automaton';
import { addBreaks } from './breaks';
import { junctionCosts } from './junction';
import { buildLattice } from './lattice';
import type { Mode } from './mode';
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

function pinned(graphs: FormGraph[], request: ScanRequest): FormGraph[] {
  const id = request.meter;
  if (!id) return graphs.filter(({ meter }) => !meter.syllables);
  const ofMeter = graphs.filter(({ meter }) => meter.id === id || meter.aliases?.includes(id));
  if (!ofMeter.length) throw new RangeError(`Unknown meter: ${id}`);
  // An undivided form has no graph for two lines that do not rhyme.
  const ofForm = ofMeter.filter(({ form }) => form.id === request.form);
  return ofForm.length ? ofForm : ofMeter;
}

export function createMatcher(mode: Mode, weights: Weights): Matcher {
  const read = createReader(mode.letterChoices, weights);
  const compiled: Partial<Record<Layout, { graphs: FormGraph[]; align: Aligner }>> = {};

  function compile(layout: Layout) {
    const automaton = compileAutomaton(mode.meters, layout);
    return { graphs: automaton.forms, align: createAligner(automaton, weights[layout]) };
  }

  function search(request: ScanRequest, allowsBreaks: boolean): Match {
    const sadr = parseWords(cleanHemistich(request.sadr));
    const ajuz = request.ajuz ? parseWords(cleanHemistich(request.ajuz)) : [];
    const junctions =
      mode.allowsTadwir && ajuz.length ? junctionCosts(weights.junctions, sadr, ajuz) : NO_TADWIR;
    const lattice = buildLattice(read, sadr, ajuz, junctions);
    const { layout, freeCost } = lattice;
    const { graphs, align } = (compiled[layout] ??= compile(layout));
    const candidates = pinned(graphs, request);
    const sound = align(lattice, candidates, Infinity);
    if (!allowsBreaks) return { sadr, ajuz, layout, freeCost, paths: sound };

    addBreaks(lattice, mode.breakCosts);
    const mended = align(lattice, candidates, sound[0]?.cost ?? Infinity);
    const paths = [...sound, ...mended]
      .sort(byCost)
      .filter(({ graph }, index, all) => all.findIndex((path) => path.graph === graph) === index);
    return { sadr, ajuz, layout, freeCost, paths };
  }

  return {
    read,
    matchSound: (request) => search(request, false),
    match: (request) => search(request, true),
  };
}
