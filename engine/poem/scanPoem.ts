import type { MeterMatch, Scanner, ScanRequest, VerseScan } from '../meter/types';
import { isSound, verdictOf, type Verdict } from './verdict';

export type Line = Pick<ScanRequest, 'sadr' | 'ajuz'>;

export interface Settlement extends Pick<MeterMatch, 'form' | 'formName'> {
  meter: string;
}

export interface PoemScan {
  settled: Settlement;
  /** One for each line, reached in the settled meter and form. */
  verdicts: Verdict[];
}

/** Pauses after each verse, yielding how much is done. */
type Work<Result> = Generator<number, Result, void>;

/** In nats. No line counts against a form for more, so a few mangled ones cannot sway the rest. */
const MOST_COST_OF_A_LINE = 8;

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

function cheapestForm(scans: VerseScan[]) {
  const savings = new Map<string, { meter: string; form: string; saved: number }>();
  for (const { meter, form, cost } of scans.flatMap(({ costs }) => costs)) {
    const entry = savings.get(`${meter} ${form}`) ?? { meter, form, saved: 0 };
    entry.saved += Math.max(0, MOST_COST_OF_A_LINE - cost);
    savings.set(`${meter} ${form}`, entry);
  }
  const [best] = [...savings.values()].sort((a, b) => b.saved - a.saved);
  const { meter, form } = best ?? { meter: scans[0].nearest.id, form: scans[0].nearest.form };
  return { meter, form };
}

function* settle(scanner: Scanner, lines: readonly Line[], meter?: string): Work<PoemScan> {
  const alone = yield* between(
    0,
    0.85,
    eachLine(lines, (line) => scanner.scan({ ...line, meter })),
  );
  const best = cheapestForm(alone);
  const inBest = (line: Line, index: number) => {
    const found = alone[index].meter;
    const isSettled = found?.id === best.meter && found.form === best.form;
    return isSettled && isSound(verdictOf(alone[index]))
      ? alone[index]
      : scanner.scan({ ...line, ...best });
  };
  const scans = yield* between(0.85, 1, eachLine(lines, inBest));
  return {
    settled: { meter: meter ?? best.meter, form: best.form, formName: scans[0].nearest.formName },
    verdicts: scans.map(verdictOf),
  };
}

const soundShare = ({ verdicts }: PoemScan) => verdicts.filter(isSound).length / verdicts.length;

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
  const asDeclared = yield* between(0, 0.6, settle(scanner, lines, declared));
  if (soundShare(asDeclared) >= 0.5) return asDeclared;
  const asFound = yield* between(0.6, 1, settle(scanner, lines));
  return soundShare(asFound) > 0.5 ? asFound : asDeclared;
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
