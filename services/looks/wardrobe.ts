import { z } from 'zod';

import { hexSchema, lookSchema, type Look } from './look';

export const MAX_LOOK_NAME = 24;
const MAX_RECENT_COLORS = 6;

/** What the user has made, for the Display and for cards alike. */
export const wardrobeSchema = z.object({
  /** Newest first. No two share a name. */
  looks: z.array(z.object({ name: z.string().min(1).max(MAX_LOOK_NAME), look: lookSchema })),
  recentColors: z.array(hexSchema),
});

export type Wardrobe = z.infer<typeof wardrobeSchema>;
export type NameFault = 'empty' | 'tooLong' | 'taken';

export const EMPTY_WARDROBE: Wardrobe = { looks: [], recentColors: [] };

export const tidyName = (typed: string) =>
  typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** `current` is the name of the look being renamed, which it may keep. */
export function nameFault({ looks }: Wardrobe, name: string, current?: string): NameFault | null {
  if (name === '') return 'empty';
  if (name.length > MAX_LOOK_NAME) return 'tooLong';
  return name !== current && looks.some((saved) => saved.name === name) ? 'taken' : null;
}

export function withLook(wardrobe: Wardrobe, name: string, look: Look): Wardrobe {
  return { ...wardrobe, looks: [{ name, look }, ...withoutLook(wardrobe, name).looks] };
}

export function withoutLook(wardrobe: Wardrobe, name: string): Wardrobe {
  return { ...wardrobe, looks: wardrobe.looks.filter((saved) => saved.name !== name) };
}

export function withLookRenamed(wardrobe: Wardrobe, from: string, name: string): Wardrobe {
  const looks = wardrobe.looks.map((saved) => (saved.name === from ? { ...saved, name } : saved));
  return { ...wardrobe, looks };
}

/** `draft` is the color that this one was refined from, and takes the place of. */
export function withRecentColor(wardrobe: Wardrobe, color: string, draft: string | null): Wardrobe {
  const others = wardrobe.recentColors.filter((other) => other !== color && other !== draft);
  return { ...wardrobe, recentColors: [color, ...others].slice(0, MAX_RECENT_COLORS) };
}
