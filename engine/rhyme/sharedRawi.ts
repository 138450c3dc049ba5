import type { Ending } from './rawi';

interface Tally {
  letter: string;
  /** Of the lines that could rest on it. */
  share: number;
  /** Counts a line for less where the letter is not its likeliest rawī. */
  weight: number;
}

const LEAST_SHARE = 0.65;
const PLAIN_SHARE = 0.75;
const MAQSURA_SHARE = 0.9;

function tally(endings: readonly Ending[]): Tally[] {
  const counts = new Map<string, { lines: number; weight: number }>();
  for (const { rawis } of endings) {
    rawis.forEach((letter, rank) => {
      const { lines, weight } = counts.get(letter) ?? { lines: 0, weight: 0 };
      counts.set(letter, { lines: lines + 1, weight: weight + 1 / (rank + 1) });
    });
  }
  return [...counts]
    .map(([letter, { lines, weight }]) => ({ letter, share: lines / endings.length, weight }))
    .sort((a, b) => b.weight - a.weight);
}

/**
 * Every line in ـبا or ـبها ends alike even if one loses its bāʾ. This is the share of lines below
 * which such a bāʾ is taken for chance, and the letter that they all end in for the rawī.
 */
function chanceShare(lastLetter: string, endings: readonly Ending[]): number {
  if (lastLetter === 'ا') {
    const maqsurCount = endings.filter(({ isMaqsur }) => isMaqsur).length;
    if (maqsurCount * 2 > endings.length) return MAQSURA_SHARE;
    return maqsurCount > 0 ? PLAIN_SHARE : LEAST_SHARE;
  }
  const isOnlyWasl = lastLetter === 'ه' && !endings.some(({ rawis }) => rawis[0] === 'ه');
  return isOnlyWasl ? LEAST_SHARE : PLAIN_SHARE;
}

/** The rawī that most of the lines rest on. Null if they keep no single one. */
export function sharedRawi(endings: readonly Ending[]): string | null {
  const tallies = tally(endings);
  const [likeliest] = tallies;
  if (!likeliest) return null;
  const inAll = tallies.find(
    ({ letter, share }) => share === 1 && likeliest.share < chanceShare(letter, endings),
  );
  if (inAll) return inAll.letter;
  if (likeliest.share >= LEAST_SHARE) return likeliest.letter;
  return tallies.find(({ share }) => share >= PLAIN_SHARE)?.letter ?? null;
}
