import { foldSpelling } from '../text/fold';
import {
  DAGGER_ALIF,
  DAMMA,
  DAMMATAN,
  FATHA,
  FATHATAN,
  KASRA,
  KASRATAN,
  SHADDA,
  SUKUN,
} from '../text/marks';
import { hashText } from './hash';

/** A vowel is an index into these. */
export const VOWEL_MARKS = FATHA + DAMMA + KASRA;
export const TANWIN_MARKS = FATHATAN + DAMMATAN + KASRATAN;
export const NO_VOWEL = -1;

/** A written letter and the marks typed on it. */
export interface Letter {
  char: string;
  vowel: number;
  hasTanwin: boolean;
  hasShadda: boolean;
  hasSukun: boolean;
  hasDaggerAlif: boolean;
}

export interface Word {
  text: string;
  bare: string;
  letters: Letter[];
  /** How many of its letters bear a mark. */
  markedLetters: number;
  /** Where the stem starts, by a guess from spelling alone. */
  stemStart: number;
  /** Hashes of the views of the word that the learned models take. */
  keys: Record<'exact' | 'folded' | 'shape' | 'stem' | 'stemShape' | 'head' | 'tail', number>;
}

const PROCLITICS = /^[وف]?(?:[بك]?ال|لل|[بل](?=....))?(?=...)/;
const ENDINGS = /(?:هما|كما|ها|هم|هن|كم|نا|ني|ات|ون|ين|وا|[هكيات])$/;
/** Letters that are never a pattern's own, so that masking them leaves the word's shape. */
const RADICALS = /[^اأإآىويةتمنهل]/g;

function parseLetters(text: string): Letter[] {
  const letters: Letter[] = [];
  for (const char of text) {
    const last = letters[letters.length - 1];
    if (char < FATHATAN || (char > SUKUN && char !== DAGGER_ALIF) || !last) {
      letters.push({
        char,
        vowel: NO_VOWEL,
        hasTanwin: false,
        hasShadda: false,
        hasSukun: false,
        hasDaggerAlif: false,
      });
    } else addMark(bearerOf(char, letters), char);
  }
  return letters;
}

/** Tanwīn, shadda and the fatḥa of لا are often typed on the alif after their letter. */
function bearerOf(mark: string, letters: Letter[]): Letter {
  const last = letters[letters.length - 1];
  const before = letters[letters.length - 2];
  if (!before) return last;
  const isMisplaced =
    last.char === 'ا'
      ? mark === FATHATAN ||
        mark === SHADDA ||
        (mark === FATHA && before.char === 'ل' && !before.hasSukun)
      : last.char === 'ى' && mark === FATHATAN;
  return isMisplaced ? before : last;
}

function addMark(letter: Letter, mark: string): void {
  if (mark === SHADDA) letter.hasShadda = true;
  else if (mark === SUKUN) letter.hasSukun = true;
  else if (mark === DAGGER_ALIF) letter.hasDaggerAlif = true;
  else if (TANWIN_MARKS.includes(mark)) {
    letter.hasTanwin = true;
    letter.vowel = TANWIN_MARKS.indexOf(mark);
  } else if (!letter.hasTanwin) letter.vowel = VOWEL_MARKS.indexOf(mark);
}

export function parseWord(text: string): Word {
  const letters = parseLetters(text);
  let bare = '';
  let markedLetters = 0;
  for (const letter of letters) {
    bare += letter.char === 'ٱ' ? 'ا' : letter.char;
    if (letter.vowel !== NO_VOWEL || letter.hasSukun || letter.hasShadda) markedLetters++;
  }
  const folded = foldSpelling(bare);
  const stemStart = PROCLITICS.exec(bare)?.[0].length ?? 0;
  const stem =
    folded.slice(stemStart, stemStart + 3) + folded.slice(stemStart + 3).replace(ENDINGS, '');
  const stemShape = bare.slice(stemStart).replace(RADICALS, '_');
  const keys = {
    exact: hashText(bare),
    folded: hashText(folded),
    shape: hashText(bare.slice(0, stemStart) + stemShape),
    stem: hashText(stem),
    stemShape: hashText(stemShape),
    head: hashText(bare.slice(0, 2)),
    tail: hashText(bare.slice(-2)),
  };
  return { text, bare, letters, markedLetters, stemStart, keys };
}

/** The words of a cleaned hemistich. */
export function parseWords(cleaned: string): Word[] {
  return cleaned.split(' ').map(parseWord);
}

/** How fully some words are vowelled: 0 for not at all, up to 4 for every letter. */
export function markingOf(words: Word[]): number {
  let marked = 0;
  let letters = 0;
  for (const word of words) {
    marked += word.markedLetters;
    letters += word.letters.length;
  }
  return Math.ceil((4 * marked) / letters);
}
