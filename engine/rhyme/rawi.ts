import { FATHA, FATHATAN, SUKUN } from '../text/marks';

/** How a line ends, as far as its spelling tells. */
export interface Ending {
  /** The letters that could be its rawī, likeliest first. Its poem decides among them. */
  rawis: string[];
  /** It ends in ى, an alif that belongs to the word and so can carry a rhyme alone. */
  isMaqsur: boolean;
}

interface Letter {
  letter: string;
  marks: string;
}

const SAME_SOUND: Record<string, string> = { أ: 'ء', إ: 'ء', ؤ: 'ء', ئ: 'ء', ٱ: 'ا', ى: 'ا' };
const LONG_VOWELS = 'اوي';
/** The longest tail is a rawī, a waṣl, a khurūj and a silent alif, each with two marks. */
const TAIL_LENGTH = 16;

function lastLetters(line: string): Letter[] {
  const tail = line.slice(-TAIL_LENGTH).replace(/آ/g, 'ءا');
  return [...tail.matchAll(/([^\s\u064B-\u0652\u0670])([\u064B-\u0652]*)/g)].map(
    ([, letter, marks]) => ({ letter: SAME_SOUND[letter] ?? letter, marks }),
  );
}

const isVowelled = ({ marks }: Letter) => marks !== '' && marks !== SUKUN;
const isStill = (letter: Letter) =>
  letter.marks === SUKUN || (LONG_VOWELS.includes(letter.letter) && !isVowelled(letter));

/** A hāʾ after a moving letter is only a waṣl, unless it is a root letter; after a still one it is the rawī. */
function throughHa(letters: Letter[]): string[] {
  const [before, last] = [letters.at(-2), letters.at(-1)];
  if (!last) return [];
  if (!'هة'.includes(last.letter) || !before) return [last.letter];
  const own = last.letter === 'ه' ? ['ه'] : ['ت', 'ه'];
  const isSoundedTa = last.letter === 'ة' && isVowelled(last);
  return isStill(before) || isSoundedTa ? [...own, before.letter] : [before.letter, ...own];
}

/** A closing long vowel only lengthens the rawī's own, unless it is a consonant or a root letter. */
function throughLongVowel(letters: Letter[]): string[] {
  const [before, last] = [letters.at(-2), letters.at(-1)];
  if (!before || !last || !LONG_VOWELS.includes(last.letter)) return throughHa(letters);
  const stem = letters.slice(0, -1);
  if (last.letter === 'ا') {
    const isPluralWaw = before.letter === 'و' && !isVowelled(before) && last.marks !== FATHATAN;
    return [...(isPluralWaw ? throughLongVowel(stem) : throughHa(stem)), 'ا'];
  }
  const isConsonant =
    isVowelled(last) || before.letter === 'ا' || [SUKUN, FATHA].includes(before.marks[0]);
  return isConsonant ? [last.letter, ...throughHa(stem)] : [...throughHa(stem), last.letter];
}

/** Takes a cleaned hemistich. Tanwīn is a mark, and so is never taken for the rawī. */
export function endingOf(line: string): Ending {
  const isMaqsur = /ى[\u064B-\u0652\u0670]*$/.test(line);
  // Egyptian print leaves the dots off a final yāʾ.
  const spellings = isMaqsur ? [line, line.replace(/ى(?=[^ى]*$)/, 'ي')] : [line];
  const rawis = spellings.flatMap((spelling) => throughLongVowel(lastLetters(spelling)));
  return { rawis: [...new Set(rawis)], isMaqsur };
}
