import { KASRA, SHADDA, SUKUN } from '../text/marks';
import type { Reading } from './reader';
import type { Vowel } from './vowels';
import { TANWIN_MARKS, VOWEL_MARKS } from './words';

const LONG_VOWELS = 'اوي';
const FATHA_QUALITY = 0;
const KASRA_QUALITY = 2;

/** A long vowel bears no sukūn, so و and ي get one only after a sure fatḥa. */
function stillMark(char: string, before: Vowel | undefined): string {
  if ('اىآ'.includes(char)) return '';
  const followsFatha = before?.isSure && before.quality === FATHA_QUALITY;
  return 'وي'.includes(char) && !followsFatha ? '' : SUKUN;
}

/** The letter that is heard for a written one. */
function spokenLetter(bare: string, index: number, moves: boolean, vowels: Vowel[]): string {
  const char = bare[index];
  const { quality } = vowels[index];
  if (char === 'ة') return moves ? 'ت' : 'ه';
  if (char === 'آ') return moves ? 'ء' : 'ا';
  if (char === 'ى') return moves || vowels[index - 1]?.quality === KASRA_QUALITY ? 'ي' : 'ا';
  if (!moves) return char;
  if (char === 'أ' && index === bare.length - 1 && quality === KASRA_QUALITY) return 'ئ';
  if (char === 'ا') return quality === KASRA_QUALITY ? 'إ' : 'أ';
  return char;
}

/** A reading in prosodic writing: one marked letter for each beat. */
export function prosodicLetters({ place, sounds }: Reading, vowels: Vowel[]): string[] {
  return sounds.flatMap(({ beats, writing }, index) => {
    const vowel = vowels[index];
    const vowelAt = beats.indexOf('1');
    const own = spokenLetter(place.word.bare, index, vowelAt >= 0, vowels);
    return [...writing].map((sign, beat) => {
      if (sign === 'v') return LONG_VOWELS[vowel.quality];
      const char = sign === 'c' ? own : sign;
      if (beats[beat] === '0')
        return char + (vowelAt > beat ? SUKUN : stillMark(char, vowels[index - 1]));
      if (beat !== vowelAt) return char + KASRA;
      return vowel.isSure ? char + VOWEL_MARKS[vowel.quality] : char;
    });
  });
}

/** Each letter of a word with the marks of its reading. Unsure vowels are left out. */
export function markedLetters({ place, sounds }: Reading, vowels: Vowel[]): string[] {
  return sounds.map(({ mark, isDoubled }, index) => {
    const char = place.word.bare[index];
    const { quality, isSure } = vowels[index];
    if (mark === 'none' || char === 'آ') return isDoubled ? char + SHADDA : char;
    if (mark === 'sukun') return char + stillMark(char, vowels[index - 1]);
    const vowel = isSure ? (mark === 'tanwin' ? TANWIN_MARKS : VOWEL_MARKS)[quality] : '';
    const isHamza = char === 'ا' && (index > 0 || !place.opensLine);
    return (
      (isHamza ? spokenLetter(place.word.bare, index, true, vowels) : char) +
      vowel +
      (isDoubled ? SHADDA : '')
    );
  });
}

/** As `markedLetters`, with the likeliest vowel wherever one is unsure. */
export function fullyMarkedLetters(reading: Reading, vowels: Vowel[]): string[] {
  return markedLetters(
    reading,
    vowels.map(({ quality }) => ({ quality, isSure: true })),
  );
}
