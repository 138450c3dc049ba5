import { AT_CAESURA, AT_END, IN_AJUZ, IN_SADR, type Layout } from './automaton';
import { mayRhyme, type Junction } from './junction';
import type { Follower } from './mode';
import { byCost, type Reader, type Reading } from './reader';
import type { BreakKind } from './types';
import { markingOf, parseWord, type Word } from './words';

/** A reading of a word, or a break in it, as the beats that the meter has to take. */
export interface Arc {
  from: Node;
  /** The beats, first one lowest. Those whose bit in `known` is clear match anything. */
  bits: number;
  known: number;
  length: number;
  cost: number;
  /** The word's index in the whole verse. */
  wordIndex: number;
  /** Two for swapped words, in their typed order. */
  readings: Reading[];
  breakKind: BreakKind | undefined;
}

/** A point between two words. */
export interface Node {
  index: number;
  /** The zones of the verse in which it may lie. */
  zones: number;
  /** The arcs that end here, cheapest first. */
  arcs: Arc[];
  /** The cost and the beats of the likeliest reading of all later words. */
  restCost: number;
  restBeats: number;
}

/** Every plausible reading of a verse. */
export interface Lattice {
  layout: Layout;
  /** From the verse's end back to its start. */
  nodes: Node[];
  starts: Node[];
  /** The cost of the likeliest reading, whatever its rhythm. */
  freeCost: number;
  /** What it costs at least to read the hemistichs as sharing a word. */
  tadwirCost: number;
}

/** Where a word may lead, and what then follows it. */
interface Exit {
  node: Node;
  follower: Follower;
  cost: number;
}

interface Step {
  word: Word;
  wordIndex: number;
  after: Word | undefined;
  opensLine: boolean;
  exits: Exit[];
}

/** Exits this much dearer than the best one are not followed. */
const EXIT_BEAM = 9;

export function toBits(beats: string): number {
  let bits = 0;
  for (let i = beats.length - 1; i >= 0; i--) bits = (bits << 1) | (beats.charCodeAt(i) & 1);
  return bits;
}

export const endsLine = ({ zones }: Node) => zones === AT_CAESURA || zones === AT_END;

function plausible(exits: Exit[]): Exit[] {
  const total = ({ node, cost }: Exit) => node.restCost + cost;
  const limit = Math.min(...exits.map(total)) + EXIT_BEAM;
  return exits.filter((exit) => total(exit) <= limit);
}

export function buildLattice(
  read: Reader,
  sadr: Word[],
  ajuz: Word[],
  junctions: Record<Junction, number>,
): Lattice {
  const words = [...sadr, ...ajuz];
  const marking = markingOf(words);
  const nodes: Node[] = [];

  function addNode(zones: number, restCost: number): Node {
    nodes.push({ index: nodes.length, zones, arcs: [], restCost, restBeats: 0 });
    return nodes[nodes.length - 1];
  }

  const stepAt = (wordIndex: number, exits: Exit[], opensLine = !wordIndex): Step => ({
    word: words[wordIndex],
    wordIndex,
    after: words[wordIndex + 1],
    opensLine,
    exits,
  });

  /** Reads rival steps that start together, and gives the exits of the word before them. */
  function link(zones: number, steps: Step[]): Exit[] {
    const entries: Partial<Record<Follower, Exit>> = {};
    for (const { word, wordIndex, after, opensLine, exits } of steps) {
      for (const { node, follower, cost: exitCost } of plausible(exits)) {
        const before = words[wordIndex - 1];
        for (const reading of read({ word, before, after, opensLine, follower, marking })) {
          const { length } = reading.beats;
          const opening = reading.beats[0] === '0' ? 'still' : 'moving';
          const entry = (entries[opening] ??= {
            node: addNode(zones, Infinity),
            follower: opening,
            cost: 0,
          });
          const from = entry.node;
          const cost = reading.cost + exitCost;
          node.arcs.push({
            from,
            bits: toBits(reading.beats),
            known: -1,
            length,
            cost,
            wordIndex,
            readings: [reading],
            breakKind: undefined,
          });
          if (cost + node.restCost >= from.restCost) continue;
          from.restCost = cost + node.restCost;
          from.restBeats = length + node.restBeats;
        }
      }
    }
    return Object.values(entries);
  }

  function linkRun(zones: number, first: number, last: number, exits: Exit[]): Exit[] {
    return last < first
      ? exits
      : linkRun(zones, first, last - 1, link(zones, [stepAt(last, exits)]));
  }

  const isRhymed = ajuz.length > 0 && mayRhyme(sadr[sadr.length - 1], ajuz[ajuz.length - 1]);
  const layout = !ajuz.length ? 'line' : isRhymed ? 'rhymed' : 'verse';
  const stops: Follower[] = layout === 'verse' ? ['caesura'] : ['caesura', 'rhyme'];
  const stopAt = (node: Node, cost: number) => stops.map((follower) => ({ node, follower, cost }));
  const end = addNode(AT_END, 0);
  const last = sadr.length - 1;

  /** The ways to read the ṣadr's last word, which depend on how the ʿajuz joins it. */
  function junctionSteps(): Step[] {
    const closing: Exit = { node: end, follower: 'rhyme', cost: 0 };
    const rest = linkRun(AT_CAESURA | IN_AJUZ | AT_END, last + 2, words.length - 1, [closing]);
    const paused = link(AT_CAESURA, [stepAt(last + 1, rest, true)]);
    const exits = paused.flatMap(({ node }) => stopAt(node, junctions.pause));
    if (junctions.whole < EXIT_BEAM) {
      const runOn = link(IN_SADR | IN_AJUZ, [stepAt(last + 1, rest)]);
      exits.push(...runOn.map((exit) => ({ ...exit, cost: junctions.whole })));
    }
    if (junctions.split >= EXIT_BEAM) return [stepAt(last, exits)];
    const shared = stepAt(
      last,
      rest.map((exit) => ({ ...exit, cost: junctions.split })),
    );
    return [
      stepAt(last, exits),
      { ...shared, word: parseWord(sadr[last].text + ajuz[0].text), after: ajuz[1] },
    ];
  }

  const sadrZones = IN_SADR | (ajuz.length ? AT_CAESURA : AT_END);
  const lastSteps = ajuz.length ? junctionSteps() : [stepAt(last, stopAt(end, 0))];
  const starts = linkRun(sadrZones, 0, last - 1, link(sadrZones, lastSteps)).map(
    ({ node }) => node,
  );
  for (const node of nodes) node.arcs.sort(byCost);
  return {
    layout,
    nodes,
    starts,
    tadwirCost: Math.min(junctions.whole, junctions.split),
    freeCost: Math.min(...starts.map((node) => node.restCost)),
  };
}
