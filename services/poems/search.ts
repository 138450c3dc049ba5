import { westernDigits } from '../../constants/strings/numbers';
import { cleanText } from '../../engine/text/clean';
import { foldSpelling } from '../../engine/text/fold';
import { stripMarks } from '../../engine/text/marks';
import type { Poem, PoemSummary } from './poemSchema';

export const MAX_QUERY_LENGTH = 200;

/** A hamza counts as its seat, so العزايم finds العزائم; before a wāw its seat is anyone's guess. */
function searchable(text: string): string {
  const seated = stripMarks(cleanText(text))
    .replace(/[ؤئ](?=و)|ء/g, '')
    .replace(/ؤ/g, 'و')
    .replace(/ئ/g, 'ي');
  return westernDigits(foldSpelling(seated)).toLowerCase();
}

const HEADING_LINES = 2;

/** What a search looks through: a line for the title, one for the poet and one for each verse. */
export function wordsOf({ title, poet, verses }: Poem): string {
  const lines = [title, poet, ...verses.map(({ sadr, ajuz }) => `${sadr} ${ajuz ?? ''}`)];
  return lines.map(searchable).join('\n');
}

export interface SearchHit {
  poem: PoemSummary;
  words: string;
  /** Where in `words` the query first occurs. */
  offset: number;
}

export type Search = (query: string) => readonly SearchHit[];

/** The place of the verse that matched, or null if the title or the poet's name did. */
export function matchedVerseIndex({ words, offset }: SearchHit): number | null {
  const line = words.slice(0, offset).split('\n').length - 1;
  return line < HEADING_LINES ? null : line - HEADING_LINES;
}

export function createSearch(
  poems: readonly PoemSummary[],
  wordsById: ReadonlyMap<string, string>,
): Search {
  const everything = poems.map((poem) => ({
    poem,
    words: wordsById.get(poem.id) ?? searchable(poem.title),
    offset: 0,
  }));
  // A query cannot occur before its own beginning does, so each letter typed carries on from the
  // last one's hits, and deleting a letter goes back to them.
  let trail = [{ needle: '', hits: everything }];

  return (query) => {
    const needle = searchable(query.slice(0, MAX_QUERY_LENGTH));
    trail = trail.filter((step) => needle.startsWith(step.needle));
    const last = trail[trail.length - 1];
    if (last.needle === needle) return last.hits;
    const hits: SearchHit[] = [];
    for (const { poem, words, offset: from } of last.hits) {
      const offset = words.indexOf(needle, from);
      if (offset >= 0) hits.push({ poem, words, offset });
    }
    trail.push({ needle, hits });
    return hits;
  };
}
