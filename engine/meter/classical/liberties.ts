import type { Reading } from '../reader';
import { DOUBLED_LINKED, LINKED, MOVING, SILENT, STILL } from '../sounds';
import type { Word } from '../words';

const LIBERTY_COST = 1.5;
/** Someone who types hamzas seldom leaves one out inside a word. */
const UNTYPED_HAMZA_COST = 3;

/**
 * What a rare reading costs beyond its learned price. Verses with typos can nearly always be
 * forced to scan by one of these liberties, so training takes them for commoner than they are.
 */
export function libertyCost({ place, sounds }: Reading, verse: Word[]): number {
  const { bare } = place.word;
  const last = sounds.length - 1;
  return sounds.reduce((total, sound, index) => {
    const char = bare[index];
    if (char === 'ا' && index > 0 && sound.mark === 'vowel') {
      return verse.some((word) => /[أإآ]/.test(word.bare)) ? total + UNTYPED_HAMZA_COST : total;
    }
    const dropsHamza =
      'أإ'.includes(char) && sound === SILENT && !place.before?.bare.endsWith('لو');
    const movesArticle =
      sound === MOVING && bare.startsWith('ال', index - 1) && sounds[index - 1] === SILENT;
    const dropsEnding =
      index === last && sound === STILL && place.follower === 'moving' && !'اويىمت'.includes(char);
    const isLiberty =
      dropsHamza || movesArticle || dropsEnding || sound === LINKED || sound === DOUBLED_LINKED;
    return isLiberty ? total + LIBERTY_COST : total;
  }, 0);
}
