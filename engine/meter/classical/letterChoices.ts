import type { Choice, LetterChoices, Place } from '../mode';
import {
  DOUBLED,
  DOUBLED_LINKED,
  DOUBLED_LONG,
  DOUBLED_NUNATED,
  LINKED,
  LONG,
  MOVING,
  NUNATED,
  SILENT,
  STILL,
  type Sound,
} from '../sounds';
import { NO_VOWEL, type Letter, type Word } from '../words';
import { hidesVowelAfter, mayBeSunLam, mayBeUnspoken, mayBeWasl } from './spelling';

const choice = (sound: Sound, cost = 0): Choice => ({ sound, cost });

const UNSPOKEN = [choice(SILENT)];
const RESTING = [choice(STILL)];
const SHORT = [choice(MOVING), choice(DOUBLED, 3)];
const PLAIN = [...SHORT, ...RESTING];
const LENGTHENED = [choice(LONG), choice(DOUBLED_LONG, 3)];
const HIDING_VOWEL = [choice(LONG, -2), choice(DOUBLED_LONG, 1), ...PLAIN];
const TANWIN = [choice(NUNATED, 1), choice(DOUBLED_NUNATED, 4)];
const FORGOTTEN_TANWIN = [choice(NUNATED, 5), choice(DOUBLED_NUNATED, 8)];
const LINKED_TANWIN = [choice(LINKED, 4), choice(DOUBLED_LINKED, 7)];
/** An alif typed without its hamza or madda. */
const BARE_HAMZA = [choice(MOVING, 3), choice(LONG, 6)];
const INNER_ALIF = [...RESTING, ...BARE_HAMZA];

const LENGTHENING_PRONOUN = /(?:ه|[هكت]م)$/;

function tanwinChoices({ follower, marking }: Place, letter: Letter): Choice[] {
  if (follower === 'still') return LINKED_TANWIN;
  if (letter.hasTanwin) return TANWIN;
  if (follower === 'rhyme') return [];
  return marking > 1 ? FORGOTTEN_TANWIN : TANWIN;
}

function lastLetterChoices(place: Place, letter: Letter): Choice[] {
  const tanwin = tanwinChoices(place, letter);
  switch (place.follower) {
    case 'moving':
      return PLAIN.concat(tanwin, LENGTHENING_PRONOUN.test(place.word.bare) ? choice(LONG) : []);
    case 'still':
      return SHORT.concat(tanwin, 'ويى'.includes(letter.char) ? choice(SILENT, -2) : []);
    case 'caesura':
      return PLAIN.concat(tanwin, LENGTHENED);
    case 'rhyme':
      return LENGTHENED.concat(tanwin, RESTING);
  }
}

/** Whether a letter may be heard only as the doubling of the next: الشمس and قُدتُّ. */
function mayMerge({ bare, letters }: Word, index: number): boolean {
  if (letters[index + 1].hasShadda)
    return mayBeSunLam(bare, index) || /^(?:[دط]ت|(.)\1)/.test(bare.slice(index));
  const isVerb =
    letters[index].hasSukun || (bare[index - 1] === 'ا' && letters[index - 1].vowel > 0);
  return !isVerb && mayBeSunLam(bare, index);
}

/** Whether an alif after a particle may be a hamzat al-waṣl, unlike that of كان. */
function opensStem({ bare, letters }: Word, index: number): boolean {
  const next = letters[index + 1];
  const mayRest = next.vowel === NO_VOWEL || next.hasShadda || next.char === 'ل';
  return mayRest && index < bare.length - 2 && mayBeWasl(bare, index);
}

function consonantChoices(place: Place, index: number): Choice[] {
  const { bare, letters } = place.word;
  const letter = letters[index];
  if (index === bare.length - 1) return lastLetterChoices(place, letter);
  const next = bare[index + 1];
  if (letter.hasDaggerAlif && !'اىو'.includes(next))
    return 'ىو'.includes(letter.char) ? HIDING_VOWEL : LENGTHENED;
  let choices = hidesVowelAfter(bare, index) ? HIDING_VOWEL : PLAIN;
  if (mayMerge(place.word, index))
    choices = choices.concat(choice(SILENT, letter.char === 'ل' ? -3 : 2));
  if (index < bare.length - 2) return choices;
  if (next === 'ا' || next === 'ى' || bare.endsWith('عمرو')) {
    // Only the و of a plural verb rests before a last alif.
    if (letter.char !== 'و') choices = SHORT;
    else if (place.follower === 'still') choices = SHORT.concat(choice(SILENT, -2));
    return choices.concat(tanwinChoices(place, letter));
  }
  return choices;
}

