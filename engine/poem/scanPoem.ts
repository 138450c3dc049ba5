import type { MeterMatch, Scanner, ScanRequest, VerseScan } from '../meter/types';
import { likeliestForm } from './likeliestForm';
import { isSound, verdictOf, type Verdict } from './verdict';

export type Line = Pick<ScanRequest, 'sadr' | 'ajuz'>;

interface Settlement extends Pick<MeterMatch, 'form' | 'formName'> {
  meter: string;
}

export interface PoemScan {
  settled: Settlement;
  /** One for each line, reached in the settled meter and form. */
  verdicts: Verdict[];
}

/** Pauses after each verse, yielding how much is done. */
type Work<Result> = Generator<number, Result, void>;

/** Forcing lines into a wrong meter is slow, so the poet's is tried on this many first. */
const SAMPLE_SIZE = 12;

export const soundShare = ({ verdicts }: PoemScan) =>
  verdicts.filter(isSound).length / verdicts.length;

function* between<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  let step = work.next();
  for (; !step.done; step = work.next()) yield from + step.value * (to - from);
  return step.value;
}

function* eachLine<Result>(lines: readonly Line[], task: (line: Line, index: number) => Result) {
  const results: Result[] = [];
  for (const line of lines) yield results.push(task(line, results.length)) / lines.length;
  return results;
}

/** A line of prose often passes for broken verse, but its lines do not agree on a meter. */
const asUnrecognised = ({ halves }: Verdict): Verdict => ({
  halves: halves.map(() => 'unrecognised'),
  brokenWord: null,
  qafiya: null,
});

function* settle(scanner: Scanner, lines: readonly Line[], meter?: string): Work<PoemScan> {
  const scanAlone = (line: Line) => scanner.scan({ ...line, meter });
  const alone = yield* between(0, 0.85, eachLine(lines, scanAlone));
  const best = likeliestForm(alone);
  const isInBest = ({ nearest }: VerseScan) =>
    nearest.id === best.meter && nearest.form === best.form;
  const scanInBest = (line: Line, index: number) =>
    isInBest(alone[index]) && isSound(verdictOf(alone[index]))
      ? alone[index]
      : scanner.scan({ ...line, ...best });
  const scans = yield* between(0.85, 1, eachLine(lines, scanInBest));

  const { form, formName } = (scans.find(isInBest) ?? scans[0]).nearest;
  const scan = {
    settled: { meter: meter ?? best.meter, form, formName },
    verdicts: scans.map(verdictOf),
  };
  const agreeing = alone.filter((line) => line.meter?.id === best.meter);
  const isVerse = meter || agreeing.length * 2 >= lines.length || soundShare(scan) > 1 / 3;
  return isVerse ? scan : { ...scan, verdicts: scan.verdicts.map(asUnrecognised) };
}

function sampleOf(lines: readonly Line[]): Line[] {
  const stride = Math.ceil(lines.length / SAMPLE_SIZE);
  return lines.filter((_, index) => index % stride === 0);
}

function* holds(scanner: Scanner, lines: readonly Line[], declared: string): Work<boolean> {
  if (soundShare(yield* between(0, 0.5, settle(scanner, lines, declared))) >= 0.5) return true;
  return soundShare(yield* between(0.5, 1, settle(scanner, lines))) <= 0.5;
}

/**
 * Settles one meter and form from all the lines (one at least), then judges each line in it. The
 * poet's own meter holds unless most lines break it and most are sound in another.
 */
export function* scanPoem(
  scanner: Scanner,
  lines: readonly Line[],
  declared: string | null,
): Work<PoemScan> {
  if (!declared) return yield* settle(scanner, lines);
  const isKept = yield* between(0, 0.1, holds(scanner, sampleOf(lines), declared));
  return yield* between(0.1, 1, settle(scanner, lines, isKept ? declared : undefined));
}

/** Judges more lines of a poem whose meter is settled already. */
export function* scanInSettled(
  scanner: Scanner,
  lines: readonly Line[],
  settled: Settlement,
): Work<PoemScan> {
  const { meter, form } = settled;
  const judge = (line: Line) => verdictOf(scanner.scan({ ...line, meter, form }));
  return { settled, verdicts: yield* eachLine(lines, judge) };
}
