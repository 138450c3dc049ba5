import { createClassicalScanner } from '../../../engine/meter/classical/scanner';
import type { Scanner, ScanRequest } from '../../../engine/meter/types';
import { stripMarks } from '../../../engine/text/marks';
import { belongsToOtherMode } from '../../../engine/vernacular/otherMode';
import { readAsset, readTable } from '../../dataFiles';
import type { Verse } from '../../train/classicalCorpus';
import { bare, report } from '../report';

const readClassical = (dataDir: string, name: string) =>
  readTable<'sadr' | 'ajuz'>(dataDir, `verse/${name}.tsv`);

/** How often each mode offers the other one, for verse of both kinds. */
export function reportOtherMode(
  vernacular: Scanner,
  dataDir: string,
  own: Record<string, Verse[]>,
): void {
  const classical = createClassicalScanner(readAsset('engine/classical.bin'));
  const sets = Object.entries({
    'classical, sound': readClassical(dataDir, 'meter'),
    'classical, broken': readClassical(dataDir, 'broken'),
    ...own,
  });
  const views: Record<string, (verse: Verse) => ScanRequest> = {
    verse: bare,
    'one hemistich': ({ sadr }) => ({ sadr: stripMarks(sadr) }),
  };
  for (const [view, toRequest] of Object.entries(views)) {
    const rows = sets.flatMap(([set, verses]) =>
      verses.map(toRequest).map((request) => ({
        set,
        classical: classical.scan(request),
        vernacular: vernacular.scan(request),
      })),
    );
    report(
      `The other mode: ${view}`,
      rows,
      {
        'sent to vernacular': (scans) => belongsToOtherMode('classical', scans),
        'sent to classical': (scans) => belongsToOtherMode('vernacular', scans),
      },
      ({ set }) => set,
    );
  }
}
