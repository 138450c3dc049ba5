import type { Variation } from './types';

/** One way in which a foot may sound. */
export interface Shape {
  name: string;
  baseName: string;
  /** `1` for a moving letter and `0` for a still one. */
  beats: string;
  variations: Variation[];
  /** Sightings that it is credited with before training, so that a rare meter has sane costs. */
  priorCount?: number;
}

/** The shapes that alternate freely at one place of a poem's lines, the usual one first. */
export type Slot = Shape[];

/** A last foot of the ṣadr, and the last feet of the ʿajuz that may go with it. */
export interface Ending {
  arud: Slot;
  darbs: Slot[];
}

export interface Form {
  id: string;
  /** The meter and the form together: مجزوء الكامل */
  name: string;
  /** Every foot of a hemistich but its last. */
  hashw: Slot[];
  endings: Ending[];
  /** Further shapes of the verse's very first foot (kharm). */
  openings?: Slot;
  /** Each line is a whole verse (mashṭūr, manhūk), so two of them have to rhyme. */
  isUndivided?: boolean;
}

export interface Meter<Id extends string = string> {
  id: Id;
  name: string;
  /** Other ids by which a scan can be pinned to this meter. */
  aliases?: string[];
  /** One Arabic line on its other names, and on what is disputed. */
  note?: string;
  /** The usual count of a meter that is counted in syllables. It is tried only when pinned. */
  syllables?: number;
  /** The meter that is named when a rhythm fits both. */
  yieldsTo?: string;
  forms: Form[];
}

/** A shape from its vowelled name, in which every moving letter bears its vowel. */
export function shape(name: string, baseName = name, variations: Variation[] = []): Shape {
  const beats = name.replace(/[ء-ي]([\u064E-\u0650])?\u0652?| /g, (letter, vowel?: string) =>
    letter === ' ' ? '' : vowel ? '1' : '0',
  );
  return { name, baseName, beats, variations };
}

/** The vowelled feet of one hemistich as it usually sounds, for a meter picker. */
export function usualFeet({ forms: [form], syllables }: Meter): string[] {
  if (syllables) return [];
  return [...form.hashw, form.endings[0].arud].map(([usual]) => usual.name);
}
