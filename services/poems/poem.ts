import { POEMS_TEXT } from '../../constants/strings/poems';
import { stripMarks } from '../../engine/text/marks';
import {
  MAX_POEM_CHARACTERS,
  MAX_TITLE_LENGTH,
  MAX_VERSES,
  type Poem,
  type PoemSummary,
  type Verse,
  type VerseText,
} from './poemSchema';

export type PoemChange = (poem: Poem) => Poem;

export type PoemContent = { verses: readonly VerseText[] } & Partial<
  Pick<Poem, 'title' | 'poet' | 'meter' | 'dialect' | 'isFavourite' | 'createdAt' | 'updatedAt'>
>;

export class PoemFullError extends Error {}

export const EMPTY_VERSE: VerseText = { sadr: '', ajuz: null };

export const isWritten = ({ sadr, ajuz }: VerseText) => Boolean(sadr.trim() || ajuz?.trim());

export const isBlank = ({ title, poet, verses }: Poem) =>
  !title.trim() && !poet.trim() && !verses.some(isWritten);

/** A verse as readers get it: trimmed, and with a lone half as its ṣadr. */
export function shownVerse({ sadr, ajuz }: VerseText): VerseText {
  const [first = '', second = null] = [sadr.trim(), ajuz?.trim()].filter(Boolean);
  return { sadr: first, ajuz: second };
}

/** A poem without a title goes by its opening hemistich, as poems always have. */
export function titleOf({ title = '', verses }: PoemContent): string {
  const opening = stripMarks(shownVerse(verses.find(isWritten) ?? EMPTY_VERSE).sadr);
  return (title.trim() || opening.trim() || POEMS_TEXT.untitled).slice(0, MAX_TITLE_LENGTH);
}

export function fitsOnePoem(verses: readonly VerseText[]): boolean {
  const characters = verses.reduce((sum, v) => sum + v.sadr.length + (v.ajuz?.length ?? 0), 0);
  return verses.length <= MAX_VERSES && characters <= MAX_POEM_CHARACTERS;
}

export function placeVerses(poem: Poem, placed: readonly Verse[], index: number): Poem {
  return {
    ...poem,
    verses: [...poem.verses.slice(0, index), ...placed, ...poem.verses.slice(index)],
  };
}

export function addVerses(poem: Poem, texts: readonly VerseText[], index = poem.verses.length) {
  if (!fitsOnePoem([...poem.verses, ...texts])) throw new PoemFullError();
  const added = texts.map(({ sadr, ajuz }, n) => ({ id: `${poem.nextVerseId + n}`, sadr, ajuz }));
  return placeVerses({ ...poem, nextVerseId: poem.nextVerseId + texts.length }, added, index);
}

export function changeVerse(poem: Poem, id: string, text: Partial<VerseText>): Poem {
  const verses = poem.verses.map((verse) => (verse.id === id ? { ...verse, ...text } : verse));
  return { ...poem, verses };
}

export function removeVerse(poem: Poem, id: string): Poem {
  return { ...poem, verses: poem.verses.filter((verse) => verse.id !== id) };
}

export function moveVerse(poem: Poem, id: string, index: number): Poem {
  const moved = poem.verses.filter((verse) => verse.id === id);
  return placeVerses(removeVerse(poem, id), moved, index);
}

/** Each mode has its own meters. Going back to the mode of the last scan brings its marks back. */
export function inDialect(poem: Poem, dialect: Poem['dialect']): Poem {
  if (dialect === poem.dialect) return poem;
  return { ...poem, dialect, meter: poem.settled?.dialect === dialect ? poem.settled.meter : null };
}

export function newPoem(id: string, { verses, ...details }: PoemContent): Poem {
  const now = new Date().toISOString();
  const poem: Poem = {
    id,
    title: '',
    poet: '',
    meter: null,
    dialect: 'classical',
    isFavourite: false,
    createdAt: now,
    updatedAt: now,
    ...details,
    verses: [],
    nextVerseId: 1,
    settled: null,
    marks: {},
  };
  return addVerses(poem, verses);
}

const DATED_FIELDS = ['title', 'poet', 'meter', 'dialect', 'verses'] as const;

/** Starring a poem leaves its date alone, so that it keeps its place in the list. */
export function applyChange(poem: Poem, change: PoemChange): Poem {
  const changed = change(poem);
  const isEdited = DATED_FIELDS.some((field) => changed[field] !== poem[field]);
  return isEdited ? { ...changed, updatedAt: new Date().toISOString() } : changed;
}

/** The poem as it is stored: titled, and without the editor's empty rows. */
export function finished(poem: Poem): Poem {
  const verses = poem.verses.filter(isWritten);
  const marks: Poem['marks'] = {};
  for (const { id } of verses) if (id in poem.marks) marks[id] = poem.marks[id];
  return { ...poem, title: titleOf(poem), poet: poem.poet.trim(), verses, marks };
}

export function summaryOf({ verses, nextVerseId, settled, marks, ...heading }: Poem): PoemSummary {
  const firstVerse = verses.length > 0 ? shownVerse(verses[0]) : null;
  return { ...heading, firstVerse, verseCount: verses.length };
}
