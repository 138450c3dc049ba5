import { endsLine, toBits, type Arc, type Lattice, type Node } from './lattice';
import type { BreakCosts } from './mode';
import { byCost } from './reader';
import type { BreakKind } from './types';

/** Only readings this close to a word's likeliest are tried with a break in them. */
const READING_BEAM = 3;
const SHORTEST_WORD = 2;
export const LONGEST_WORD = 9;
const LONGEST_HEMISTICH = 32;
/** More beats than this do not fit an arc's bits beside a missing word's. */
const MOST_BEATS = 20;

type Add = (kind: BreakKind, cost: number, bits: number, known: number, length: number) => void;

function addBeatBreaks(arc: Arc, costs: BreakCosts, addArc: Add): void {
  const { bits, length } = arc;
  // One beat tells the poet more than a wrong word does, so it never costs as much.
  const most = costs.wrongWord + costs.perBeat * (length - 1);
  const add = (kind: BreakKind, cost: number, mended: number, size: number) =>
    addArc(kind, Math.min(cost, most), mended, -1, size);
  const opensWithConjunction = arc.readings[0].place.word.bare[0] === 'و';
  for (let at = 0; at <= length; at++) {
    const head = bits & ((1 << at) - 1);
    const tail = bits >> at;
    const before = at ? (bits >> (at - 1)) & 1 : -1;
    // Within a run of like beats every place gives the same result, so only the first is tried.
    if (before !== 1)
      add('missingMoving', costs.missingBeat, head | ((2 * tail + 1) << at), length + 1);
    if (before !== 0) add('missingStill', costs.missingBeat, head | ((2 * tail) << at), length + 1);
    if (at === length) break;
    const beat = tail & 1;
    add(beat ? 'shouldBeStill' : 'shouldMove', costs.wrongBeat, bits ^ (1 << at), length);
    if (beat === before) continue;
    const cost = !at && opensWithConjunction ? costs.extraConjunction : costs.extraBeat;
    add(beat ? 'extraMoving' : 'extraStill', cost, head | ((tail >> 1) << at), length - 1);
  }
}

function addGaps({ bits, length }: Arc, isLast: boolean, costs: BreakCosts, add: Add): void {
  for (let gap = SHORTEST_WORD; gap <= (isLast ? LONGEST_HEMISTICH : LONGEST_WORD); gap++) {
    const cost = costs.missingWord + costs.perBeat * Math.max(0, gap - LONGEST_WORD);
    if (gap <= LONGEST_WORD) add('missingBefore', cost, bits << gap, -1 << gap, length + gap);
    if (isLast) add('missingAfter', cost, bits, (1 << length) - 1, length + gap);
  }
}

function addWordBreaks(arc: Arc, isLast: boolean, costs: BreakCosts, add: Add): void {
  const sizeCost = costs.perBeat * arc.length;
  const isParticle = arc.readings[0].place.word.bare.length <= 2 && !isLast;
  add('extraWord', isParticle ? costs.extraParticle : costs.extraWord + sizeCost, 0, 0, 0);
  // A line's last word may stand for all that is left of it, so that some path always exists.
  const longest = isLast ? LONGEST_HEMISTICH : LONGEST_WORD;
  for (let length = isLast ? 1 : SHORTEST_WORD; length <= longest; length++) {
    // Where a whole word's beats are lacking, a missing word is the likelier cause.
    const lacking = Math.max(0, length - arc.length - SHORTEST_WORD);
    add('wrongWord', costs.wrongWord + sizeCost + costs.perBeat * lacking, 0, 0, length);
  }
}

function swapped(first: Arc, second: Arc, cost: number): Arc {
  const [earlier, later] = [first.readings[0], second.readings[0]];
  // Before a still letter a long vowel drops, and any other still letter takes a vowel.
  const link = /[اويى]$/.test(later.place.word.bare) ? '' : '1';
  const opening = earlier.beats[0] === '0' ? later.beats.replace(/0$/, link) : later.beats;
  const beats = opening + earlier.beats;
  return {
    from: first.from,
    bits: toBits(beats),
    known: -1,
    length: beats.length,
    cost: first.cost + second.cost + cost,
    wordIndex: first.wordIndex,
    readings: [earlier, later],
    breakKind: 'swappedWords',
  };
}

const isLikely = ({ cost }: Arc, rivals: Arc[]) => cost <= rivals[0].cost + READING_BEAM;

export function dropUnusualReadings({ nodes }: Lattice): void {
  for (const node of nodes)
    node.arcs = node.arcs.filter((arc, _, arcs) => arc.breakKind || isLikely(arc, arcs));
}

/** Adds an arc for each way in which a word could be mended, at the cost of that break. */
export function addBreaks({ nodes }: Lattice, costs: BreakCosts): void {
  const likely = nodes.map(({ arcs }) => arcs.filter((arc) => isLikely(arc, arcs)));
  for (const node of nodes) {
    const origins = new Set<Node>();
    for (const arc of likely[node.index]) {
      const { from, wordIndex, readings } = arc;
      const add: Add = (breakKind, cost, bits, known, length) =>
        node.arcs.push({
          from,
          bits,
          known,
          length,
          cost: arc.cost + cost,
          wordIndex,
          readings,
          breakKind,
        });
      if (!origins.has(from)) addWordBreaks(arc, endsLine(node), costs, add);
      origins.add(from);
      if (arc.length > MOST_BEATS) continue;
      addBeatBreaks(arc, costs, add);
      addGaps(arc, endsLine(node), costs, add);
      for (const first of endsLine(from) ? [] : likely[from.index]) {
        if (first.length + arc.length <= MOST_BEATS)
          node.arcs.push(swapped(first, arc, costs.swappedWords));
      }
    }
    node.arcs.sort(byCost);
  }
}
