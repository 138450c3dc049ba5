/** The scanner's meter automaton, walked a word at a time. */
import { COST_UNIT } from '../../meter/pricing';
import { AT_CAESURA, AT_END, compileAutomaton } from '../../meter/automaton';
import type { Foot, FormGraph, Gate, Layout } from '../../meter/automaton';
import type { Meter, Slot } from '../../meter/table';
import type { Weights } from '../../meter/weights';
import { ANY_PAUSE, ANY_WORD, Next } from './graph';

/** A foot's price to the ear, from its learned cost in nats. Infinity leaves the foot out. */
export type FootPrice = (learnedCost: number, foot: Foot, graph: FormGraph) => number;

/** What the points of one form share. */
interface Course {
  priceOf(foot: Foot): number;
  atGate: Map<Gate, Point[]>;
  start?: Point;
}

/** A point in a verse. */
export interface Point {
  id: number;
  /** Its index among the points of its meter, once those have been surveyed. */
  seat: number;
  graph: FormGraph;
  course: Course;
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

const NOWHERE: Landing[] = [];
let pointCount = 0;

function newPoint(
  { graph, course }: Pick<Point, 'graph' | 'course'>,
  feet: Foot[],
  heard: number,
): Point {
  const id = pointCount++;
  return {
    id,
    seat: 0,
    graph,
    course,
    feet,
    heard,
    next: ANY_WORD,
    darb: undefined,
    needsRhyme: false,
    onBeat: [],
    onRhythm: new Map(),
  };
}

function gatePoint(on: Pick<Point, 'graph' | 'course'>, gate: Gate, last?: Foot): Point {
  const { atGate, priceOf } = on.course;
  const darb = gate.zone === AT_END ? last?.slot : undefined;
  const points = atGate.get(gate) ?? [];
  const known = points.find((point) => point.darb === darb);
  if (known) return known;
  const point = newPoint(
    on,
    gate.feet.filter((foot) => priceOf(foot) < Infinity),
    0,
  );
  point.darb = darb;
  if (last && (darb || gate.zone === AT_CAESURA)) {
    const { isUndivided, endings } = on.graph.form;
    point.next = last.half ? Next.rhyme : ANY_PAUSE;
    point.needsRhyme =
      !darb && (!!isUndivided || !endings.some(({ arud }) => arud.includes(last.shape)));
  }
  atGate.set(gate, [...points, point]);
  return point;
}

function afterBeat(from: Point, beat: string): Landing[] {
  const { feet, heard, course } = from;
  const agreeing = feet.filter(({ shape }) => shape.beats[heard] === beat);
  const unfinished = agreeing.filter(({ shape }) => shape.beats.length > heard + 1);
  const landings = agreeing
    .filter((foot) => !unfinished.includes(foot))
    .map((foot) => ({ point: gatePoint(from, foot.next, foot), cost: course.priceOf(foot) }));
  if (unfinished.length) landings.push({ point: newPoint(from, unfinished, heard + 1), cost: 0 });
  return landings.map((landing) => ({ ...landing, crossesCaesura: false }));
}

export const landingsOf = (point: Point, beat: string) =>
  (point.onBeat[Number(beat)] ??= afterBeat(point, beat));

function follow(
  point: Point,
  cost: number,
  crossesCaesura: boolean,
  beats: string,
  at: number,
): Landing[] {
  if (at === beats.length) return [{ point, cost, crossesCaesura }];
  const crosses = crossesCaesura || (at > 0 && point.next !== ANY_WORD);
  const landings = landingsOf(point, beats[at]);
  let found = NOWHERE;
  for (let i = 0; i < landings.length; i++) {
    const more = follow(landings[i].point, cost + landings[i].cost, crosses, beats, at + 1);
    if (more.length) found = found.length ? found.concat(more) : more;
  }
  return found;
}

/** Where some beats lead from a point. */
export function walk(point: Point, beats: string): Landing[] {
  let found = point.onRhythm.get(beats);
  if (!found) point.onRhythm.set(beats, (found = follow(point, 0, false, beats, 0)));
  return found;
}

/** The start of the next verse. */
export const restart = (point: Point) =>
  (point.course.start ??= gatePoint(point, point.graph.start));

export const startsVerse = (point: Point) => point === restart(point);

/** The start of each form that the prices leave open. */
export function createTrack(
  meters: Meter[],
  layout: Layout,
  weights: Weights,
  footPrice: FootPrice,
): Point[] {
  return compileAutomaton(meters, layout)
    .forms.map((graph) => {
      const priceOf = (foot: Foot) =>
        footPrice(weights[layout][foot.index] * COST_UNIT, foot, graph);
      return gatePoint({ graph, course: { priceOf, atGate: new Map() } }, graph.start);
    })
    .filter(({ feet }) => feet.length);
}
