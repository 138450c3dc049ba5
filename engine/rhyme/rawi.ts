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

const SAME_SOUND: Record<string, string> = { أ: 'ء', إ: 'ء', ؤ: 'ء', ئ: 'ء', ٱ: 'ا' };
const LONG_VOWELS = 'اىوي';
/** Common words whose hāʾ is a root letter, or follows a still letter that is seldom marked. */
const RHYMING_HA = /(?:[مع]ن|الل|وج|شب|فق|سف|نز|انتب|مكار|[يتء]كر)ه$/;
const TAIL_LENGTH = 20;

function lettersOf(tail: string): Letter[] {
  return [
    ...tail.replace(/آ/g, 'ءا').matchAll(/([^\s\u064B-\u0652\u0670])([\u064B-\u0652]*)/g),
  ].map(([, letter, marks]) => ({ letter: SAME_SOUND[letter] ?? letter, marks }));
}

const isVowelled = ({ marks }: Letter) => marks !== '' && marks !== SUKUN;
const isStill = (letter: Letter) =>
  letter.marks === SUKUN || (LONG_VOWELS.includes(letter.letter) && !isVowelled(letter));

/** A closing hāʾ is only a waṣl after a moving letter, but after a still one it is the rawī. */
function throughHa(letters: Letter[]): string[] {
  const [before, last] = [letters.at(-2), letters.at(-1)];
  if (!last) return [];
  if (before && last.letter === 'ة') {
    const isSounded = isVowelled(last) || before.letter === 'ا';
    return isSounded ? ['ت', 'ه', before.letter] : [before.letter, 'ت', 'ه'];
  }
  if (before && last.letter === 'ه') {
    const isRawi = isStill(before) || RHYMING_HA.test(letters.map(({ letter }) => letter).join(''));
    return isRawi ? ['ه', before.letter] : [before.letter, 'ه'];
  }
  return [last.letter];
}

/** A closing long vowel only lengthens the rawī's own, unless it is a consonant or a root letter. */
function throughLongVowel(letters: Letter[]): string[] {
  const [before, last] = [letters.at(-2), letters.at(-1)];
  if (!before || !last || !LONG_VOWELS.includes(last.letter)) return throughHa(letters);
  const stem = letters.slice(0, -1);
  // Egyptian print leaves the dots off a final yāʾ.
  if (last.letter === 'ى') return [before.letter, 'ا', 'ي'];
  if (last.letter === 'ا') {
    const isPluralWaw = before.letter === 'و' && !isVowelled(before) && last.marks !== FATHATAN;
    const beforeWaw = before.letter === 'و' ? throughLongVowel(stem) : [];
    return [...(isPluralWaw ? [] : throughHa(stem)), ...beforeWaw, 'ا'];
  }
  const isConsonant =
    isVowelled(last) || before.letter === 'ا' || [SUKUN, FATHA].includes(before.marks[0]);
  const ordered = isConsonant ? [last.letter, before.letter] : [before.letter, last.letter];
  return [...ordered, ...throughHa(stem)];
}

/** A closing hamza may be lightened to the long vowel before it or under it. */
const lightened = (line: string) =>
  line
    .replace(/([اوي][\u064B-\u0652]*)ء[\u064B-\u0652]*$/, '$1')
    .replace(/أ[\u064B-\u0652]*$/, 'ا')
    .replace(/ئ[\u064B-\u0652]*$/, 'ي');

/** The ending of a line that may be spoken in any of these spellings, the likeliest first. */
function endingOf(spellings: string[]): Ending {
  const readings = [...new Set(spellings)].map(lettersOf);
  const rawis = readings.flatMap(throughLongVowel).map((letter) => (letter === 'ى' ? 'ا' : letter));
  return { rawis: [...new Set(rawis)], isMaqsur: readings[0].at(-1)?.letter === 'ى' };
}

/** Takes a cleaned hemistich. Tanwīn is a mark, and so is never taken for the rawī. */
export function classicalEnding(line: string): Ending {
  const tail = line.slice(-TAIL_LENGTH);
  return endingOf([tail, lightened(tail)]);
}

/** Letters that a dialect pronounces as another, or that are typed for one. */
const DIALECT_TWINS: Record<string, string> = {
  ض: 'ظ',
  ظ: 'ضز',
  ذ: 'دز',
  ث: 'تس',
  ق: 'گج',
  گ: 'قك',
  ڨ: 'ق',
  چ: 'جك',
  ڤ: 'ف',
  پ: 'ب',
};

export function vernacularEnding(line: string): Ending {
  // No case ending is spoken, Iraqis type ـها as ـهه, and a tanwīn may rhyme as a nūn.
  const tail = line.slice(-TAIL_LENGTH).replace(/ة[\u064B-\u0652]+$/, 'ة');
  const respelt = tail.replace(/هه$/, 'ها').replace(/[\u064B-\u064D]ا?$/, 'ن');
  const { rawis, isMaqsur } = endingOf([tail, lightened(tail), respelt]);
  const twins = rawis.flatMap((letter) => [...(DIALECT_TWINS[letter] ?? '')]);
  return { rawis: [...new Set([...rawis, ...twins])], isMaqsur };
}
