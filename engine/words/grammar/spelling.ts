import { SHADDA, SUKUN } from '../../text/marks';
import { isSilent, isVowel, letterAt, VOWEL_MARKS } from './sounds';

/** One written letter with its marks. */
export interface Letter {
  letter: string;
  /** A key of `VOWEL_MARKS`, `STILL`, or empty when the letter bears no mark. */
  vowel: string;
  doubled: boolean;
  /** Where it starts in the sounds or text that it came from. */
  at: number;
}

export const STILL = '0';

const lengthens = (letter: string, vowel: string) =>
  (vowel === 'u' && letter === 'و') || (vowel === 'i' && letter === 'ي');

const NEVER_JOINS_NEXT = 'ادذرزو';

function finalSeat(before: Letter): string {
  return { a: 'أ', i: 'ئ', u: 'ؤ' }[before.vowel] ?? 'ء';
}

function medialSeat(vowel: string, before: Letter): string {
  const afterStill = !isVowel(before.vowel);
  if (vowel === 'i' || before.vowel === 'i' || (afterStill && before.letter === 'ي')) return 'ئ';
  if (afterStill && before.letter === 'و') return 'ء';
  if (vowel === 'u' || before.vowel === 'u') return 'ؤ';
  return before.letter === 'ا' || before.letter === 'آ' ? 'ء' : 'أ';
}

function hamzaSeat(letters: Letter[], index: number, wordStart: number): string {
  const { vowel, at } = letters[index];
  if (at <= wordStart) return vowel === 'i' ? 'إ' : 'أ';
  const before = letters[index - 1];
  if (index < letters.length - 1) return medialSeat(vowel[0], before);
  const joinsTanwinAlif =
    vowel === 'aN' && !isVowel(before.vowel) && !NEVER_JOINS_NEXT.includes(before.letter);
  return joinsTanwinAlif ? 'ئ' : finalSeat(before);
}

function seatHamzas(letters: Letter[], wordStart: number): void {
  for (let i = 0; i < letters.length; i++) {
    const hamza = letters[i];
    if (hamza.letter !== 'ء') continue;
    hamza.letter = hamzaSeat(letters, i, wordStart);
    const next = letters[i + 1];
    if (hamza.letter !== 'أ' || hamza.vowel !== 'a' || hamza.doubled || !next) continue;
    if (next.letter === 'ا' || (next.letter === 'ء' && next.vowel === STILL)) {
      letters.splice(i, 2, { ...hamza, letter: 'آ', vowel: '' });
    }
  }
}

function addTanwinAlif(letters: Letter[], at: number): void {
  const last = letters[letters.length - 1];
  if (last.vowel !== 'aN' || last.letter === 'ة' || last.letter === 'أ') return;
  if (last.letter === 'ء' && letters[letters.length - 2].letter === 'ا') return;
  letters.push({ letter: 'ا', vowel: '', doubled: false, at });
}

/** Sounds as written letters. `wordStart` is where the proclitics end: a hamza there is initial. */
export function toLetters(sounds: string, wordStart = 0): Letter[] {
  const letters: Letter[] = [];
  let hasHamza = false;
  let previousVowel = '';
  for (let i = 0; i < sounds.length;) {
    const at = i++;
    const silent = isSilent(sounds[at]);
    const letter = letterAt(sounds, at);
    const isAlif = letter === 'ا' || letter === 'ى';
    const doubled = !silent && !isAlif && i < sounds.length && letterAt(sounds, i) === letter;
    if (doubled) i++;
    let vowel = i < sounds.length && isVowel(sounds[i]) ? sounds[i++] : '';
    if (i < sounds.length && sounds[i] === 'N') vowel += sounds[i++];
    if (!vowel && !silent && !isAlif && !doubled && !lengthens(letter, previousVowel))
      vowel = STILL;
    hasHamza ||= letter === 'ء';
    previousVowel = vowel;
    letters.push({ letter, vowel, doubled, at });
  }
  if (hasHamza) seatHamzas(letters, wordStart);
  // A waṣl's vowel seats a hamza (ائْتِلَاف) but is not written, since only a pause before it sounds it.
  for (const written of letters) if (written.letter === 'ا') written.vowel = '';
  addTanwinAlif(letters, sounds.length - 1);
  return letters;
}

export function writeLetter({ letter, vowel, doubled }: Letter): string {
  const mark = vowel === STILL ? SUKUN : (VOWEL_MARKS[vowel] ?? '');
  return doubled ? letter + mark + SHADDA : letter + mark;
}

export function writeLetters(letters: Letter[]): string {
  let text = '';
  for (const letter of letters) text += writeLetter(letter);
  return text;
}

export const spell = (sounds: string) => writeLetters(toLetters(sounds));

/** A dictionary form, whose last letter is left without a mark. */
export function spellStem(sounds: string): string {
  const text = spell(sounds);
  return text.endsWith(SUKUN) ? text.slice(0, -1) : text;
}
