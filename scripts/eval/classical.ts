import { createClassicalScanner } from '../../engine/meter/classical/scanner';
import type { Scanner } from '../../engine/meter/types';
import { stripMarks } from '../../engine/text/marks';
import { readAsset, readTable } from '../dataFiles';
import { isWellVowelled, readClassicalCorpus, type Verse } from '../train/classicalCorpus';
import { seededRandom } from '../train/meter/random';
import { bare, isCaught, isSound, report, typed } from './report';
import { culpritsOf, putSlip, SLIP_KINDS, type Slip } from './slips';

type Damaged = Omit<Slip, 'kind'> & { kind: string; original: Verse };

const looseLetters = (text: string) =>
  stripMarks(text)
    .replaceAll(' ', '')
    .replace(/[أإآؤئ]/g, 'ء')
    .replaceAll('ى', 'ا');

function reportNaming({ scan }: Scanner, title: string, verses: Required<Verse>[]): void {
  report(
    title,
    verses,
    {
      'as typed': (verse) => scan(typed(verse)).meter?.id === verse.meter,
      unvowelled: (verse) => scan(bare(verse)).meter?.id === verse.meter,
      'one hemistich': (verse) => scan({ sadr: stripMarks(verse.sadr) }).meter?.id === verse.meter,
    },
    ({ meter }) => meter,
  );
}

function reportBreaks({ scan }: Scanner, title: string, rows: Damaged[]): void {
  report(
    title,
    rows,
    {
      'vowelled passed': ({ original }) => isSound(scan(typed(original))),
      'vowelled caught': ({ verse, half }) => isCaught(scan(typed(verse)), half),
      'bare passed': ({ original }) => isSound(scan(bare(original))),
      'bare caught': ({ verse, half }) => isCaught(scan(bare(verse)), half),
      located: ({ verse, half, culprits }) =>
        culprits.includes(
          scan({ ...bare(verse), meter: verse.meter }).hemistichs[half].brokenWordIndexes[0],
        ),
    },
    ({ kind }) => kind,
  );
}

function readDamaged(dataDir: string): Damaged[] {
  const rows = readTable<keyof Verse | 'half' | 'kind' | 'word' | 'original'>(
    dataDir,
    'verse/broken.tsv',
  );
  return rows.map((row) => ({
    verse: row,
    original: { ...row, [row.half]: row.original },
    kind: row.kind,
    half: Number(row.half === 'ajuz'),
    culprits: culpritsOf(row.kind, Number(row.word)),
  }));
}

function damageHeldOut(dataDir: string): Damaged[] {
  const random = seededRandom(3);
  const verses = readClassicalCorpus(dataDir).heldOut.filter(
    (verse) =>
      isWellVowelled(verse) && [verse.sadr, verse.ajuz].every((text) => text.split(' ').length > 2),
  );
  const strangers = verses.flatMap(({ sadr }) => sadr.split(' '));
  return verses.map((original, index) => ({
    original,
    ...putSlip(original, SLIP_KINDS[index % SLIP_KINDS.length], strangers, random),
  }));
}

export function evalClassical(dataDir: string): void {
  const scanner = createClassicalScanner(readAsset('engine/classical.bin'));
  const { scan } = scanner;
  const verses = (name: string) => readTable<keyof Verse>(dataDir, `verse/${name}.tsv`);
  const lineOf = (sadr: string) => scan({ sadr }).hemistichs[0];
  const beatsOf = (sadr: string) => lineOf(sadr).pattern.replaceAll('/', '1');

  reportNaming(scanner, 'Meter', verses('meter'));
  reportNaming(scanner, 'Meter, all forms', verses('forms'));
  reportBreaks(scanner, 'Breaks', readDamaged(dataDir));
  const heldOut = damageHeldOut(dataDir).filter(
    ({ original, verse }) => isSound(scan(original)) && !isSound(scan(verse)),
  );
  reportBreaks(scanner, 'Breaks in held-out verses, kept by their vowelled scans', heldOut);
  report('Prose', verses('prose'), {
    refused: (row) => !isSound(scan(bare(row))),
    'not recognised': (row) => !scan(bare(row)).meter,
  });
  report(
    'Prosodic writing',
    readTable<'sadr' | 'arudi' | 'pattern'>(dataDir, 'verse/writing.tsv'),
    {
      pattern: ({ sadr, pattern }) => beatsOf(sadr) === pattern,
      letters: ({ sadr, arudi }) => looseLetters(lineOf(sadr).prosodicText) === looseLetters(arudi),
      'bare pattern': ({ sadr, pattern }) => beatsOf(stripMarks(sadr)) === pattern,
    },
  );
}
