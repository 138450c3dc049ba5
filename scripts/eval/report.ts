import type { ScanRequest, VerseScan } from '../../engine/meter/types';
import { stripMarks } from '../../engine/text/marks';
import type { Verse } from '../train/classicalCorpus';

export const typed = ({ sadr, ajuz }: Verse): ScanRequest => ({ sadr, ajuz });
export const bare = ({ sadr, ajuz }: Verse): ScanRequest => ({
  sadr: stripMarks(sadr),
  ajuz: stripMarks(ajuz),
});
export const isSound = ({ meter, hemistichs }: VerseScan) =>
  !!meter && hemistichs.every(({ confidence }) => confidence === 1);
export const isCaught = ({ meter, hemistichs }: VerseScan, half: number) =>
  !!meter && hemistichs[half].confidence < 1;

/** Prints the percentage of rows that pass each check, in all and for each group. */
export function report<Row>(
  title: string,
  rows: Row[],
  checks: Record<string, (row: Row) => boolean>,
  groupOf?: (row: Row) => string,
): void {
  const results = rows.map((row) => ({
    group: groupOf?.(row),
    passes: Object.values(checks).map((check) => check(row)),
  }));
  const groups = ['all', ...(groupOf ? new Set(rows.map(groupOf).sort()) : [])];
  const lines = groups.map((name) => {
    const own = results.filter(({ group }) => name === 'all' || group === name);
    const percent = (index: number) =>
      Math.round((1000 * own.filter(({ passes }) => passes[index]).length) / own.length) / 10;
    return [
      name,
      {
        rows: own.length,
        ...Object.fromEntries(Object.keys(checks).map((check, index) => [check, percent(index)])),
      },
    ];
  });
  console.log(title);
  console.table(Object.fromEntries(lines));
}
