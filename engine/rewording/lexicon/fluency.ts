/** How well words follow one another, by a table learned from verse and read in place. */
import { hashText, mix } from '../../meter/hash';
import { foldSpelling } from '../../text/fold';
import type { Reading } from '../../words/types';

/** A word as the model sees it. Each view is a hash. */
export interface Profile {
  word: number;
  lemma: number;
  /** Its class, with what the word before it cares about: conjunction, preposition, article. */
  head: number;
  /** Its class, with what the word after it cares about: person, article, pronoun. */
  tail: number;
}

/** Weights are bytes, in these parts of a nat. */
export const WEIGHT_UNIT = 1 / 32;

const edge = (name: string): Profile => {
  const hash = hashText(name);
  return { word: hash, lemma: hash, head: hash, tail: hash };
};
export const VERSE_EDGE = edge('verse');
export const CAESURA = edge('caesura');

/** `reading` is the likeliest one of the word without its marks, if it has any. */
export function profileOf(text: string, reading: Reading | undefined): Profile {
  const folded = foldSpelling(text);
  const word = hashText(folded);
  if (!reading) {
    const head = hashText(/^[وف]?[بلك]?(?:ال)?/.exec(folded)?.[0] ?? '');
    return { word, lemma: word, head, tail: hashText(folded.slice(-1)) };
  }
  const { lemma, wordClass, proclitics, enclitics, features } = reading;
  const kind = wordClass === 'particle' ? lemma : wordClass + (features.tense ?? '');
  const shape = [kind, enclitics.length, wordClass === 'verb' ? '' : /ًا$/.test(reading.text)];
  const agreement = [features.person, features.number, features.gender];
  return {
    word,
    lemma: hashText(lemma),
    head: hashText([shape, proclitics].join()),
    tail: hashText([shape, proclitics.includes('al'), agreement].join()),
  };
}

const PAIR_SEATS = 2_000_003;
const ROLE_SEATS = 300_007;
export const TABLE_SIZE = PAIR_SEATS + ROLE_SEATS;

export const pairFeatures = (a: Profile, b: Profile) =>
  [
    mix(mix(1, a.word), b.word),
    mix(mix(2, a.lemma), b.lemma),
    mix(mix(3, a.word), b.head),
    mix(mix(4, a.lemma), b.head),
    mix(mix(5, a.tail), b.word),
    mix(mix(6, a.tail), b.head),
    mix(mix(mix(7, a.head), a.tail), mix(b.head, b.tail)),
  ].map((hash) => hash % PAIR_SEATS);

/** Takes the hashes of a verb's lemma and of the lemma of the noun after it. */
export const roleFeatures = (verb: number, noun: number) =>
  [mix(8, verb), mix(9, noun), mix(mix(10, verb), noun)].map(
    (hash) => PAIR_SEATS + (hash % ROLE_SEATS),
  );

export interface Fluency {
  /** How much likelier the second word is after the first than anywhere, in nats. */
  affinity(first: Profile, second: Profile): number;
  /** How much more than usual a noun after a verb is its object and not its subject, in nats. */
  objectOdds(verbLemma: string, nounLemma: string): number;
}

/** `bytes` is assets/engine/rewording.bin. */
export function openFluency(bytes: Uint8Array): Fluency {
  const weights = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  const weigh = (features: number[]) =>
    WEIGHT_UNIT * features.reduce((sum, feature) => sum + weights[feature], 0);
  return {
    affinity: (first, second) => weigh(pairFeatures(first, second)),
    objectOdds: (verb, noun) => weigh(roleFeatures(hashText(verb), hashText(noun))),
  };
}
