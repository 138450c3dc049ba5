import { describe, expect, test, vi } from 'vitest';

import { createClassicalScanner } from '../../engine/meter/classical/scanner';
import { isInOtherMode } from '../../engine/poem/otherMode';
import { createVernacularScanner } from '../../engine/vernacular/scanner';
import { readAsset } from '../../scripts/dataFiles';
import {
  COLLOQUIAL,
  FLAWED,
  launchPoems,
  MUTANABBI,
  RAKAN,
  SHAFII,
  verses,
} from '../../test/support/poems';
import { runInSlices } from '../slices';
import { addVerses, changeVerse, inDialect, moveVerse, newPoem } from './poem';
import { readPoemVerse, saveVerse, writePoemVerse } from './poemVerse';
import { reviewPoem } from './review';
import { chargeFor, foundNoMeter, planScan, runPlan, withMarks } from './scanPlan';

const scanner = createClassicalScanner(readAsset('engine/classical.bin'));

async function scanned(poem, using = scanner) {
  const plan = planScan(poem);
  const scan = await runInSlices(runPlan(using, plan), new AbortController());
  return { poem: withMarks(poem, plan, scan), charge: chargeFor(plan, scan), plan, scan };
}

const flawed = await scanned(newPoem('a', FLAWED));
const FIX = { sadr: FLAWED.verses[2].sadr, ajuz: 'علي بأنواع الهموم ليبتلي' };

test('a scan costs a command a hemistich, settles the meter and marks each verse', () => {
  expect([flawed.plan.cost, flawed.charge, flawed.poem.meter]).toEqual([8, 8, 'tawil']);
  const places = { sound: [0, 1, 3], broken: [2], strayRhyme: [3], waiting: [] };
  expect(reviewPoem(flawed.poem)).toMatchObject({ formName: 'الطويل', rawi: 'ل', places });
});

test('progress only ever rises', () => {
  const steps = [...runPlan(scanner, planScan(newPoem('a', { ...FLAWED, meter: 'hazaj' })))];
  expect(steps).toEqual([...steps].sort((a, b) => a - b));
  expect(steps.at(-1)).toBe(1);
});

describe('the meter', () => {
  // ʿAntara. Alone, the first hemistich is rajaz too.
  const antara = verses(
    ['إِنِّي امْرُؤٌ مِنْ خَيْرِ عَبْسٍ مَنْصِبًا'],
    ['وَلَقَدْ أَبِيتُ عَلَى الطَّوَى وَأَظَلُّهُ', 'حَتَّى أَنَالَ بِهِ كَرِيمَ المَأْكَلِ'],
  );

  test('comes from all the lines', async () => {
    const { poem } = await scanned(newPoem('a', { verses: antara }));
    expect([poem.meter, reviewPoem(poem).places.sound]).toEqual(['kamil', [0, 1]]);
  });

  test("is the poet's own while half the lines keep it", async () => {
    const { poem } = await scanned(newPoem('a', { verses: antara, meter: 'rajaz' }));
    expect([poem.meter, reviewPoem(poem).places.sound]).toEqual(['rajaz', [0]]);
  });

  test("replaces the poet's when the poem is plainly in another", async () => {
    expect((await scanned(newPoem('a', { ...SHAFII, meter: 'basit' }))).poem.meter).toBe('wafir');
  });

  test('does not pass a verse that is sound only in another', async () => {
    const mixed = [...MUTANABBI.verses, SHAFII.verses[0]];
    const { poem } = await scanned(newPoem('a', { verses: mixed }));
    expect(reviewPoem(poem).places.sound).toEqual([0, 1, 2]);
  });

  test('is settled afresh, charging only new verses, once most of the poem is new', async () => {
    const begun = await scanned(newPoem('a', { verses: [SHAFII.verses[0]] }));
    const { poem, charge } = await scanned(addVerses(begun.poem, MUTANABBI.verses));
    expect([poem.meter, charge]).toEqual(['tawil', 6]);
  });
});

