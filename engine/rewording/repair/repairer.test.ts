import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { EXAMPLE_VERSES } from '../../../constants/exampleVerses';
import { loadRegister, repairs } from '../../../scripts/engine/rewording';
import { putSlip, SLIP_KINDS } from '../../../scripts/eval/slips';
import { seededRandom } from '../../../scripts/train/meter/random';
import { validateHemistich } from '../../text/hemistich';
import { stripMarks } from '../../text/marks';

// The verses are al-Mutanabbī's, each with one slip.
const SADR = 'على قدر أهل العزم تأتي العزائم';
const AJUZ = 'وتأتي على قدر الكرام المكارم';

const firstFor = (ajuz, sadr = SADR) => repairs({ sadr, ajuz })[1][0];

test('another plural mends the line, and is the one word marked as changed', () => {
  const { text, words, changes } = firstFor('وتأتي على قدر الكرماء المكارم');
  expect(stripMarks(text)).toBe(AJUZ);
  expect(words.filter(({ isChanged }) => isChanged)).toEqual([{ text: 'الكِرام', isChanged: true }]);
  expect(changes).toEqual([{ kind: 'form', from: 'الكرماء', to: 'الكرام' }]);
});

test.each([
  ['dropped', 'وتأتي على وقدر الكرام المكارم'],
  ['dropped', 'وتأتي على قد قدر الكرام المكارم'],
])('undoes a slip by a word %s', (kind, ajuz) => {
  expect(firstFor(ajuz)).toMatchObject({ text: AJUZ, changes: [{ kind }] });
});

test('a forgotten conjunction is put back', () => {
  const { text, changes } = firstFor('لا تقنع بما دون النجوم', 'إذا غامرت في شرف مروم');
  expect(stripMarks(text)).toBe('فلا تقنع بما دون النجوم');
  expect(changes).toEqual([{ kind: 'added', from: '', to: 'ف' }]);
});

test('two words typed in the wrong order change places', () => {
  const { text, changes } = firstFor(
    'تجري بما الرياح لا تشتهي السفن',
    'ما كل ما يتمنى المرء يدركه',
  );
  expect(text).toBe('تجري الرياح بما لا تشتهي السفن');
  expect(changes).toEqual([{ kind: 'moved', from: 'بما', to: 'الرياح' }]);
});

test("a synonym takes the old word's clitics", () => {
  const [, [mended]] = repairs({
    sadr: 'الخيل والليل والبيداء تعرفني',
    ajuz: 'والحسام والرمح والقرطاس والقلم',
  });
  expect(stripMarks(mended.text)).toBe('والسيف والرمح والقرطاس والقلم');
});

test('one wrong mark is mended first', () => {
  const [[first]] = repairs({ sadr: 'على قدر أهل العَزَمِ تأتي العزائم', ajuz: AJUZ });
  expect(first.changes).toEqual([{ kind: 'mark', from: 'العَزَمِ', to: 'العَزْمِ' }]);
});

test('no aside is offered before an exception', () => {
  // A proverb in verse, whose poet is unknown
  const [, list] = repairs({ sadr: 'لكل داء دواء يستطب به', ajuz: 'إلا الحمق أعيا من يداويها' });
  expect(list.filter(({ text }) => !stripMarks(text).startsWith('إلا'))).toEqual([]);
});

test('a sound verse gets no suggestions', () => {
  expect(repairs({ sadr: SADR, ajuz: AJUZ })).toEqual([[], []]);
});

test('a vernacular line gets no fuṣḥā endings', () => {
  // Nimr ibn ʿAdwān
  const verse = {
    sadr: 'البارحة يوم الخلايق نياما',
    ajuz: 'بيحت من يا كثر البكا كل مكنون',
    meter: 'mashub',
  };
  const texts = repairs(verse, 'vernacular')[1].map(({ text }) => text);
  expect(texts[0]).toBe('بيحت من كثر البكا كل مكنون');
  expect(texts.map(stripMarks)).toEqual(texts);
});

function expectSoundSuggestions(request, mode) {
  const { scanner } = loadRegister(mode);
  repairs(request, mode).forEach((list, index) => {
    expect(new Set(list.map(({ text }) => text)).size).toBe(Math.min(list.length, 5));
    for (const { text } of list) {
      const again = scanner.scan({ ...request, [index ? 'ajuz' : 'sadr']: text });
      expect(again.hemistichs[index].breaks).toEqual([]);
      if (index) expect(stripMarks(text).at(-1)).toBe(stripMarks(request.ajuz).at(-1));
    }
  });
}

test('whatever the slip, suggestions differ, scan as sound and keep the rhyme', () => {
  const slips = fc.tuple(
    fc.constantFrom(...EXAMPLE_VERSES),
    fc.constantFrom(...SLIP_KINDS),
    fc.nat(),
  );
  fc.assert(
    fc.property(slips, ([{ sadr, ajuz }, kind, seed]) => {
      const { verse } = putSlip({ sadr, ajuz }, kind, ['السحاب', 'قلبي'], seededRandom(seed));
      expectSoundSuggestions(verse, 'classical');
    }),
    { seed: 7, numRuns: 25 },
  );
});

test.each(['classical', 'vernacular'])('any %s letters and marks are survived', (mode) => {
  const unit = fc.constantFrom(...'اأءبتةدرسعقلمنهويى    ًَُِّْ');
  const hemistich = fc
    .string({ unit, minLength: 2, maxLength: 80, size: 'max' })
    .map(validateHemistich)
    .filter(({ ok }) => ok);
  fc.assert(
    fc.property(hemistich, fc.option(hemistich), (sadr, ajuz) =>
      expectSoundSuggestions({ sadr: sadr.text, ajuz: ajuz?.text }, mode),
    ),
    { seed: 7, numRuns: 20 },
  );
});
