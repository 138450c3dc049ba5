import { PASTE } from '../../../constants/strings/poems';
import { useToast } from '../../../contexts/ToastContext';
import type { Draft } from '../../../services/poems/draft';
import { MAX_TITLE_LENGTH, MAX_VERSES, type Poem } from '../../../services/poems/poemSchema';
import type { Typed, TypingProblem } from '../../../services/poems/typing';

export const TYPING_PROBLEMS: Record<TypingProblem, string> = {
  pasteTooLong: PASTE.pasteTooLong,
  poemTooLong: PASTE.poemTooLong(MAX_VERSES),
  lineTooLong: PASTE.lineTooLong,
  titleTooLong: PASTE.titleTooLong(MAX_TITLE_LENGTH),
};

/** Puts typed or pasted text into the draft, and says what a paste became or why it was refused. */
export function useTyping(draft: Draft) {
  const toast = useToast();
  return (type: (poem: Poem) => Typed) => {
    const typed = type(draft.poem.get());
    if (typeof typed === 'string') return toast(TYPING_PROBLEMS[typed]);
    const { poem, pasted } = typed;
    draft.change(() => poem);
    if (pasted && pasted.verses.length > 1) {
      toast(pasted.isHalved ? PASTE.halved : PASTE.added(pasted.verses.length));
    }
  };
}