describe('nothing is charged for', () => {
  const prose = verses(['كَتَبَ وَذَهَبَ وَرَجَعَ وَجَلَسَ وَأَكَلَ', 'وَشَرِبَ وَلَعِبَ وَضَحِكَ وَخَرَجَ وَدَخَلَ']);

  test('unrecognised and Latin verses', async () => {
    const mixed = [...MUTANABBI.verses, ...prose, ...verses(['hello'])];
    const { poem, plan, charge } = await scanned(newPoem('a', { verses: mixed }));
    expect([plan.cost, charge]).toEqual([8, 6]);
    expect(reviewPoem(poem).places).toMatchObject({ unrecognised: [3], unscannable: [4] });
  });

  test('text that has no meter', async () => {
    const { plan, scan, charge } = await scanned(newPoem('a', { verses: prose }));
    expect([foundNoMeter(plan, scan), charge]).toEqual([true, 0]);
  });

  test('moving a verse or changing its punctuation', () => {
    const edited = changeVerse(moveVerse(flawed.poem, '2', 0), '1', {
      sadr: `«${FLAWED.verses[0].sadr}»!`,
    });
    expect(planScan(edited).verses).toEqual([]);
  });

  test('the same text in another meter or mode', () => {
    const vernacular = inDialect(flawed.poem, 'vernacular');
    for (const poem of [{ ...flawed.poem, meter: 'kamil' }, vernacular]) {
      expect(reviewPoem(poem)).toBeNull();
      expect(planScan(poem)).toMatchObject({ cost: 0, verses: { length: 4 } });
    }
    expect(reviewPoem(inDialect(vernacular, 'classical'))).toEqual(reviewPoem(flawed.poem));
  });
});

test('after an edit only that verse is scanned and charged', async () => {
  const edited = changeVerse(flawed.poem, '3', FIX);
  expect(reviewPoem(edited).places.waiting).toEqual([2]);
  const scan = vi.fn(scanner.scan);
  const { poem, charge } = await scanned(edited, { scan });
  expect(scan).toHaveBeenCalledExactlyOnceWith({ ...FIX, meter: 'tawil', form: 'tamm' });
  expect([charge, reviewPoem(poem).places.sound]).toEqual([2, [0, 1, 2, 3]]);
});

describe('a vernacular poem', () => {
  const vernacular = createVernacularScanner(readAsset('engine/vernacular.bin'));
  const inVernacular = (content) =>
    scanned(newPoem('a', { ...content, dialect: 'vernacular' }), vernacular);

  test('gets its meter and both its rhymes', async () => {
    const { poem } = await inVernacular(RAKAN);
    expect(poem.meter).toBe('mashub');
    expect(reviewPoem(poem)).toMatchObject({ rawi: 'ل', sadrRawi: 'ل', places: { sound: [0, 1] } });
  });

  test('is told from a classical one', async () => {
    const isMisfiled = (poem) =>
      runInSlices(
        isInOtherMode({ classical: scanner, vernacular }, 'classical', poem.verses),
        new AbortController(),
      );
    expect([await isMisfiled(COLLOQUIAL), await isMisfiled(FLAWED)]).toEqual([true, false]);
  });

  test('in qarrādī is counted, and not called sound', async () => {
    const { poem } = await inVernacular({ ...RAKAN, meter: 'qarradi' });
    expect(reviewPoem(poem).places).toMatchObject({ sound: [], counted: [0, 1] });
  });
});

describe('a verse on the Meter screen', () => {
  const paid = (request) => ({ dialect: 'classical', scan: scanner.scan(request) });

  test.each([
    ['with its scan', paid(FIX), true, 'sound'],
    ['without a scan', undefined, false, 'waiting'],
    ['with the scan of other text', paid(MUTANABBI.verses[0]), false, 'waiting'],
    ['with a scan in another meter', paid({ ...FIX, meter: 'kamil' }), true, 'waiting'],
  ])('is written back %s', async (_, paidScan, isPaid, finding) => {
    const poems = launchPoems();
    await poems.create(FLAWED, () => flawed.poem);
    const address = { poemId: 'a', verseId: '3' };
    const pinned = { meter: 'tawil', form: 'tamm' };
    expect(await readPoemVerse(poems, address)).toMatchObject({ ...pinned, isPaid: true });
    await writePoemVerse(poems, address, FIX, paidScan);
    expect(await readPoemVerse(poems, address)).toMatchObject({ ...FIX, isPaid });
    expect(reviewPoem(await poems.read('a')).places[finding]).toContain(2);
  });

  test('stays paid when it is saved while pinned to a meter that it misses', async () => {
    const poems = launchPoems();
    const [verse] = MUTANABBI.verses;
    const saved = { verse, meter: null, ...paid({ ...verse, meter: 'mudari' }) };
    expect(saved.scan.meter).toBeNull();
    expect(planScan(await poems.read(await saveVerse(poems, null, saved))).cost).toBe(0);
  });

  test('starts a poem in its meter, and is not charged for again there', async () => {
    const poems = launchPoems();
    const id = await saveVerse(poems, null, { verse: FIX, meter: 'tawil', ...paid(FIX) });
    await saveVerse(poems, id, { verse: SHAFII.verses[0], meter: 'wafir', dialect: 'classical' });
    const poem = await poems.read(id);
    expect(poem).toMatchObject({
      title: FIX.sadr,
      meter: 'tawil',
      verses: [FIX, SHAFII.verses[0]],
    });
    expect(planScan(poem).cost).toBe(2);
  });
});
