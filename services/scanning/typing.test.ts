import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { FATHA, KASRA, SHADDA, SUKUN, stripMarks } from '../../engine/text/marks';
import { placeMark } from './placeMark';
import { checkVerse, editVerse, spreadVerse } from './typedVerse';

// al-Mutanabbī
const VERSE = { sadr: 'على قدر أهل العزم تأتي العزائم', ajuz: 'وتأتي على قدر الكرام المكارم' };
const EMPTY = { sadr: '', ajuz: '' };

test.each([' * ', ' … ', ' / ', '\t', '\r\n', '     '])(
  'a verse parted by %j fills both',
  (gap) => {
    const whole = VERSE.sadr + gap + VERSE.ajuz;
    expect(editVerse({ sadr: 'قديم', ajuz: 'قديم' }, 'sadr', whole)).toEqual(VERSE);
    expect(spreadVerse({ sadr: whole, ajuz: '' })).toEqual(VERSE);
  },
);

test('a second space typed in the first field leaves the second field alone', () => {
  const doubled = VERSE.sadr.replace('أهل ', 'أهل  ');
  const typed = editVerse(VERSE, 'sadr', doubled);
  expect(typed).toEqual({ ...VERSE, sadr: doubled });
  expect(checkVerse(spreadVerse(typed)).verse).toEqual(VERSE);
});

test('each field gets its own problem', () => {
  expect(checkVerse(EMPTY).problems).toEqual({ sadr: 'empty' });
  expect(checkVerse({ sadr: VERSE.sadr, ajuz: 'hello' }).problems).toEqual({ ajuz: 'latin' });
  expect(checkVerse({ sadr: 'ب'.repeat(1e6), ajuz: '' }).problems).toEqual({ sadr: 'tooLong' });
  expect(checkVerse({ sadr: ' ', ajuz: VERSE.ajuz }).verse).toEqual({ ...VERSE, sadr: '' });
});

test.each([
  ['قد', 1, FATHA, `ق${FATHA}د`],
  [`ق${FATHA}د`, 1, KASRA, `ق${KASRA}د`],
  [`ق${FATHA}د`, 2, SHADDA, `ق${FATHA}${SHADDA}د`],
  [`ق${FATHA}${SHADDA}د`, 3, SUKUN, `ق${SUKUN}د`],
  [`ق${FATHA}د`, 2, FATHA, 'قد'],
  ['قد ', 3, FATHA, 'قد '],
])('a vowel key on %s at %i', (text, caret, mark, expected) => {
  expect(placeMark(text, caret, mark).text).toBe(expected);
});

test('a vowel key never changes a letter', () => {
  const text = fc.string({ unit: fc.constantFrom(...`قد اx${FATHA}${SHADDA}`) });
  const property = fc.property(text, fc.nat(12), fc.constantFrom(FATHA, SUKUN), (...press) => {
    expect(stripMarks(placeMark(...press).text)).toBe(stripMarks(press[0]));
  });
  fc.assert(property, { seed: 1 });
});
