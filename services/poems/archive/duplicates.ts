import { EMPTY_VERSE, shownVerse, titleOf } from '../poem';
import type { Poems } from '../poems';
import type { PoemSummary, VerseText } from '../poemSchema';
import { asSaved, type ArchivedPoem } from './readArchive';

/** `outdated` is an older copy of a poem that has been edited on this device since. */
export type Standing = 'new' | 'held' | 'outdated';

const tidy = (text: string) => asSaved(text).replace(/\s+/g, ' ');

const keyOf = (verse?: VerseText | null) =>
  tidy(Object.values(shownVerse(verse ?? EMPTY_VERSE)).join(' '));

const isSameVerse = (a: VerseText, b: VerseText) =>
  (a.sadr === b.sadr && a.ajuz === b.ajuz) || keyOf(a) === keyOf(b);

const hasSameVerses = (a: ArchivedPoem, b: ArchivedPoem) =>
  a.verses.length === b.verses.length && a.verses.every((v, n) => isSameVerse(v, b.verses[n]));

function addTo<Item>(groups: Map<string, Item[]>, key: string, item: Item) {
  const group = groups.get(key) ?? [];
  group.push(item);
  groups.set(key, group);
}

/** Judges a file's poems in turn against the shelf and each other, reading only likely matches. */
export async function createDuplicateCheck(poems: Poems) {
  const byOpening = new Map<string, PoemSummary[]>();
  const byBirth = new Map<string, PoemSummary[]>();
  const taken = new Map<string, ArchivedPoem[]>();
  for (const summary of await poems.list()) {
    addTo(byOpening, keyOf(summary.firstVerse), summary);
    addTo(byBirth, summary.createdAt, summary);
  }

  return async (poem: ArchivedPoem): Promise<Standing> => {
    const opening = keyOf(poem.verses[0]);
    const title = tidy(titleOf(poem));
    for (const summary of byOpening.get(opening) ?? []) {
      const isLikely =
        summary.verseCount === poem.verses.length && (opening || tidy(summary.title) === title);
      const held = isLikely ? await poems.read(summary.id) : null;
      if (held && hasSameVerses(held, poem)) return 'held';
    }

    const isLaterSelf = (held: PoemSummary) =>
      held.updatedAt > poem.updatedAt &&
      (tidy(held.title) === title || keyOf(held.firstVerse) === opening);
    if (byBirth.get(poem.createdAt)?.some(isLaterSelf)) return 'outdated';

    const key = `${title}\n${opening}`;
    if (taken.get(key)?.some((other) => hasSameVerses(other, poem))) return 'held';
    addTo(taken, key, poem);
    return 'new';
  };
}
