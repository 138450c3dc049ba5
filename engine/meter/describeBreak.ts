import type { Break, BreakKind } from './types';

const SENTENCES: Record<BreakKind, (word: string) => string> = {
  extraMoving: (word) => `في «${word}» حرف متحرّك زائد`,
  extraStill: (word) => `في «${word}» حرف ساكن زائد`,
  missingMoving: (word) => `ينقص الوزنَ حرف متحرّك عند «${word}»`,
  missingStill: (word) => `ينقص الوزنَ حرف ساكن عند «${word}»`,
  shouldMove: (word) => `في «${word}» حرف ساكن والوزن يطلب متحرّكًا`,
  shouldBeStill: (word) => `في «${word}» حرف متحرّك والوزن يطلب ساكنًا`,
  extraWord: (word) => `كلمة «${word}» زائدة على الوزن`,
  missingBefore: (word) => `ينقص الوزنَ مقطع أو كلمة قبل «${word}»`,
  missingAfter: (word) => `ينقص الوزنَ مقطع أو كلمة بعد «${word}»`,
  wrongWord: (word) => `كلمة «${word}» لا توافق الوزن في موضعها`,
  swappedWords: (word) => `يستقيم الوزن بتأخير «${word}» عن الكلمة التي تليها`,
};

/** A plain Arabic sentence that names the word and what is wrong with it. */
export function describeBreak({ kind, word }: Break): string {
  return SENTENCES[kind](word);
}
