import { POEMS_TEXT } from '../../constants/strings/poems';
import { countHeadings, readHeadings } from './paste/headings';
import {
  isMostlyDivided,
  medianLength,
  rawiOf,
  studyLine,
  wordedLines,
  type PastedLine,
} from './paste/lines';
import { fitsOnePoem, isWritten, shownVerse } from './poem';
import { MAX_HALF_LENGTH, MAX_VERSES, type Poem, type VerseText } from './poemSchema';

/** A thousand vowelled verses. A field lays a paste out before the app sees it, so it takes no more. */
export const MAX_PASTE_LENGTH = 130_000;

export interface PastedPoem {
  title: string;
  poet: string;
  verses: VerseText[];
  /** Nothing divided its lines, which were too long for hemistichs and were cut at the middle. */
  isHalved: boolean;
}

export type PasteProblem = 'pasteTooLong' | 'poemTooLong' | 'lineTooLong';

/** In letters and spaces. Even the four-foot Nabaṭī hemistichs stay under it. */
const LONGEST_USUAL_HEMISTICH = 54;
/** Lines that all rhyme are whole verses from a shorter length. */
const LONGEST_RHYMED_HEMISTICH = 47;

function areUndividedVerses(lines: PastedLine[]): boolean {
  if (lines.length < 3 || isMostlyDivided(lines)) return false;
  return medianLength(lines) > (rawiOf(lines) ? LONGEST_RHYMED_HEMISTICH : LONGEST_USUAL_HEMISTICH);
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
  if (text.length > MAX_PASTE_LENGTH) return 'pasteTooLong';
  const worded = wordedLines(text);
  if (worded.length > MAX_VERSES * 2 + 2) return 'poemTooLong';
  if (worded.some((line) => line.text.length > MAX_HALF_LENGTH * 2)) return 'lineTooLong';

  const lines = worded.map(studyLine);
  const headings = lines.splice(0, countHeadings(lines));
  const isHalved = areUndividedVerses(lines);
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
