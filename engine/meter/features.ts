import { mix } from './hash';
import { FOLLOWERS, type Place } from './mode';
import { markingOf, type Letter, type Word } from './words';

/** What the reader sees of one letter. Changing any of this calls for training again. */
export interface LetterFeatures {
  /** Hashes of contexts that are remembered as they are. */
  plain: number[];
  /** Hashes that are remembered together with the sounds so far, as far back as `CHAIN_MASKS`. */
  chained: number[];
  /** Rows of the embedding table. */
  rows: number[];
}

export const BITS_PER_SOUND = 5;
const lastSounds = (count: number) => 2 ** (BITS_PER_SOUND * count) - 1;
export const CHAIN_MASKS = [6, 6, 2, 3, 2, 3, 2, 1].map(lastSounds);
export const EMBEDDED_HISTORY = lastSounds(4);

/** Rows below this are each one letter or mark at one distance; hashed features share the rest. */
const DIRECT_ROWS = 1024;
const REACH = 4;
const MARK_ROWS = 64 * (2 * REACH + 1);
const POSITION_ROWS = MARK_ROWS + 3 * 32;
const NO_KEYS: Word['keys'] = {
  exact: 0,
  folded: 0,
  shape: 0,
  stem: 0,
  stemShape: 0,
  head: 0,
  tail: 0,
};

export function hashedRow(hash: number, rowCount: number): number {
  return DIRECT_ROWS + (hash % (rowCount - DIRECT_ROWS));
}

/** Six bits for a letter: 0 outside the word, and one code for all borrowed letters. */
export function letterCode(bare: string, index: number): number {
  if (index < 0 || index >= bare.length) return 0;
  const code = bare.charCodeAt(index) - 0x620;
  return code > 0 && code < 43 ? code : 43;
}

function markCode(letter: Letter | undefined): number {
  if (!letter) return 31;
  const vowel = letter.hasSukun ? 7 : letter.vowel + (letter.hasTanwin ? 4 : 1);
  return letter.hasShadda ? vowel + 8 : vowel;
}

/** A ṣadr's last word is read alike with and without its ʿajuz. */
function nextKeys({ after, follower }: Place): Word['keys'] {
  return after && (follower === 'moving' || follower === 'still') ? after.keys : NO_KEYS;
}

/** Hashes of what all of a word's letters share, to be embedded once. */
export function wordFeatures(place: Place): number[] {
  const { word, before } = place;
  const own = word.keys;
  const previous = before?.keys ?? NO_KEYS;
  const next = nextKeys(place);
  return [
    own.stem,
    own.shape,
    own.head,
    own.tail,
    previous.exact,
    previous.shape,
    previous.tail,
    next.exact,
    next.shape,
    next.head,
    next.tail,
    2 * FOLLOWERS.indexOf(place.follower) + Number(place.opensLine),
    8 * place.marking + markingOf([word]),
  ].map((value, kind) => mix(kind + 1, value));
}

export function letterFeatures(place: Place, index: number): LetterFeatures {
  const { word } = place;
  const { bare, letters, keys: own } = word;
  const previous = place.before?.keys ?? NO_KEYS;
  const next = nextKeys(place);
  const fromEnd = Math.min(bare.length - 1 - index, 7);
  const bearsEnding = fromEnd === 0 || (fromEnd === 1 && 'اىهي'.includes(bare[index + 1]));
  const follower = bearsEnding ? FOLLOWERS.indexOf(place.follower) + 1 : 0;

  const rows = [POSITION_ROWS + 8 * Math.min(index, 7) + fromEnd];
  const codes: number[] = [];
  for (let offset = 0; offset <= 2 * REACH; offset++) {
    codes.push(letterCode(bare, index + offset - REACH));
    rows.push(64 * offset + codes[offset]);
  }
  const letter = codes[REACH];
  const three = (codes[3] << 12) | (letter << 6) | codes[5];
  const four = (codes[2] << 18) | three;
  const five = (four << 6) | codes[6];
  const at = index << 8;
  const inStem = (index - word.stemStart + 8) << 8;
  const edge = (8 * fromEnd + follower) << 16;

  const plain = [
    mix(1 + at + edge, own.exact),
    mix(2, five),
    mix(3, (codes[1] << 24) | four),
    mix(4, (three << 12) | (codes[6] << 6) | codes[7]),
    mix(mix(5 + at, own.shape), previous.exact),
  ];
  if (bearsEnding) {
    plain.push(
      mix(mix(6 + edge, own.folded), next.head),
      mix(7 + edge, next.exact),
      mix(mix(8 + edge, own.shape), next.shape),
    );
  }
  if (bare.length <= 3) plain.push(mix(mix(9 + at, own.exact), next.exact));
  if (place.marking) {
    const marks = [-1, 0, 1].map((offset) => markCode(letters[index + offset]));
    const fullness = (8 * place.marking + markingOf([word])) << 8;
    marks.forEach((mark, offset) => rows.push(MARK_ROWS + 32 * offset + mark));
    plain.push(mix(10 + fullness, 8 * marks[1] + follower));
  }

  const chained = [
    mix(11 + at, own.folded),
    mix(12 + at + edge, own.shape),
    mix(13 + inStem + (letter << 16), own.stem),
    mix(14 + inStem, own.stemShape),
    mix(15, four),
    mix(16 + edge, letter),
    mix(17 + edge, five),
    mix(18 + edge, three),
  ];
  return { plain, chained, rows };
}
