import { clamp, distance, type Point, type Size } from '../looks/geometry';
import { CARD_SIZES, type Shape, type Stroke } from './design';

/** In card units. Closer points add only a finger's tremor. */
const MIN_STEP = 6;
/** A stroke may run this far off the card, so that it leaves the edge cleanly. */
const BLEED = 60;
// These keep a design within one record.
const MAX_POINTS = 42_000;
const MAX_STROKES = 1500;
const MAX_STROKE_POINTS = 2000;

/** A touch on the card as shown. Gestures measure from the left even in a right-to-left layout. */
export function toCardPoint(touch: { x: number; y: number }, shown: Size, card: Size): Point {
  const scale = card.width / shown.width;
  const within = (value: number, limit: number) =>
    clamp(Math.round(value * scale), -BLEED, limit + BLEED);
  return [within(touch.x, card.width), within(touch.y, card.height)];
}

export function extended(points: Point[], point: Point): Point[] {
  const last = points.at(-1);
  const isNew = !last || distance(last, point) >= MIN_STEP;
  return isNew && points.length < MAX_STROKE_POINTS ? [...points, point] : points;
}

/** The verses stay in the middle of any shape, so the drawing keeps its place round the middle. */
export function strokesMoved(strokes: Stroke[], from: Shape, to: Shape): Stroke[] {
  const shift = (CARD_SIZES[to].height - CARD_SIZES[from].height) / 2;
  return strokes.map((stroke) => ({
    ...stroke,
    points: stroke.points.map(([x, y]): Point => [x, y + shift]),
  }));
}

export function hasRoomToDraw(strokes: Stroke[]): boolean {
  const points = strokes.reduce((sum, stroke) => sum + stroke.points.length, 0);
  return strokes.length < MAX_STROKES && points < MAX_POINTS;
}
