import { z } from 'zod';

import { westernDigits } from '../../constants/strings/numbers';
import { lookSchema } from '../looks/look';
import { DEFAULT_LOOK } from '../looks/readyLooks';
import type { PoemSummary } from '../poems/poemSchema';

export const INTERVAL = { min: 1, max: 120 };

const intervalSchema = z.int().min(INTERVAL.min).max(INTERVAL.max);

export const displaySettingsSchema = z.object({
  source: z.enum(['poem', 'favourites']),
  poemId: z.string().nullable(),
  intervalMinutes: intervalSchema,
  look: lookSchema,
});

export type DisplaySettings = z.infer<typeof displaySettingsSchema>;

export const FIRST_DISPLAY: DisplaySettings = {
  source: 'poem',
  poemId: null,
  intervalMinutes: 5,
  look: DEFAULT_LOOK,
};

export function parseInterval(typed: string): number | null {
  if (typed.length > 20) return null;
  const digits = westernDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .trim();
  return /^\d+$/.test(digits) ? (intervalSchema.safeParse(Number(digits)).data ?? null) : null;
}

/** The chosen poem or, where none was chosen or it has been deleted, the last one written in. */
export function poemOnShow(
  shelf: readonly PoemSummary[],
  poemId: string | null,
): PoemSummary | null {
  let latest: PoemSummary | null = null;
  for (const poem of shelf) {
    if (poem.id === poemId) return poem;
    if (poem.verseCount > 0 && poem.updatedAt > (latest?.updatedAt ?? '')) latest = poem;
  }
  return latest;
}
