import type { Mode } from '../../constants/meters';
import type { Scanner } from '../../engine/meter/types';
import { scanInSettled, scanPoem, type PoemScan } from '../../engine/poem/scanPoem';
import { recognisedHalves } from '../../engine/poem/verdict';
import type { SlicedWork } from '../slices';
import { cleanVerse, currentMark, currentSettlement, type CleanVerse } from './marks';
import type { Mark, Poem } from './poemSchema';

interface PlannedVerse extends CleanVerse, Pick<Mark, 'paid'> {
  id: string;
  isJudged: boolean;
}

/** What scanning a poem now would take. No hemistich's text is ever charged for twice. */
export interface ScanPlan extends Pick<Poem, 'meter'> {
  dialect: Mode;
  verses: PlannedVerse[];
  /** The settlement that stays in force. Null if the meter is to be settled from all the lines. */
  kept: Poem['settled'];
  /** The most that it can cost. */
  cost: number;
}

export function planScan(poem: Poem): ScanPlan {
  const settled = currentSettlement(poem);
  const scannable = poem.verses.flatMap((verse) => {
    const text = cleanVerse(verse);
    if (typeof text === 'string') return [];
    const mark = currentMark(poem, verse);
    const isJudged = Boolean(settled && mark?.verdict);
    return { ...text, id: verse.id, paid: mark?.paid ?? 0, isJudged };
  });
  const waiting = scannable.filter(({ isJudged }) => !isJudged);
  // A meter settled from a few lines must not bind a poem that is now mostly new.
  const kept = waiting.length * 2 <= scannable.length ? settled : null;
  const verses = kept ? waiting : scannable;
  const cost = verses.reduce((sum, { halfCount, paid }) => sum + halfCount - paid, 0);
  return { dialect: poem.dialect, meter: poem.meter, verses, kept, cost };
}

export const linesOf = ({ verses }: ScanPlan) => verses.map(({ line }) => line);

export function runPlan(scanner: Scanner, plan: ScanPlan): SlicedWork<PoemScan> {
  const lines = linesOf(plan);
  return plan.kept
    ? scanInSettled(scanner, lines, plan.kept)
    : scanPoem(scanner, lines, plan.meter);
}

export const foundNoMeter = ({ kept }: ScanPlan, { verdicts }: PoemScan) =>
  !kept && !verdicts.some(recognisedHalves);

function marksOf({ verses }: ScanPlan, { verdicts }: PoemScan): Mark[] {
  return verdicts.map((verdict, index) => ({
    of: verses[index].fingerprint,
    paid: Math.max(verses[index].paid, recognisedHalves(verdict)),
    verdict,
  }));
}

export function chargeFor(plan: ScanPlan, scan: PoemScan): number {
  return marksOf(plan, scan).reduce((sum, { paid }, n) => sum + paid - plan.verses[n].paid, 0);
}

/** The poem may have been edited meanwhile: a mark holds only for the text that it was made for. */
export function withMarks(poem: Poem, plan: ScanPlan, scan: PoemScan): Poem {
  const marks = { ...poem.marks };
  if (!plan.kept) for (const id in marks) marks[id] = { ...marks[id], verdict: null };
  marksOf(plan, scan).forEach((mark, index) => (marks[plan.verses[index].id] = mark));
  const isAsPlanned = poem.dialect === plan.dialect && poem.meter === plan.meter;
  return {
    ...poem,
    marks,
    meter: isAsPlanned ? scan.settled.meter : poem.meter,
    settled: { ...scan.settled, dialect: plan.dialect },
  };
}
