import { stripMarks } from '../../engine/text/marks';

const JOINER = '\u200D';

function needsJoiner(before = '', after = ''): boolean {
  const pair = stripMarks(before).slice(-1) + after.slice(0, 1);
  // A joiner between lām and alif would break their ligature.
  return /^[^اأإآدذرزوؤةء][^ء]$/.test(pair) && !/^ل[اأإآ]/.test(pair);
}

/** A phone may shape each coloured run of a word alone; joiners keep the letters connected. */
export function withJoiners(runs: string[]): string[] {
  const joiner = (index: number) => (needsJoiner(runs[index - 1], runs[index]) ? JOINER : '');
  return runs.map((run, index) => joiner(index) + run + joiner(index + 1));
}
