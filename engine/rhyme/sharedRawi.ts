import type { Ending } from './rawi';

export interface LineRhyme {
  rawi: string;
  /** It leaves the rawī that the other lines keep. */
  strays: boolean;
}

export interface SharedRawi {
  /** Null where the lines keep no single rawī, as in couplets and quatrains. */
  rawi: string | null;
  lines: LineRhyme[];
}

/** Gives one letter for all those that rhyme with each other. */
export type SoundOf = (letter: string) => string;

/** A letter that this share of the lines keeps is the poet's choice and no accident. */
const PLAIN_SHARE = 0.8;
const LEAST_SHARE = 2 / 3;
/** This many lines in a row on another rawī are a new section, not a slip. */
const SECTION_LENGTH = 3;

interface Tally {
  sound: string;
  letter: string;
  lineCount: number;
  /** Counts a line for less where the letter is not its likeliest rawī. */
  weight: number;
}

function tally(endings: readonly Ending[], soundOf: SoundOf): Tally[] {
  const tallies = new Map<string, Tally>();
  for (const { rawis } of endings) {
    rawis.map(soundOf).forEach((sound, rank, sounds) => {
      if (sounds.indexOf(sound) < rank) return;
      const entry = tallies.get(sound) ?? { sound, letter: rawis[rank], lineCount: 0, weight: 0 };
      entry.lineCount += 1;
      entry.weight += 1 / (rank + 1);
      tallies.set(sound, entry);
    });
  }
  return [...tallies.values()].sort((a, b) => b.weight - a.weight);
}

function chooseRawi(endings: readonly Ending[], soundOf: SoundOf): Tally | null {
  const tallies = tally(endings, soundOf);
  const [likeliest] = tallies;
  if (!likeliest) return null;
  if (likeliest.lineCount >= endings.length * PLAIN_SHARE) return likeliest;
  // Every line of a poem in ـبا ends in alif, but only a maqṣūra rhymes on it.
  const isMaqsura = endings.filter(({ isMaqsur }) => isMaqsur).length * 3 >= endings.length;
  const [widest] = tallies
    .filter(({ sound }) => sound !== 'ا' || isMaqsura)
    .sort((a, b) => b.lineCount - a.lineCount);
  return widest && widest.lineCount >= endings.length * LEAST_SHARE ? widest : null;
}

function isInSection(sounds: string[][], index: number): boolean {
  return sounds[index].some((sound) => {
    let [first, last] = [index, index];
    while (index - first < SECTION_LENGTH && sounds[first - 1]?.includes(sound)) first--;
    while (last - index < SECTION_LENGTH && sounds[last + 1]?.includes(sound)) last++;
    return last - first + 1 >= SECTION_LENGTH;
  });
}

/** The rawī that a run of lines rests on, and the lines that leave it. */
export function sharedRawi(endings: readonly Ending[], soundOf: SoundOf): SharedRawi {
  const chosen = chooseRawi(endings, soundOf);
  const kept = endings.map(({ rawis }) => rawis.find((rawi) => soundOf(rawi) === chosen?.sound));
  const otherSounds = endings.map(({ rawis }, index) => (kept[index] ? [] : rawis.map(soundOf)));
  return {
    rawi: chosen?.letter ?? null,
    lines: endings.map(({ rawis }, index) => ({
      rawi: kept[index] ?? rawis[0],
      strays: chosen !== null && !kept[index] && !isInSection(otherSounds, index),
    })),
  };
}
