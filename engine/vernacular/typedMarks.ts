import type { Place } from '../meter/mode';
import { STILL, type Sound } from '../meter/sounds';
import { NO_VOWEL, type Letter } from '../meter/words';
import { endsLine } from './choices';
import { isAlif } from './spelling';

/** A long vowel's mark is often typed on the و or ي itself, and not on the letter before it. */
const bearsOwnVowel = ({ char, vowel }: Letter) => 'اوي'[vowel] === char;

/** Whether a sound agrees with the marks typed on its letter. */
export function obeysMarks(sound: Sound, place: Place, index: number): boolean {
  const { letters } = place.word;
  const letter = letters[index];
  // Marks on an alif or a ى mostly belong to the letter before it.
  if (isAlif(letter.char) || letter.char === 'ى') return true;
  const hasVowel = letter.vowel !== NO_VOWEL;
  // A doubled last letter may count once, and where the line stops a vowel may go unsaid.
  if (sound === STILL && index === letters.length - 1 && (!hasVowel || endsLine(place)))
    return true;
  if (letter.hasShadda && !sound.isDoubled) return letter.hasSukun && sound === STILL;
  if (letter.hasTanwin) return sound.mark === 'tanwin';
  if (hasVowel) return sound.mark === 'vowel' || (index > 0 && bearsOwnVowel(letter));
  return !letter.hasSukun || sound.mark === 'sukun' || sound.mark === 'none';
}
