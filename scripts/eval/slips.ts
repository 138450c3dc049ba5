import type { Verse } from '../train/classicalCorpus';
import type { Random } from '../train/meter/random';

export const SLIP_KINDS = ['drop', 'particle', 'replace', 'swap', 'conjunction'] as const;

export interface Slip {
  verse: Verse;
  kind: (typeof SLIP_KINDS)[number];
  half: number;
  /** The words of that hemistich that may fairly be blamed. */
  culprits: number[];
}

const PARTICLES = ['قَدْ', 'لَا', 'مَا', 'يَا', 'مِنْ', 'لَمْ', 'ثُمَّ', 'إِنَّ'];

export function culpritsOf(kind: string, at: number): number[] {
  return kind === 'drop' ? [at - 1, at] : kind === 'swap' ? [at, at + 1] : [at];
}

/** A sound verse with one slip of the kind that poets make. */
export function putSlip(
  verse: Verse,
  kind: Slip['kind'],
  strangers: string[],
  random: Random,
): Slip {
  const below = (count: number) => Math.floor(random() * count);
  const half = below(2);
  const words = (half ? verse.ajuz : verse.sadr).split(' ');
  // The last word stays, as a poet keeps the rhyme.
  const at = below(words.length - (kind === 'swap' ? 2 : 1));
  if (kind === 'drop') words.splice(at, 1);
  if (kind === 'particle') words.splice(at, 0, PARTICLES[below(PARTICLES.length)]);
  if (kind === 'replace') words[at] = strangers[below(strangers.length)];
  if (kind === 'swap') words.splice(at, 2, words[at + 1], words[at]);
  if (kind === 'conjunction') words[at] = `وَ${words[at]}`;
  const culprits = culpritsOf(kind, at);
  return { verse: { ...verse, [half ? 'ajuz' : 'sadr']: words.join(' ') }, kind, half, culprits };
}
