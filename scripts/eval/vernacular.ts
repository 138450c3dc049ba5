import { findMeter } from '../../constants/meters';
import { createMatcher } from '../../engine/meter/matcher';
import type { Scanner } from '../../engine/meter/types';
import { cleanHemistich } from '../../engine/text/hemistich';
import { createVernacularScanner } from '../../engine/vernacular/scanner';
import { readAsset, readTable } from '../dataFiles';
import type { Verse } from '../train/classicalCorpus';
import { seededRandom } from '../train/meter/random';
import { readDevelopmentSet, readVernacularCorpus } from '../train/vernacular/corpus';
import { voteOn } from '../train/vernacular/vote';
import { bare, isCaught, isSound, report, typed } from './report';
import { putSlip, SLIP_KINDS } from './slips';
import { reportOtherMode } from './vernacular/otherMode';

const LEAST_VOTERS = 4;

const meterOf = ({ meter }: Verse) => findMeter('vernacular', meter)?.id ?? 'unknown';

function reportMeters({ scan }: Scanner, title: string, verses: Verse[]): void {
  const checks = {
    verse: (row: Verse) => scan(typed(row)).meter?.id === meterOf(row),
    'one hemistich': (row: Verse) => scan({ sadr: row.sadr }).meter?.id === meterOf(row),
    passed: (row: Verse) => isSound(scan(row)),
  };
  report(title, verses, checks, meterOf);
}

/** A slip may leave a line sound, and an added و nearly always does, so that kind is left out. */
function reportSlips({ scan }: Scanner, title: string, verses: Verse[]): void {
  const random = seededRandom(3);
  const kinds = SLIP_KINDS.filter((kind) => kind !== 'conjunction');
  const strangers = verses.flatMap(({ sadr }) => sadr.split(' '));
  const slips = verses
    .filter(({ sadr, ajuz }) => [sadr, ajuz].every((text) => text.split(' ').length > 2))
    .map((verse) => ({ ...verse, ...bare(verse) }))
    .filter((verse) => isSound(scan(verse)))
    .map((verse, index) => putSlip(verse, kinds[index % kinds.length], strangers, random))
    .map(({ verse, ...slip }) => ({
      ...slip,
      meter: verse.meter,
      text: bare(verse),
    }));
  report(
    title,
    slips,
    {
      'caught, pinned': ({ text, meter, half }) => isCaught(scan({ ...text, meter }), half),
      'caught, automatic': ({ text, half }) => isCaught(scan(text), half),
      'not recognised': ({ text }) => !scan(text).meter,
    },
    ({ kind }) => kind,
  );
}

/** Held-out poems have no labels, so each verse is held to the meter that its poem votes for. */
function labelHeldOut({ mode, weights }: Scanner, dataDir: string): Verse[] {
  const matcher = createMatcher(mode, weights);
  return readVernacularCorpus(dataDir)
    .heldOut.filter((poem) => poem.length >= LEAST_VOTERS)
    .flatMap((poem) => {
      const meter = voteOn(poem, matcher);
      return meter ? poem.map((verse) => ({ ...verse, meter })) : [];
    });
}

export function evalVernacular(dataDir: string): void {
  const scanner = createVernacularScanner(readAsset('engine/vernacular.bin'));
  const development = readDevelopmentSet(dataDir).map(({ sadr, ajuz, meter }) => ({
    sadr: cleanHemistich(sadr),
    ajuz: cleanHemistich(ajuz),
    meter,
  }));
  const verses = development.filter(({ ajuz }) => ajuz);
  const heldOut = labelHeldOut(scanner, dataDir);
  reportMeters(scanner, 'Development set', verses);
  reportMeters(scanner, 'Held-out poems', heldOut);
  reportSlips(scanner, 'Slips in the development set', verses);
  reportSlips(scanner, 'Slips in held-out poems', heldOut);
  report('Prose', readTable<'sadr' | 'ajuz'>(dataDir, 'verse/prose.tsv'), {
    refused: (row) => !isSound(scanner.scan(bare(row))),
    'not recognised': (row) => !scanner.scan(bare(row)).meter,
  });
  reportOtherMode(scanner, dataDir, { development: verses, 'held out': heldOut });
}
