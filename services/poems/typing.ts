import { LINE_END } from './paste/lines';
import { addVerses, changeVerse, EMPTY_VERSE, fitsOnePoem, isWritten, removeVerse } from './poem';
import { MAX_HALF_LENGTH, MAX_TITLE_LENGTH, type Poem, type VerseText } from './poemSchema';
import { readPoemText, type PastedPoem, type PasteProblem } from './poemText';

export type TypingProblem = PasteProblem | 'titleTooLong';

/** The poem after some text went into it, and what was found there if that was a whole poem. */
export type Typed = { poem: Poem; pasted?: PastedPoem } | TypingProblem;

export const ifItFits = (poem: Poem): Typed =>
  fitsOnePoem(poem.verses) ? { poem } : 'poemTooLong';

/** The poem keeps any title and poet of its own. */
function insertPasted(poem: Poem, pasted: PastedPoem, index?: number): Typed {
  if (!fitsOnePoem([...poem.verses, ...pasted.verses])) return 'poemTooLong';
  const title = poem.title.trim() ? poem.title : pasted.title;
  const poet = poem.poet.trim() ? poem.poet : pasted.poet;
  return { poem: addVerses({ ...poem, title, poet }, pasted.verses, index), pasted };
}

export function addEmptyVerse(poem: Poem, index: number): Typed {
  return insertPasted(poem, { title: '', poet: '', verses: [EMPTY_VERSE], isHalved: false }, index);
}

export function appendText(poem: Poem, text: string): Typed {
  const pasted = readPoemText(text);
  if (typeof pasted === 'string') return pasted;
  return insertPasted({ ...poem, verses: poem.verses.filter(isWritten) }, pasted);
}

export const onOneLine = (text: string) => text.split(LINE_END).filter(Boolean).join(' ');

/** A keyboard adds a word at most, and two spaces typed by hand must not cut a hemistich in two. */
function isPaste(before: string, after: string) {
  let start = 0;
  let end = 0;
  const shared = Math.min(before.length, after.length);
  while (start < shared && before[start] === after[start]) start++;
  while (end < shared - start && before.at(-1 - end) === after.at(-1 - end)) end++;
  return /\s/.test(after.slice(start, after.length - end).trim());
}

export function typeTitle(poem: Poem, text: string): Typed {
  if (LINE_END.test(text.trim()) && isPaste(poem.title, text)) {
    return appendText({ ...poem, title: '' }, text);
  }
  const title = onOneLine(text);
  return title.length > MAX_TITLE_LENGTH ? 'titleTooLong' : { poem: { ...poem, title } };
}

/** Verses pasted into a hemistich's field become rows. The other field's text is never replaced. */
export function typeHalf(poem: Poem, verseId: string, half: keyof VerseText, text: string): Typed {
  const index = poem.verses.findIndex(({ id }) => id === verseId);
  const verse = poem.verses[index];
  if (!verse) return { poem };

  const pasted = isPaste(verse[half] ?? '', text) ? readPoemText(text) : null;
  if (typeof pasted === 'string') return pasted;
  if (!pasted || (pasted.verses.length < 2 && !pasted.verses[0]?.ajuz)) {
    const line = onOneLine(text);
    if (line.length > MAX_HALF_LENGTH) return 'lineTooLong';
    return ifItFits(
      changeVerse(poem, verseId, half === 'sadr' ? { sadr: line } : { ajuz: line || null }),
    );
  }

  const emptied = half === 'sadr' ? { ...verse, sadr: '' } : { ...verse, ajuz: null };
  if (isWritten(emptied)) {
    const place = half === 'sadr' ? index : index + 1;
    return insertPasted(changeVerse(poem, verseId, emptied), pasted, place);
  }
  return insertPasted(removeVerse(poem, verseId), pasted, index);
}
