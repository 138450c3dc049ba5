import { times, type Box, type Point, type Size } from '../geometry';

/** Where a copy of a figure goes. It is flipped left to right first, then scaled and turned. */
export interface Placement {
  x?: number;
  y?: number;
  turn?: number;
  scale?: number;
  flip?: boolean;
}

/** Art names no colors, only these roles, so it takes on those of any look. */
export type Tone = 'tint' | 'text' | 'ground' | 'light' | 'shade' | 'cutout';

export interface Shape {
  /** SVG path data. */
  path: string;
  /** The width of its outline. Without one the shape is filled. */
  line?: number;
  tone?: Tone;
  opacity?: number;
}

export type Figure = Shape | { parts: Figure[]; at: Placement[] };

export interface Tile extends Size {
  figures: Figure[];
  opacity: number;
}

export interface Ornament {
  /** Mottled, grainy paper that darkens at its edges: 0 is new and 1 is centuries old. */
  age?: number;
  /** Repeats over the whole page, evenly. */
  texture?: Tile;
  /** Repeats over the whole page, and fades where the verses stand. */
  lattice?: Tile;
  figures?: Figure[];
  /** How far the verses must keep from the page's sides, and from its head and foot. */
  clearance?: Point;
}

export interface Frame {
  figures: Figure[];
  /** The room left for the verses. */
  opening: Box;
  /** The part of the page that the frame encloses. An ornament is laid out in it. */
  field: Box;
  /** The outline of an arch or panel. Lattices cover the wall outside; scenes show through it. */
  window?: string;
}

export const copies = (at: Placement[], ...parts: Figure[]): Figure => ({ parts, at });

export const mirrored = (...parts: Figure[]) => copies([{}, { flip: true }], ...parts);

/** Copies round the origin, each standing on the circle and pointing outwards. */
export function ring(count: number, radius: number, part: Figure, { scale = 1, phase = 0 } = {}) {
  const spokes = times(count, (index) => ({ turn: ((index + phase) * 360) / count }));
  return copies(spokes, copies([{ y: -radius, scale }], part));
}

/** For a figure drawn as the top left corner. */
export function atCorners({ x, y, width, height }: Box): Placement[] {
  return [
    { x, y },
    { x: x + width, y, turn: 90 },
    { x: x + width, y: y + height, turn: 180 },
    { x, y: y + height, turn: 270 },
  ];
}

/**
 * Whole repeats along each side, for a figure drawn `pitch` long and centred on the top side.
 * They are scaled to meet exactly, and stop short of the corners by `clearance`.
 */
export function alongSides(box: Box, pitch: number, clearance: number, ...parts: Figure[]) {
  return atCorners(box).map((corner, side) => {
    const length = (side % 2 === 0 ? box.width : box.height) - 2 * clearance;
    const count = Math.max(1, Math.round(length / pitch));
    const step = length / count;
    const at = times(count, (index) => ({
      x: clearance + (index + 0.5) * step,
      scale: step / pitch,
    }));
    return copies([corner], copies(at, ...parts));
  });
}

/** The same scatter on every draw, so that a card matches its preview (Park–Miller). */
export function scatter(seed: number): () => number {
  let state = seed * 7919;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}
