/** Free text, cut into the words that the parser reads. */
import { cleanText, isArabic } from '../../text/clean';
import { stripMarks, SUKUN } from '../../text/marks';
import { wordsOf } from '../lexicon/wordSet';
import type { Token } from '../syntax/advance';
import { standInSenses, type Sense } from '../syntax/senses';

interface Prose {
  tokens: Token[];
  /** Emoji and other signs, which have no place in a sentence. */
  signs: string[];
}

const PAUSES = /([.!?؟؛;:…\r\n\u2028\u2029]+|[,،—–]+)/;
const NUMBER = /[0-9٠-٩۰-۹]+(?:[.,:/٫٬][0-9٠-٩۰-۹]+)+/g;
const PIECES =
  /[\u0621-\u064A\u0671پچژڤڨگڭ][\u0621-\u0652\u0670\u0671پچژڤڨگڭ]*|[\p{Nd}⁄]+|[^\s\p{Nd}\u0621-\u0652\u0670]+/gu;
const LONE_PROCLITIC = /^(?:[وف][َ]?|[وف]?[َ]?[بلك][َِ]?)$/;
const UNITS = wordsOf('- - - ثلاث أربع خمس ست سبع ثماني تسع عشر');
const TENS = wordsOf('- - عشر ثلاث أربع خمس ست سبع ثمان تسع');

/** Hides the stops inside a time or a fraction from the cutting into sentences. */
const asOnePiece = (number: string) => number.replace(/[.,:/٫٬]/g, '⁄');

/** The spellings of a number that is one word, before the thing that it counts. */
function spellingsOf(digits: string, counted: Sense | undefined): string[] {
  const value = digits.includes('⁄')
    ? NaN
    : Number([...digits].map((digit) => digit.charCodeAt(0) & 15).join(''));
  const { number, gender } = counted?.reading.features ?? {};
  if (counted?.job !== 'noun' || counted.hasPreposition || counted.conjunction) return [];
  if (value >= 3 && value <= 10 && number === 'plural')
    return [UNITS[value] + (gender === 'feminine' ? '' : 'ة')];
  if (value >= 20 && value <= 90 && value % 10 === 0)
    return ['ون', 'ين'].map((end) => TENS[value / 10] + end);
  return { 100: ['مئة'], 1000: ['ألف'] }[value] ?? [];
}

function cut(text: string): { pieces: Omit<Token, 'senses'>[]; signs: string[] } {
  const pieces: Omit<Token, 'senses'>[] = [];
  const signs: string[] = [];
  let pause: Token['pause'] = 'none';
  for (const part of text.replace(NUMBER, asOnePiece).split(PAUSES)) {
    if (PAUSES.test(part) && pieces.length)
      pause = pause !== 'stop' && /[,،—–]/.test(part) ? 'comma' : 'stop';
    for (const piece of cleanText(part).match(PIECES) ?? []) {
      const last = pieces[pieces.length - 1];
      if (!isArabic(piece) && !/\p{Nd}/u.test(piece)) {
        signs.push(piece);
        if (last && pause === 'none') pause = 'comma';
        continue;
      }
      if (last && pause === 'none' && LONE_PROCLITIC.test(last.text)) last.text += piece;
      else pieces.push({ text: piece, pause });
      pause = 'none';
    }
  }
  return { pieces, signs };
}

export function* readProse(text: string, sensesOf: (word: string) => Sense[]) {
  const { pieces, signs } = cut(text);
  const typedNumbers = new Map(text.match(NUMBER)?.map((number) => [asOnePiece(number), number]));

  function read(piece: Omit<Token, 'senses'>, next: string | undefined): Token {
    const [, proclitic = '', digits] = /^(.*?)(\p{Nd}.*)$/u.exec(piece.text) ?? [];
    const spellings = digits
      ? spellingsOf(digits, next ? sensesOf(next).find(({ job }) => job === 'noun') : undefined)
      : [piece.text.replace(/([اوي])\1{2,}/g, '$1')];
    const senses = spellings
      .flatMap((spelling) => sensesOf(proclitic + spelling))
      .filter(({ reading }) => !reading.enclitics.includes('rhymeAlif'));
    if (senses.length) return { ...piece, senses };
    const counts = digits ? ['عشرين', 'بعض'].map((word) => proclitic + word) : undefined;
    const isVowelled = !digits && piece.text.length >= 1.5 * stripMarks(piece.text).length;
    const asTyped = isVowelled ? piece.text.replace(/[^اويى\u064B-\u0652]$/, `$&${SUKUN}`) : '';
    return {
      ...piece,
      text: typedNumbers.get(piece.text) ?? piece.text,
      senses: standInSenses(sensesOf, asTyped, counts),
    };
  }

  const tokens: Token[] = [];
  for (const [index, piece] of pieces.entries()) {
    tokens.push(read(piece, pieces[index + 1]?.text));
    yield index / pieces.length;
  }
  return { tokens, signs } satisfies Prose;
}
