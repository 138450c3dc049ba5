import { z } from 'zod';

import type { Point, Size } from '../looks/geometry';
import { hexSchema, lookSchema } from '../looks/look';

export const SHAPES = ['square', 'portrait', 'story'] as const;
export const PENS = ['round', 'nib'] as const;
export const BRUSH_WIDTH = { min: 2, max: 20 };

/** Card units. They are also the fewest pixels that a rendered card has. */
export const CARD_WIDTH = 1080;
export const CARD_SIZES: Record<Shape, Size> = {
  square: { width: CARD_WIDTH, height: 1080 },
  portrait: { width: CARD_WIDTH, height: 1350 },
  story: { width: CARD_WIDTH, height: 1920 },
};

const isPoint = (point: unknown) =>
  Array.isArray(point) && point.length === 2 && point.every(Number.isInteger);

const brushSchema = z.object({
  pen: z.enum(PENS),
  color: hexSchema,
  width: z.int().min(BRUSH_WIDTH.min).max(BRUSH_WIDTH.max),
});

const strokeSchema = brushSchema.extend({
  // A tuple schema would copy tens of thousands of points at every save, between two strokes.
  points: z.custom<Point[]>(
    (points) => Array.isArray(points) && points.length > 0 && points.every(isPoint),
  ),
});

/** A poem's card. It is stored under the poem's id. */
export const designSchema = z.object({
  poemId: z.string(),
  verseIds: z.array(z.string()),
  shape: z.enum(SHAPES),
  showsTitle: z.boolean(),
  showsPoet: z.boolean(),
  look: lookSchema,
  /** A null color follows the text's. */
  brush: brushSchema.extend({ color: hexSchema.nullable() }),
  strokes: z.array(strokeSchema),
  /** The paid image, and the fingerprint of the card that it shows. */
  rendered: z.object({ file: z.string(), of: z.int() }).nullable(),
});

export type Shape = (typeof SHAPES)[number];
export type Brush = z.infer<typeof brushSchema>;
export type Stroke = z.infer<typeof strokeSchema>;
export type Design = z.infer<typeof designSchema>;
