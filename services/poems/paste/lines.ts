import { classicalEnding } from '../../../engine/rhyme/rawi';
import { sharedRawi } from '../../../engine/rhyme/sharedRawi';
import { cleanText } from '../../../engine/text/clean';
import { splitVerse } from '../../../engine/text/hemistich';
import { stripMarks } from '../../../engine/text/marks';
import type { VerseText } from '../poemSchema';

export const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

export interface PastedLine {
  text: string;
  /** Its letters and single spaces, by which lines are compared. */
  bare: string;
  /** Its two halves, if something divides it. */
  halves: VerseText | null;
  /** Whether the divider is sure, or stands near the middle. */
  isLikelyVerse: boolean;
  /** Whether the divider is one which never stands inside a hemistich. */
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

const RHYME_SAMPLE = 20;

const bareOf = (text: string) => stripMarks(cleanText(text));

function isBalanced({ sadr, ajuz }: { sadr: string; ajuz: string }) {
  const lengths = [bareOf(sadr).length, bareOf(ajuz).length];
  return Math.min(...lengths) >= Math.max(...lengths) * LEAST_BALANCE;
}

function divide(text: string): Pick<PastedLine, 'halves' | 'isLikelyVerse' | 'isSurelyVerse'> {
  const starred = text.replace(ORNAMENT, '*');
  const halves = splitVerse(starred) ?? splitVerse(text.replace(DASH, '*'));
  const isSurelyVerse =
    starred.split(SURE_DIVIDER).filter((part) => LETTER.test(part)).length === 2;
  const isLikelyVerse = halves !== null && (isSurelyVerse || isBalanced(halves));
  return { halves, isLikelyVerse, isSurelyVerse };
}

type WordedLine = Pick<PastedLine, 'text' | 'followsGap'>;

const withoutNumbering = (line: string) =>
  line.trim().replace(LEADING_NUMBER, '').replace(BULLET, '').replace(TRAILING_NUMBER, '').trim();

/** The lines of pasted text that hold words, without their numbers and bullets. */
export function wordedLines(pasted: string): WordedLine[] {
  const all = pasted.replace(INVISIBLE, '').split(LINE_END);
  const lines = all.flatMap((line, index) => {
    if (!LETTER.test(line)) return [];
    const followsGap = index > 0 && !LETTER.test(all[index - 1]);
    const followsOrnament = followsGap && /^[^\p{Nd}]+$/u.test(all[index - 1].trim());
    return { text: withoutNumbering(line), followsGap, followsOrnament };
  });

  // A table copied cell by cell puts each verse's divider on a line of its own.
  const ending = lines.slice(-4).map(({ followsOrnament }) => Number(followsOrnament));
  if (ending.join('') !== '0101') return lines;
  return lines.flatMap((line, index) => {
    const next = lines[index + 1];
    if (index > 0 && line.followsOrnament && !lines[index - 1].followsOrnament) return [];
    const isSadr = next?.followsOrnament && !line.followsOrnament;
    return isSadr ? { ...line, text: `${line.text} * ${next.text}` } : line;
  });
}

export function studyLine(line: WordedLine): PastedLine {
  return { ...line, bare: bareOf(line.text), ...divide(line.text) };
}

export function medianLength(lines: PastedLine[]) {
  const lengths = lines.map(({ bare }) => bare.length).sort((a, b) => a - b);
  return lengths[Math.floor(lengths.length / 2)] ?? 0;
}

export const isMostlyDivided = (lines: PastedLine[]) =>
  lines.filter(({ isLikelyVerse }) => isLikelyVerse).length * 2 > lines.length;

export function rawiOf(lines: PastedLine[]): string | null {
  const endings = lines.slice(0, RHYME_SAMPLE).map(({ bare }) => classicalEnding(bare));
  return endings.length > 1 ? sharedRawi(endings) : null;
}
