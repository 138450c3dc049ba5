import { SHADDA, SUKUN } from '../../engine/text/marks';

const isMark = (character = '') => /[\u064B-\u0652]/.test(character);
const isLetter = (character = '') => /[\u0621-\u064A\u0671-\u06D3]/.test(character);

/** Only a shadda and a vowel can share a letter. */
const canShare = (one: string, other: string) =>
  (one === SHADDA) !== (other === SHADDA) && one !== SUKUN && other !== SUKUN;

/** Puts a mark on the letter before the caret, in place of a rival; the same mark again lifts it. */
export function placeMark(text: string, caret: number, mark: string) {
  let start = Math.min(caret, text.length);
  let end = start;
  while (isMark(text[start - 1])) start--;
  while (isMark(text[end])) end++;
  if (!isLetter(text[start - 1])) return { text, caret: end };

  const present = [...text.slice(start, end)];
  const marks = present.includes(mark)
    ? present.filter((other) => other !== mark)
    : [...present.filter((other) => canShare(other, mark)), mark];
  return {
    text: text.slice(0, start) + marks.join('') + text.slice(end),
    caret: start + marks.length,
  };
}
