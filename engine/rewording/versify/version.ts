import { KASRA } from '../../text/marks';
import type { Draft } from '../search/beam';
import { startsVerse } from '../search/track';
import { historyOf, markMoved, transcribe, type WrittenWord } from '../search/transcript';
import type { Version } from '../types';

/** مِنْ takes a fatḥa only before the article. */
function mendHelpingVowels(words: WrittenWord[]): void {
  words.forEach((word, at) => {
    if (/(?:^|[ َ])مِنَ$/.test(word.text) && /^ا[^ل]/.test(words[at + 1]?.text ?? ''))
      word.text = word.text.slice(0, -1) + KASRA;
  });
}

/** The drafts that end each hemistich of a finished one. */
export const hemistichEnds = (draft: Draft) =>
  historyOf(draft).filter(({ saying, next }) => saying && !next);

export function versionOf(draft: Draft): Version {
  const { hemistichs, changes } = transcribe(draft);
  mendHelpingVowels(hemistichs.flat());
  const moves = markMoved(hemistichs.flat());
  const ends = hemistichEnds(draft);
  const isSadr = (index: number) =>
    index in ends && index + 1 in ends && !startsVerse(ends[index].point);
  return {
    meter: draft.point.graph.meter.id,
    hemistichs: hemistichs.map((words, index) => ({
      words: words.map(({ text, isChanged }) => ({ text, isChanged })),
      half: isSadr(index) ? 'sadr' : isSadr(index - 1) ? 'ajuz' : 'alone',
      formName: (ends[index].earlier ?? draft).point.graph.form.name,
    })),
    changes: [...changes, ...moves],
  };
}
