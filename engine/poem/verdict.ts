import type { HemistichScan, VerseScan } from '../meter/types';
import { qafiyaOf } from '../rhyme/qafiya';

type HalfVerdict = 'sound' | 'broken' | 'unrecognised';
export type OverallVerdict = HalfVerdict | 'counted';

/** What a poem keeps of one verse's scan. */
export interface Verdict {
  halves: HalfVerdict[];
  /** The likeliest cause of the first break. */
  brokenWord: string | null;
  qafiya: string | null;
  /** Of each half, in a meter that is only counted and so cannot break. */
  syllables?: number[];
}

function halfVerdict({ isRecognised, brokenFootIndexes }: HemistichScan): HalfVerdict {
  if (!isRecognised) return 'unrecognised';
  return brokenFootIndexes.length > 0 ? 'broken' : 'sound';
}

export function verdictOf({ hemistichs }: VerseScan): Verdict {
  const halves = hemistichs.map(halfVerdict);
  const last = hemistichs[hemistichs.length - 1];
  return {
    halves,
    brokenWord: hemistichs[halves.indexOf('broken')]?.breaks[0]?.word ?? null,
    qafiya: last.isRecognised ? qafiyaOf(last) : null,
    syllables: last.syllables && hemistichs.flatMap(({ syllables }) => syllables?.count ?? []),
  };
}

export const isSound = ({ halves }: Verdict) => halves.every((half) => half === 'sound');

export const recognisedHalves = ({ halves }: Verdict) =>
  halves.filter((half) => half !== 'unrecognised').length;

/** One half that is not in the poem's meter at all breaks the verse. */
export function overallVerdict(verdict: Verdict): OverallVerdict {
  if (verdict.syllables) return 'counted';
  if (isSound(verdict)) return 'sound';
  return recognisedHalves(verdict) > 0 ? 'broken' : 'unrecognised';
}
