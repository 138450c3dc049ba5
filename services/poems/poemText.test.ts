import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { arabicDigits } from '../../constants/strings/numbers';
import { MUTANABBI, SHAFII, verses } from '../../test/support/poems';
import { encodeRecord } from '../storage/schema';
import { EMPTY_VERSE, finished, newPoem } from './poem';
import { readPoemText, writePoemText } from './poemText';
import { appendText, typeHalf, typeTitle } from './typing';

const set = (line, between = '\n') =>
  MUTANABBI.verses.map(({ sadr, ajuz }, n) => line(sadr, ajuz, n + 1)).join(between);

const DIVIDERS = [
  ' * ',
  '***',
  ' ... ',
  '…',
  '\t',
  '    ',
  ' / ',
  ' | ',
  ' = ',
  ' - ',
  ' ـــ ',
  ' ◆ ',
  ' # ',
];

const LAYOUTS = {
  ...Object.fromEntries(DIVIDERS.map((gap) => [`parted by "${gap}"`, set((a, b) => a + gap + b)])),
  'alternating lines': set((a, b) => `${a}\n${b}`),
  'alternating, indented, from Windows': set((a, b) => `${a}\r\n\t\t${b}`, '\r\n'),
  'a blank line after each verse': set((a, b) => `${a}\n${b}`, '\n\n'),
  'a blank line after each half': set((a, b) => `${a}\n\n${b}`, '\n\n'),
  'stars between verses': set((a, b) => `${a}\n${b}`, '\n* * *\n'),
  'the divider on its own line': set((a, b) => `${a}\n***\n${b}`),
  numbered: set((a, b, n) => `${n}- ${a} * ${b}`),
  'numbered in Arabic brackets': set((a, b, n) => `(${arabicDigits(n)}) ${a}\n${b}`),
  'numbered on lines of their own': set((a, b, n) => `${n}\n${a}\n${b}`),
  'with footnote numbers': set((a, b, n) => `${a} ... ${b} (${n})`),
  'from a table': set((a, b, n) => `${n}\t${a}\t\t${b}`),
  'with direction marks': set((a, b) => `\u200F${a}\u200F * \u202B${b}\u202C`),
};

describe.each(Object.entries(LAYOUTS))('a poem %s', (_, text) => {
  test.each([
    ['no heading', '', {}],
    ['a title', 'الحدث الحمراء\n', { title: 'الحدث الحمراء' }],
    ['a title and a gap', '\nالحدث الحمراء\n\n', { title: 'الحدث الحمراء' }],
    ['a title and a poet', 'الحدث\nالمتنبي\n', { title: 'الحدث', poet: 'المتنبي' }],
    [
      'a credit',
      'الحدث\nللشاعر أبي الطيب المتنبي\n',
      { title: 'الحدث', poet: 'أبي الطيب المتنبي' },
    ],
  ])('with %s', (_, heading, expected) => {
    const plain = { title: '', poet: '', verses: MUTANABBI.verses, isHalved: false };
    expect(readPoemText(heading + text)).toEqual({ ...plain, ...expected });
  });
});

test('a title that repeats the opening hemistich is no verse', () => {
  const title = MUTANABBI.verses[0].sadr;
  const pasted = readPoemText(`${title}\n${LAYOUTS['alternating lines']}`);
  expect(pasted).toMatchObject({ title, verses: MUTANABBI.verses });
});

test('a title as long as a hemistich is told by where the rhyme falls', () => {
  const title = 'قال يمدح سيف الدولة ويذكر الحدث';
  const pasted = readPoemText(`${title}\n${LAYOUTS['alternating lines']}`);
  expect(pasted).toMatchObject({ title, verses: MUTANABBI.verses });
});

test('dots inside one hemistich do not divide it', () => {
  const text = LAYOUTS['alternating lines'].replace('عين الصغير', 'عين ... الصغير');
  expect(readPoemText(text).verses.map(({ ajuz }) => ajuz)).toEqual(
    MUTANABBI.verses.map(({ ajuz }) => ajuz),
  );
});

test('whole verses with no divider are cut at the middle, and said to be', () => {
  const pasted = readPoemText(set((a, b) => `${a} ${b}`));
  expect(pasted).toMatchObject({ isHalved: true, verses: MUTANABBI.verses });
});

test('a copied poem pastes back as it was, a lone hemistich too', () => {
  const poem = {
    ...SHAFII,
    verses: [SHAFII.verses[0], ...verses(['وكن رجلا على الأهوال جلدا']), SHAFII.verses[1]],
  };
  const { title, poet } = SHAFII;
  expect(readPoemText(writePoemText(poem))).toMatchObject({ title, poet, verses: poem.verses });
});

describe('text put into a field', () => {
  const blank = newPoem('a', { verses: [EMPTY_VERSE] });
  const whole = `الحدث\n${LAYOUTS.numbered}`;

  test.each([
    ['ṣadr', () => typeHalf(blank, '1', 'sadr', whole)],
    ['title', () => typeTitle(blank, whole)],
  ])('a poem pasted in the %s fills the editor', (_, paste) => {
    expect(paste().poem).toMatchObject({ title: 'الحدث', verses: MUTANABBI.verses });
  });

  test("a paste keeps the other field's text and the poem's title", () => {
    const { poem } = typeHalf(newPoem('a', SHAFII), '1', 'ajuz', whole);
    const [{ sadr }, second] = SHAFII.verses;
    expect(poem.title).toBe(SHAFII.title);
    expect(poem.verses).toMatchObject([{ sadr, ajuz: null }, ...MUTANABBI.verses, second]);
  });

  test('dots and spaces typed by hand stay where they are', () => {
    const text = 'على قدر أهل ...  العزم تأتي';
    const type = (poem, _, n) => typeHalf(poem, '1', 'sadr', text.slice(0, n + 1)).poem;
    expect([...text].reduce(type, blank).verses).toMatchObject([{ sadr: text, ajuz: null }]);
  });

  const WAYS_IN = [
    (text) => typeHalf(blank, '1', 'sadr', text),
    (text) => typeHalf(blank, '1', 'ajuz', text),
    (text) => typeTitle(blank, text),
    (text) => appendText(blank, text),
  ];

  test.each(['ب', 'قفا نبك\n', 'قفا * ', '1 ب'])('a megabyte of %j is refused', (unit) => {
    const text = unit.repeat(1e6 / unit.length);
    for (const put of WAYS_IN) expect(put(text)).toMatch(/TooLong$/);
  });

  test('any text is refused or gives a poem that can be stored', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\n', 'قفا نبك', '١-', ...DIVIDERS),
    );
    const property = fc.property(
      fc.array(piece, { size: 'medium' }),
      fc.constantFrom(...WAYS_IN),
      (pieces, put) => {
        const typed = put(pieces.join(''));
        if (typeof typed === 'string') return;
        expect(() => encodeRecord('poem', finished(typed.poem))).not.toThrow();
        expect(typed.poem.verses.flatMap(Object.values).join()).not.toMatch(/[\r\n]/);
      },
    );
    fc.assert(property, { seed: 5, numRuns: 400 });
  });
});
