import { CLASSICAL_METERS } from '../../engine/meter/classical/meters';
import { validateHemistich } from '../../engine/text/hemistich';
import { stripMarks } from '../../engine/text/marks';
import { readTable } from '../dataFiles';
import { loadRegister, repairs, versify } from '../engine/rewording';
import { readClassicalCorpus, type Verse } from '../train/classicalCorpus';
import { seededRandom, shuffled } from '../train/meter/random';
import { putSlip, SLIP_KINDS } from './slips';

const VERSES_PER_KIND = 100;

const percent = <Item>(items: Item[], holds: (item: Item) => boolean) =>
  Number(((100 * items.filter(holds).length) / items.length).toFixed(1));

/** Puts each kind of slip into unvowelled sound verses, and repairs those that are flagged. */
function evalRepairs(mode: string, verses: Verse[]): void {
  const { scanner } = loadRegister(mode);
  const random = seededRandom(1);
  const isBroken = (verse: Verse, half: number) =>
    scanner.scan(verse).hemistichs[half].breaks.length > 0;
  const isValid = ({ sadr, ajuz }: Verse) =>
    validateHemistich(sadr).ok && validateHemistich(ajuz).ok;
  const sound = shuffled(verses, random)
    .filter(isValid)
    .slice(0, 2 * VERSES_PER_KIND)
    .map((verse) => scanner.scan(verse).hemistichs.map(({ text }) => stripMarks(text)))
    .map(([sadr, ajuz]) => ({ sadr, ajuz }))
    .filter((verse) => !isBroken(verse, 0) && !isBroken(verse, 1))
    .slice(0, VERSES_PER_KIND);
  const strangers = sound.flatMap(({ sadr }) => sadr.split(' '));
  const rows = SLIP_KINDS.map((kind) => {
    const cases = sound.flatMap((original) => {
      const { verse, half } = putSlip(original, kind, strangers, random);
      if (!isValid(verse) || !isBroken(verse, half)) return [];
      const texts = repairs(verse, mode)[half].map(({ text }) => stripMarks(text));
      return { count: texts.length, rank: texts.indexOf(half ? original.ajuz : original.sadr) };
    });
    return {
      slip: `${mode} ${kind}`,
      flagged: cases.length,
      'offered %': percent(cases, ({ count }) => count > 0),
      'original first %': percent(cases, ({ rank }) => rank === 0),
      'original listed %': percent(cases, ({ rank }) => rank >= 0),
    };
  });
  console.table(rows);
}

function evalVersifying(texts: string[]): void {
  const rows = ['auto', ...CLASSICAL_METERS.map(({ id }) => id)].map((meter) => {
    const outcomes = texts.map((text) => versify(text, meter));
    return {
      meter,
      'produced %': percent(outcomes, ({ ok }) => ok),
      'nothing left out %': percent(
        outcomes,
        (outcome) =>
          outcome.ok && outcome.versions[0].changes.every(({ kind }) => kind !== 'leftOut'),
      ),
    };
  });
  console.table(rows);
}

export function evalRewording(dataDir: string): void {
  evalRepairs('classical', readClassicalCorpus(dataDir).heldOut);
  evalRepairs('vernacular', readTable<keyof Verse>(dataDir, 'vernacular/meter.tsv'));
  evalVersifying(readTable<'text'>(dataDir, 'verse/everyday.tsv').map(({ text }) => text));
}
