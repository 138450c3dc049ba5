import { z } from 'zod';

import {
  ARRANGEMENTS,
  DIRECTIONS,
  FACE_IDS,
  FRAME_IDS,
  ORNAMENT_IDS,
} from '../../constants/lookIds';

/** As a percentage of the size at which the verses fit themselves. */
export const FONT_SIZE = { min: 50, max: 160, step: 10 };
export const MAX_ZOOM = 4;
export const MAX_DIM = 0.85;

export const hexSchema = z.string().regex(/^#[0-9A-F]{6}$/);
const fraction = z.number().min(0).max(1);

const gradientSchema = z.object({
  type: z.literal('gradient'),
  from: hexSchema,
  to: hexSchema,
  direction: z.enum(DIRECTIONS),
});

const photoSchema = z.object({
  type: z.literal('photo'),
  /** A name among the app's image files. iOS moves their folder on update, so never a path. */
  file: z.string().min(1),
  /** The photo's own dark and light tones, from which the text color is chosen. */
  shadow: hexSchema,
  highlight: hexSchema,
  /** Which part shows where the photo overflows: 0 is its left or top edge. */
  x: fraction,
  y: fraction,
  zoom: z.number().min(1).max(MAX_ZOOM),
  dim: z.number().min(0).max(MAX_DIM),
  blur: fraction,
});

/** How verses are dressed, on the Display and on a card alike. */
export const lookSchema = z.object({
  fontId: z.enum(FACE_IDS),
  fontSize: z.int().min(FONT_SIZE.min).max(FONT_SIZE.max),
  showsMarks: z.boolean(),
  arrangement: z.enum(ARRANGEMENTS),
  /** Null is automatic: a shade of the tint that reads well on the background. */
  textColor: hexSchema.nullable(),
  /** The color of the ornament and the frame. */
  tint: hexSchema,
  background: z.discriminatedUnion('type', [
    z.object({ type: z.literal('color'), color: hexSchema }),
    gradientSchema,
    photoSchema,
  ]),
  ornament: z.enum(ORNAMENT_IDS).nullable(),
  frame: z.enum(FRAME_IDS).nullable(),
});

export type Look = z.infer<typeof lookSchema>;
export type Background = Look['background'];
export type Gradient = z.infer<typeof gradientSchema>;
export type Photo = z.infer<typeof photoSchema>;

const keys = new WeakMap<Look, string>();

/** The same text for equal looks: parsing puts their fields in one order. */
export function lookKey(look: Look): string {
  const key = keys.get(look) ?? JSON.stringify(lookSchema.parse(look));
  keys.set(look, key);
  return key;
}

export const photoOf = ({ background }: Look) => (background.type === 'photo' ? background : null);