function alifChoices(place: Place, index: number, previous: Sound | undefined): Choice[] {
  const { bare, letters } = place.word;
  const isWasl = letters[index].char === 'ٱ';
  if (!previous && (place.opensLine || bare.length === 1))
    return isWasl ? [choice(MOVING)] : BARE_HAMZA;
  if (isWasl) return UNSPOKEN;
  if (!previous) return UNSPOKEN.concat(BARE_HAMZA);
  const followsVowel = previous.beats.endsWith('1');
  if (index === bare.length - 1) {
    if (!followsVowel) return UNSPOKEN;
    if (place.follower === 'still') return UNSPOKEN;
    return /^[أا]?[وف]?(?:ه?ا?|ل)[أا]نا$/.test(bare) ? RESTING.concat(UNSPOKEN) : RESTING;
  }
  if (!followsVowel) return BARE_HAMZA;
  const maySkip = opensStem(place.word, index) || mayBeUnspoken(bare, index);
  return maySkip ? INNER_ALIF.concat(choice(SILENT, bare[index + 1] === 'ل' ? -1 : 1)) : INNER_ALIF;
}

function obeysMarks(sound: Sound, letter: Letter, place: Place, isLast: boolean): boolean {
  const hasVowel = letter.vowel !== NO_VOWEL;
  if (letter.hasTanwin) return sound.mark === 'tanwin' && (sound.isDoubled || !letter.hasShadda);
  if (hasVowel && sound.mark !== 'vowel') return false;
  // A doubled letter counts once where the line stops on it.
  const endsLine = isLast && (place.follower === 'rhyme' || place.follower === 'caesura');
  if (letter.hasShadda)
    return sound.isDoubled ? !(endsLine && letter.hasSukun) : endsLine && sound === STILL;
  if (!letter.hasSukun || hasVowel) return true;
  // Where two still letters meet, the first takes a vowel whatever was typed.
  return (
    sound === STILL ||
    sound === SILENT ||
    (sound === MOVING && isLast && place.follower === 'still')
  );
}

/** Speech opens on a moving letter, a skipped letter leads to a still one, and two never meet. */
function mayFollow(
  sound: Sound,
  previous: Sound | undefined,
  place: Place,
  index: number,
): boolean {
  const { bare } = place.word;
  const opensStill = sound.beats[0] === '0';
  // بن between two names has lost the alif of its waṣl.
  if (!previous)
    return opensStill
      ? sound === STILL && !place.opensLine && /^بنة?$/.test(bare)
      : sound !== SILENT || bare.length > 1;
  if (previous === SILENT) {
    if (mayBeUnspoken(bare, index - 1)) return !opensStill;
    return (
      opensStill || sound === SILENT || (bare[index] === 'ل' && 'اإ'.includes(bare[index + 1]))
    );
  }
  if (previous.beats.endsWith('1')) return true;
  if (sound === STILL) return index === bare.length - 1 && place.follower !== 'moving';
  return !opensStill && sound !== SILENT;
}

export function narrow(choices: Choice[], isKept: (sound: Sound) => boolean): Choice[] {
  const kept = choices.filter(({ sound }) => isKept(sound));
  return kept.length ? kept : choices;
}

/** How a letter of fuṣḥā verse may sound, by its spelling and the marks typed on it. */
export const classicalLetterChoices: LetterChoices = (place, index, previous) => {
  const { bare, letters } = place.word;
  const letter = letters[index];
  const char = bare[index];
  const isLast = index === bare.length - 1;
  if (previous?.mark === 'tanwin') return UNSPOKEN;
  if (char === 'ا') return alifChoices(place, index, previous);
  if (char === 'آ') return bare[index + 1] === 'ء' && previous ? RESTING : [choice(LONG)];

  let choices = consonantChoices(place, index);
  const maySkipHamza = (char === 'أ' || char === 'إ') && (index > 0 || !place.opensLine);
  if (maySkipHamza && mayBeWasl(bare, index)) choices = choices.concat(choice(SILENT, 6));
  if (char === 'و' && mayBeUnspoken(bare, index)) choices = choices.concat(choice(SILENT, -2));
  // The fatḥa before an alif maqṣūra is often typed on it.
  const isStrayFatha =
    char === 'ى' && letter.vowel === 0 && !letter.hasShadda && letters[index - 1]?.vowel <= 0;
  if (place.word.markedLetters && !isStrayFatha) {
    choices = narrow(choices, (sound) => obeysMarks(sound, letter, place, isLast));
  }
  return narrow(choices, (sound) => mayFollow(sound, previous, place, index));
};
