import { KASRA } from '../../text/marks';
import type { Draft } from '../search/beam';
import { markMoved, transcribe, type WrittenWord } from '../search/transcript';
import type { Version } from '../types';

/** مِنْ takes a fatḥa only before the article. */
function mendHelpingVowels(words: WrittenWord[]): void {
  words.forEach((word, at) => {
    if (/(?:^|[ َ])مِنَ$/.test(word.text) && /^ا[^ل]/.test(words[at + 1]?.text ?? ''))
      word.text = word.text.slice(0, -1) + KASRA;
  });
}

export function versionOf(draft: Draft): Version {
  const { hemistichs, changes } = transcribe(draft);
  const { meter, form } = draft.point.graph;
  mendHelpingVowels(hemistichs.flat());
  const moves = markMoved(hemistichs.flat());
  return {
    meter: meter.id,
    formName: form.name,
    hemistichs: hemistichs.map((words) =>
      words.map(({ text, isChanged }) => ({ text, isChanged })),
    ),
    changes: [...changes, ...moves],
  };
}
