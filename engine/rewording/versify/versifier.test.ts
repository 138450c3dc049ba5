import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { VERSIFY } from '../../../constants/strings/rewording';
import { SENTENCES } from '../../../scripts/bench/sampleProse';
import { loadRegister, versify } from '../../../scripts/engine/rewording';
import { CLASSICAL_METERS } from '../../meter/classical/meters';
import { stripMarks } from '../../text/marks';
import { textOf } from '../search/transcript';

const { scanner } = loadRegister('classical');
const linesOf = ({ hemistichs }) => hemistichs.map(({ words }) => textOf(words));
const leftOut = ({ changes }) =>
  changes.filter(({ kind }) => kind === 'leftOut').map(({ from }) => from);

function expectSound(version) {
  const lines = linesOf(version);
  version.hemistichs.forEach(({ half }, index) => {
    const ajuz = half === 'sadr' ? lines[index + 1] : undefined;
    const scan = scanner.scan({ sadr: lines[index], ajuz, meter: version.meter });
    expect(scan.hemistichs.flatMap(({ breaks }) => breaks)).toEqual([]);
  });
}

test.each(CLASSICAL_METERS.map(({ id }) => id))('makes sound verse in %s', (meter) => {
  const text = SENTENCES.find((each) => versify(each, meter).ok);
  for (const version of versify(text, meter).versions) {
    expect(version.meter).toBe(meter);
    expectSound(version);
  }
});

test.each(VERSIFY.examples)('the example «%s» is kept whole', (text) => {
  const { versions } = versify(text);
  expect(leftOut(versions[0])).toEqual([]);
  expect(new Set(versions.map((version) => linesOf(version).join())).size).toBe(versions.length);
  versions.forEach(expectSound);
});

test('at most one word in four is added', () => {
  for (const text of SENTENCES.slice(0, 6)) {
    const own = text.split(' ').length;
    for (const { hemistichs } of versify(text).versions) {
      const count = hemistichs.flatMap(({ words }) => words).length;
      expect(4 * (count - own)).toBeLessThanOrEqual(count);
    }
  }
});

test('a version keeps one form of its meter where it can', () => {
  const [{ hemistichs }] = versify('مرت الغيوم فوق الجبل ولم تمطر', 'basit').versions;
  expect(hemistichs.map(({ half }) => half)).toEqual(['sadr', 'ajuz']);
  expect(hemistichs[0].formName).toBe(hemistichs[1].formName);
});

test('a meter that cannot hold the opening clause is a failure', () => {
  const outcome = versify('تعب العامل من حر الشمس فنام تحت الشجرة', 'tawil');
  expect(outcome).toEqual({ ok: false, cause: 'noFit' });
});

test('a text that is already verse comes back vowelled and unchanged', () => {
  // al-Mutanabbī
  const [version] = versify('الرأي قبل شجاعة الشجعان', 'kamil').versions;
  expect(version.changes).toEqual([]);
  expect(linesOf(version)[0]).toContain('الرَّأْيُ قَبْلَ شَجَاعَةِ'.normalize('NFC'));
});

test('emoji and numbers that cannot be read are named', () => {
  const [version] = versify(`${SENTENCES[0]} في 2019 🌹\n${SENTENCES[1]}`).versions;
  expect(leftOut(version).join()).toMatch(/2019.*🌹/);
  expect(linesOf(version).join()).not.toMatch(/\d|🌹/);
});

test('tatweel, spacing and a و typed apart change nothing', () => {
  const [clean, typed] = ['طلع القمر وسكن الليل', ' طلع  القمـــر و سكن\u200F الليل '].map((text) =>
    versify(`${text} ونامت المدينة`, 'rajaz'),
  );
  expect(clean.ok).toBe(true);
  expect(typed).toEqual(clean);
});

test.each([
  ['empty', ' ؟ ١٢ '],
  ['latin', 'صباح الخير my friend'],
  ['tooLong', 'كلام '.repeat(200_000)],
  ['tooShort', 'قمر'],
])('refuses a text that is %s', (cause, text) => {
  expect(versify(text, 'tawil')).toEqual({ ok: false, cause });
});

test('any text gives sound verse or a named refusal', () => {
  const words = fc.constantFrom(
    ...stripMarks(SENTENCES.join(' ')).split(' '),
    '،',
    '.',
    '٣',
    'و',
    'لم',
    'يا',
    'الذي',
    'ژژژ',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(words, { maxLength: 9 }).map((list) => list.join(' ')),
  );
  fc.assert(
    fc.property(text, (input) => {
      const outcome = versify(input, 'rajaz');
      if (outcome.ok) outcome.versions.forEach(expectSound);
      else expect(outcome.cause).toBeTruthy();
    }),
    { seed: 7, numRuns: 50 },
  );
});
