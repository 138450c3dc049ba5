import { FATHA, KASRA } from '../text/marks';
import { letterCode } from './features';
import { hashText, mix } from './hash';
import type { Reading } from './reader';
import { classify, toCosts } from './softmax';
import { SILENT, STILL, type Sound } from './sounds';
import type { Table } from './weights';
import { NO_VOWEL, VOWEL_MARKS } from './words';

export interface Vowel {
  /** An index into `VOWEL_MARKS`, or `NO_VOWEL` for a letter that bears none. */
  quality: number;
  /** Typed, or near certain. */
  isSure: boolean;
}

/** A guess is shown when it costs less than this. A wrong case ending is worse than none. */
const SURE_COST = 0.2;
const SURE_CASE_COST = 0.05;

const bearsCase = (bare: string, index: number) =>
  /^(?:[هك](?:ا|م|ما|ن)?|نا)?$/.test(bare.slice(index + 1));

export const bearsVowel = ({ mark }: Sound) => mark === 'vowel' || mark === 'tanwin';

export function vowelFeatures({ place, sounds }: Reading, index: number): number[] {
  const { bare, keys, stemStart } = place.word;
  const code = (offset: number) => letterCode(bare, index + offset);
  const soundAt = (offset: number) => (sounds[index + offset]?.id ?? -1) + 1;
  const around = (soundAt(-1) << 10) | (soundAt(0) << 5) | soundAt(1);
  const rhythm = hashText(
    sounds
      .slice(stemStart, -1)
      .map(({ beats }) => beats)
      .join(),
  );
  const inStem = mix(rhythm, index - stemStart);
  const frame = mix(
    hashText(`${bare.slice(0, stemStart)} ${bare.slice(index + 1)}`),
    Number(sounds[index].mark === 'tanwin'),
  );
  const before = place.before?.keys;
  const inContext = [
    before?.exact ?? 0,
    before?.shape ?? 0,
    mix(before?.exact ?? 0, keys.head),
    mix(before?.head ?? 0, before?.tail ?? 0),
    mix(place.after?.keys.head ?? 0, keys.stemShape),
  ].map((context) => mix(frame, context));
  return [
    mix(mix(keys.exact, index), rhythm),
    mix(keys.stem, mix(around, index - stemStart)),
    mix(keys.stemShape, inStem),
    mix(around, (code(0) << 6) | code(1)),
    mix(soundAt(1), code(1)),
    mix(around, (code(-1) << 18) | (code(0) << 12) | (code(1) << 6) | code(2)),
    mix(mix(keys.head, index), rhythm),
    ...(bearsCase(bare, index) ? inContext : []),
    // Only the next word tells مَن from مِن.
    ...(bare.length <= 3 ? [mix(keys.exact, mix(index, place.after?.keys.shape ?? 0))] : []),
  ].map((value, kind) => mix(kind + 1, value));
}

/** Its fatḥa is too seldom typed to be learned. The لْت of التقى is no article. */
function opensWithArticle({ place: { word }, sounds }: Reading): boolean {
  return (
    word.bare.startsWith('ال') &&
    (sounds[1] === SILENT || (sounds[1] === STILL && word.bare[2] !== 'ت'))
  );
}

function opensOnWasl({ place, sounds }: Reading, index: number): boolean {
  return !index && place.opensLine && sounds.length > 3 && sounds[1] === STILL;
}

/** Typed vowels on a bare alif are those of waṣl, so they teach nothing about a missing hamza. */
function untypedHamzaVowel(rest: string): Vowel {
  return {
    quality: VOWEL_MARKS.indexOf(/^ا(?:ل[ىي]|ذا?$)/.test(rest) ? KASRA : FATHA),
    isSure: false,
  };
}

function vowelCosts(table: Table, reading: Reading, index: number): number[] {
  const { vowel } = reading.place.word.letters[index];
  if (vowel === NO_VOWEL) return classify(table, vowelFeatures(reading, index), VOWEL_MARKS.length);
  return [...VOWEL_MARKS].map((_, quality) => (quality === vowel ? 0 : Infinity));
}

/**
 * The vowel of each letter of a reading: as typed, or else the likeliest. The last one has to
 * suit `rhymesWith` too.
 */
export function vowelsOf(table: Table, reading: Reading, rhymesWith?: Reading): Vowel[] {
  const { letters, bare } = reading.place.word;
  return letters.map(({ vowel, char, hasDaggerAlif }, index) => {
    if (!bearsVowel(reading.sounds[index])) return { quality: NO_VOWEL, isSure: false };
    if (vowel !== NO_VOWEL) return { quality: vowel, isSure: true };
    if (char === 'آ' || hasDaggerAlif || (!index && opensWithArticle(reading)))
      return { quality: 0, isSure: true };
    if (char === 'ا' && !opensOnWasl(reading, index)) return untypedHamzaVowel(bare.slice(index));
    let costs = vowelCosts(table, reading, index);
    if (rhymesWith && index === letters.length - 1) {
      const theirs = vowelCosts(table, rhymesWith, rhymesWith.sounds.length - 1);
      costs = toCosts(costs.map((cost, quality) => -cost - theirs[quality]));
    }
    const least = Math.min(...costs);
    return {
      quality: costs.indexOf(least),
      isSure: least < (bearsCase(bare, index) ? SURE_CASE_COST : SURE_COST),
    };
  });
}
