import { cleanText } from '../../engine/text/clean';
import { splitVerse } from '../../engine/text/hemistich';
import { stripMarks } from '../../engine/text/marks';
import type { VerseText } from './poemSchema';

export const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

export interface PastedLine {
  text: string;
  /** Its letters and single spaces, by which lines are compared. */
  bare: string;
  /** Its two halves, if something divides it. */
  halves: VerseText | null;
  /** Whether that divider is one which never stands inside a hemistich. */
  isSurelyVerse: boolean;
  /** Whether an empty line, a number or a row of ornaments comes before it. */
  followsGap: boolean;
}

const LETTER = /(?!ـ)\p{L}/u;
export const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\u061C\uFEFF]/g;
const LEADING_NUMBER = /^[\s([{﴾﴿#•*–—-]*\p{Nd}{1,4}[\s)\]}﴾﴿.:،/ـ_–—-]*/u;
const TRAILING_NUMBER = /(?:[([{﴾﴿] ?\p{Nd}{1,4} ?[)\]}﴾﴿]|\s\p{Nd}{1,4})$/u;
const BULLET = /^[•▪●*–—-]+\s/;
const ORNAMENT = /[#•●○◆◇♦■□▪★☆✦✧✿❀❁❖۞؎؞⁂※~]|\^{2,}|_{2,}|\sـ{2,}\s/g;
const DASH = /\s[-–—ـ_]+\s/g;
const SURE_DIVIDER = /[*٭|=\t]/;
/** Hemistichs weigh the same, so dots or spaces far from the middle are only punctuation. */
const LEAST_BALANCE = 0.5;

const bareOf = (text: string) => stripMarks(cleanText(text));

function isBalanced({ sadr, ajuz }: { sadr: string; ajuz: string }) {
  const lengths = [bareOf(sadr).length, bareOf(ajuz).length];
  return Math.min(...lengths) >= Math.max(...lengths) * LEAST_BALANCE;
}

function divide(text: string): Pick<PastedLine, 'halves' | 'isSurelyVerse'> {
  const starred = text.replace(ORNAMENT, '*');
  const halves = splitVerse(starred) ?? splitVerse(text.replace(DASH, '*'));
  const isSurelyVerse =
    starred.split(SURE_DIVIDER).filter((part) => LETTER.test(part)).length === 2;
  return { halves: halves && (isSurelyVerse || isBalanced(halves)) ? halves : null, isSurelyVerse };
}

/** The lines of pasted text that hold words, without their numbers and bullets. */
export function wordedLines(pasted: string): { text: string; followsGap: boolean }[] {
  const lines = pasted.replace(INVISIBLE, '').split(LINE_END);
  return lines.flatMap((line, index) => {
    if (!LETTER.test(line)) return [];
    const text = line.trim().replace(LEADING_NUMBER, '').replace(BULLET, '');
    const followsGap = index > 0 && !LETTER.test(lines[index - 1]);
    return { text: text.replace(TRAILING_NUMBER, '').trim(), followsGap };
  });
}

export function studyLine(line: Pick<PastedLine, 'text' | 'followsGap'>): PastedLine {
  return { ...line, bare: bareOf(line.text), ...divide(line.text) };
}
