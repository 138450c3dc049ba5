/** The scanner's meter automaton, walked a word at a time. */
import { COST_UNIT } from '../../meter/pricing';
import {
  AT_CAESURA,
  AT_END,
  compileAutomaton,
  type Foot,
  type FormGraph,
  type Gate,
  type Layout,
} from '../../meter/automaton';
import type { Meter, Slot } from '../../meter/table';
import type { Weights } from '../../meter/weights';
import { ANY_PAUSE, ANY_WORD, Next } from './graph';

/** A point in a verse of one form. */
export interface Point {
  id: number;
  graph: FormGraph;
  /** The feet that agree with the beats heard since the last gate. */
  feet: Foot[];
  heard: number;
  /** What may come after a word that ends here. */
  next: number;
  /** At the verse's end, the kind of its last foot. */
  darb: Slot | undefined;
  /** At a caesura that is lawful only when both hemistichs rhyme. */
  needsRhyme: boolean;
  onBeat: Landing[][];
  onRhythm: Map<string, Landing[]>;
}

export interface Landing {
  point: Point;
  cost: number;
  crossesCaesura: boolean;
}

export interface Track {
  starts: Point[];
  walk(from: Point, beats: string): Landing[];
}

/** A foot's price to the ear, from its learned cost in nats. Infinity leaves the foot out. */
export type FootPrice = (learnedCost: number, foot: Foot) => number;

export function createTrack(
  meters: Meter[],
  layout: Layout,
  weights: Weights,
  footPrice: FootPrice,
): Track {
  const automaton = compileAutomaton(meters, layout);
  const prices = automaton.feet.map((foot) =>
    footPrice(weights[layout][foot.index] * COST_UNIT, foot),
  );
  const atGate = new Map<Gate, Point[]>();
  let count = 0;

  function addPoint(graph: FormGraph, feet: Foot[], heard: number): Point {
    const rest = { darb: undefined, needsRhyme: false, onBeat: [], onRhythm: new Map() };
    return { id: count++, graph, feet, heard, next: ANY_WORD, ...rest };
  }

  function gatePoint(graph: FormGraph, gate: Gate, last?: Foot): Point {
    const darb = gate.zone === AT_END ? last?.slot : undefined;
    const points = atGate.get(gate) ?? [];
    const known = points.find((point) => point.darb === darb);
    if (known) return known;
    const feet = gate.feet.filter(({ index }) => prices[index] < Infinity);
    const point = { ...addPoint(graph, feet, 0), darb };
    if (darb) point.next = layout === 'line' ? ANY_PAUSE : Next.rhyme;
    if (last && gate.zone === AT_CAESURA) {
      const { isUndivided, endings } = graph.form;
      point.next = ANY_PAUSE;
      point.needsRhyme = !!isUndivided || !endings.some(({ arud }) => arud.includes(last.shape));
    }
    atGate.set(gate, [...points, point]);
    return point;
  }

  function afterBeat({ graph, feet, heard }: Point, beat: string): Landing[] {
    const agreeing = feet.filter(({ shape }) => shape.beats[heard] === beat);
    const unfinished = agreeing.filter(({ shape }) => shape.beats.length > heard + 1);
    const landings = agreeing
      .filter((foot) => !unfinished.includes(foot))
      .map((foot) => ({ point: gatePoint(graph, foot.next, foot), cost: prices[foot.index] }));
    if (unfinished.length)
      landings.push({ point: addPoint(graph, unfinished, heard + 1), cost: 0 });
    return landings.map((landing) => ({ ...landing, crossesCaesura: false }));
  }

  function follow(from: Landing, beats: string, at: number, found: Landing[]): void {
    if (at === beats.length) return void found.push(from);
    const { point } = from;
    const crossesCaesura = from.crossesCaesura || (at > 0 && point.next !== ANY_WORD);
    const landings = (point.onBeat[beats.charCodeAt(at) & 1] ??= afterBeat(point, beats[at]));
    for (let i = 0; i < landings.length; i++) {
      const cost = from.cost + landings[i].cost;
      follow({ point: landings[i].point, cost, crossesCaesura }, beats, at + 1, found);
    }
  }

  function walk(point: Point, beats: string): Landing[] {
    let found = point.onRhythm.get(beats);
    if (!found) {
      point.onRhythm.set(beats, (found = []));
      follow({ point, cost: 0, crossesCaesura: false }, beats, 0, found);
    }
    return found;
  }

  return { starts: automaton.forms.map((graph) => gatePoint(graph, graph.start)), walk };
}
