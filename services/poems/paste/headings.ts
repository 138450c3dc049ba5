import { classicalEnding } from '../../../engine/rhyme/rawi';
import { isMostlyDivided, medianLength, rawiOf, type PastedLine } from './lines';
import { MAX_POET_LENGTH, MAX_TITLE_LENGTH } from '../poemSchema';

const POET_LABEL = /^(?:(?:شعر|الشاعرة?|كلمات|بقلم) ?[:/]|للشاعرة? ?[:/ ])\s*/;
const TITLE_LABEL = /^(?:العنوان|(?:عنوان ال|ال)?قصيدة) ?:\s*/;
/** A line this much shorter than the usual one is no hemistich of the same poem. */
const HEADING_SHARE = 0.62;

/** With a hemistich on each line, one line too many above them moves the rhyme to the odd ones. */
function shiftsTheRhyme(lines: PastedLine[]): boolean {
  const everyOther = (from: number) => lines.filter((_, n) => n >= from && (n - from) % 2 === 0);
  const rawi = lines.length % 2 === 1 ? rawiOf(everyOther(2)) : null;
  if (!rawi) return false;
  // Nabaṭī ṣadrs rhyme too, but then the first line would share their rhyme.
  return !rawiOf(everyOther(1)) || !classicalEnding(lines[0].bare).rawis.includes(rawi);
}

/** How many lines stand above the verses: none, a title, or a title and a poet's name. */
export function countHeadings(lines: PastedLine[]): number {
  const [first, second, third] = lines;
  if (!second || first.isSurelyVerse) return 0;
  if (POET_LABEL.test(second.text)) return 2;
  if (third && !first.isLikelyVerse && !second.isLikelyVerse && isMostlyDivided(lines.slice(2))) {
    // Two lines as long as hemistichs are a verse that lost its divider.
    return second.bare.length < (medianLength(lines.slice(2)) / 2) * HEADING_SHARE ? 2 : 0;
  }
  if (!first.isLikelyVerse && second.isLikelyVerse && (third || second.isSurelyVerse)) {
    if (isMostlyDivided(lines.slice(1))) return 1;
  }
  if (POET_LABEL.test(first.text) || TITLE_LABEL.test(first.text)) return 1;
  if (!third) return 0;

  const usualLength = medianLength(lines.slice(1));
  const isShort = ({ bare }: PastedLine) => bare.length < usualLength * HEADING_SHARE;
  if (isShort(second) && (isShort(first) || first.bare === third.bare)) return 2;
  const isSetApart = second.followsGap && !third.followsGap && !first.isLikelyVerse;
  const isTitle = isShort(first) || isSetApart || first.bare === second.bare;
  return isTitle || (!isMostlyDivided(lines) && shiftsTheRhyme(lines)) ? 1 : 0;
}

export function readHeadings(headings: PastedLine[]) {
  const texts = headings.map(({ text }) => text);
  const [title = '', poet = ''] = POET_LABEL.test(texts[0] ?? '') ? [texts[1], texts[0]] : texts;
  return {
    title: title.replace(TITLE_LABEL, '').slice(0, MAX_TITLE_LENGTH),
    poet: poet.replace(POET_LABEL, '').slice(0, MAX_POET_LENGTH),
  };
}
