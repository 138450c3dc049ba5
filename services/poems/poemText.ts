import { POEMS_TEXT } from '../../constants/strings/poems';
import { studyLine, wordedLines, type PastedLine } from './pastedLines';
import { fitsOnePoem, isWritten, shownVerse } from './poem';
import {
  MAX_HALF_LENGTH,
  MAX_POEM_CHARACTERS,
  MAX_POET_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_VERSES,
  type Poem,
  type VerseText,
} from './poemSchema';

/** The longest poem, with room for its verse numbers and dividers. */
export const MAX_PASTE_LENGTH = MAX_POEM_CHARACTERS + MAX_VERSES * 20;

export interface PastedPoem {
  title: string;
  poet: string;
  verses: VerseText[];
  /** Nothing divided its lines, which were too long for hemistichs and were cut at the middle. */
  isHalved: boolean;
}

export type PasteProblem = 'poemTooLong' | 'lineTooLong';

const POET_LABEL = /^(?:(?:شعر|الشاعرة?|كلمات|بقلم) ?[:/]|للشاعرة? ?[:/ ])\s*/;
const TITLE_LABEL = /^(?:العنوان|(?:عنوان ال|ال)?قصيدة) ?:\s*/;
/** In letters and spaces. Even the four-foot Nabaṭī hemistichs stay under it. */
const LONGEST_USUAL_HEMISTICH = 54;
/** A line this much shorter than the usual one is no hemistich of the same poem. */
const HEADING_SHARE = 0.62;

function medianLength(lines: PastedLine[]) {
  const lengths = lines.map(({ bare }) => bare.length).sort((a, b) => a - b);
  return lengths[Math.floor(lengths.length / 2)] ?? 0;
}

const isMostlyDivided = (lines: PastedLine[]) =>
  lines.filter(({ halves }) => halves).length * 2 > lines.length;

/** How many lines stand above the verses: none, a title, or a title and a poet's name. */
function countHeadings(lines: PastedLine[]): number {
  const [first, second, third] = lines;
  if (!second || first.isSurelyVerse) return 0;
  if (POET_LABEL.test(second.text)) return 2;
  if (third && !first.halves && !second.halves && isMostlyDivided(lines.slice(2))) {
    // Two lines as long as hemistichs are a verse that lost its divider.
    return second.bare.length < (medianLength(lines.slice(2)) / 2) * HEADING_SHARE ? 2 : 0;
  }
  if (!first.halves && second.halves && (third || second.isSurelyVerse)) {
    if (isMostlyDivided(lines.slice(1))) return 1;
  }
  if (POET_LABEL.test(first.text) || TITLE_LABEL.test(first.text)) return 1;
  if (!third) return 0;

  const usualLength = medianLength(lines.slice(1));
  const isShort = ({ bare }: PastedLine) => bare.length < usualLength * HEADING_SHARE;
  if (isShort(second) && (isShort(first) || first.bare === third.bare)) return 2;
  const isSetApart = second.followsGap && !third.followsGap;
  return isShort(first) || (isSetApart && !first.halves) || first.bare === second.bare ? 1 : 0;
}

function readHeadings(headings: PastedLine[]) {
  const texts = headings.map(({ text }) => text);
  const [title = '', poet = ''] = POET_LABEL.test(texts[0] ?? '') ? [texts[1], texts[0]] : texts;
  return {
    title: title.replace(TITLE_LABEL, '').slice(0, MAX_TITLE_LENGTH),
    poet: poet.replace(POET_LABEL, '').slice(0, MAX_POET_LENGTH),
  };
}

function cutAtMiddle({ text }: PastedLine): VerseText {
  const distance = (at: number) => Math.abs(at - text.length / 2);
  const spaces = [...text.matchAll(/\s/g)].map(({ index }) => index);
  const [cut = text.length] = spaces.sort((a, b) => distance(a) - distance(b));
  return shownVerse({ sadr: text.slice(0, cut), ajuz: text.slice(cut) });
}

/** Undivided lines pair up, but not across a gap, unless there are gaps between nearly all. */
function pairUp(lines: PastedLine[]): VerseText[] {
  const trustsDividers = isMostlyDivided(lines);
  const gapCount = lines.slice(1).filter(({ followsGap }) => followsGap).length;
  const gapsPartVerses = gapCount < (lines.length - 1) * 0.9;
  const verses: VerseText[] = [];
  for (const { text, halves, isSurelyVerse, followsGap } of lines) {
    const last = verses[verses.length - 1];
    if (halves && (isSurelyVerse || trustsDividers)) verses.push(halves);
    else if (last?.ajuz === null && !(followsGap && gapsPartVerses)) last.ajuz = text;
    else verses.push({ sadr: text, ajuz: null });
  }
  return verses;
}

export const hasOverlongHalf = ({ sadr, ajuz }: VerseText) =>
  Math.max(sadr.length, ajuz?.length ?? 0) > MAX_HALF_LENGTH;

/** A poem as it is copied from a book, a site or a chat. */
export function readPoemText(text: string): PastedPoem | PasteProblem {
  if (text.length > MAX_PASTE_LENGTH) return 'poemTooLong';
  const worded = wordedLines(text);
  if (worded.length > MAX_VERSES * 2 + 2) return 'poemTooLong';
  if (worded.some((line) => line.text.length > MAX_HALF_LENGTH * 2)) return 'lineTooLong';

  const lines = worded.map(studyLine);
  const headings = lines.splice(0, countHeadings(lines));
  const isHalved =
    lines.length > 2 && !isMostlyDivided(lines) && medianLength(lines) > LONGEST_USUAL_HEMISTICH;
  const verses = isHalved ? lines.map((line) => line.halves ?? cutAtMiddle(line)) : pairUp(lines);
  if (verses.some(hasOverlongHalf)) return 'lineTooLong';
  return fitsOnePoem(verses) ? { ...readHeadings(headings), verses, isHalved } : 'poemTooLong';
}

const joinLines = (lines: (string | null)[]) => lines.filter(Boolean).join('\n');

export function writeVerseText(verse: VerseText): string {
  const { sadr, ajuz } = shownVerse(verse);
  return joinLines([sadr, ajuz]);
}

/** A hemistich a line, which reads well in a narrow chat window and pastes back as it was. */
export function writePoemText({ title, poet, verses }: Poem): string {
  const heading = joinLines([title.trim(), poet.trim() && POEMS_TEXT.byPoet(poet.trim())]);
  return [heading, ...verses.filter(isWritten).map(writeVerseText)].filter(Boolean).join('\n\n');
}
