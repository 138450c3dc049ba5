import { writeFileSync } from 'node:fs';

import {
  CAESURA,
  pairFeatures,
  profileOf,
  roleFeatures,
  TABLE_SIZE,
  VERSE_EDGE,
  WEIGHT_UNIT,
  type Profile,
} from '../../engine/rewording/lexicon/fluency';
import { cleanHemistich } from '../../engine/text/hemistich';
import { FATHA, stripMarks } from '../../engine/text/marks';
import { readTable } from '../dataFiles';
import { loadMorphology } from '../engine/words';
import { readClassicalCorpus } from './classicalCorpus';
import { seededRandom, shuffled } from './meter/random';

const PASSES = 2;
const RIVALS = 2;
const PAIR_RATE = 0.12;
const ROLE_RATE = 0.35;
/** Keeps the first steps of a rare feature small. */
const FIRST_SQUARE = 0.5;

interface Corpus {
  /** One run of words, with the edges of verses and hemistichs among them. */
  words: Profile[];
  /** Each verb that a noun with a typed case follows. */
  roles: { verb: Profile; noun: Profile; isObject: boolean }[];
}

/** The case vowel of a noun with the article. */
const TYPED_CASE = /^ال.*([\u064E\u064F])\u0651?$/;

function readCorpus(dataDir: string): Corpus {
  const morphology = loadMorphology();
  const known = new Map<string, Profile & { isBareVerb: boolean }>();
  const corpus: Corpus = { words: [], roles: [] };

  function profile(word: string) {
    const bare = stripMarks(word);
    let found = known.get(bare);
    if (!found) {
      const [reading] = morphology.read(bare, 0);
      const isBareVerb = reading?.wordClass === 'verb' && !reading.enclitics.length;
      known.set(bare, (found = { ...profileOf(bare, reading), isBareVerb }));
    }
    return found;
  }

  function add(edge: Profile, hemistich: string): void {
    const typed = cleanHemistich(hemistich).split(' ');
    const words = typed.map(profile);
    corpus.words.push(edge, ...words);
    words.forEach((verb, at) => {
      const vowel = verb.isBareVerb && TYPED_CASE.exec(typed[at + 1] ?? '')?.[1];
      if (vowel) corpus.roles.push({ verb, noun: words[at + 1], isObject: vowel === FATHA });
    });
  }

  const verses = [
    ...readClassicalCorpus(dataDir).training,
    ...readTable<'sadr' | 'ajuz'>(dataDir, 'vernacular/train-unlabelled.tsv.gz'),
  ];
  for (const { sadr, ajuz } of shuffled(verses, seededRandom(1)).filter(
    (verse) => verse.sadr && verse.ajuz,
  )) {
    add(VERSE_EDGE, sadr);
    add(CAESURA, ajuz);
  }
  return corpus;
}

/**
 * Learns to tell the word that follows another from words drawn at random, whose log odds are the
 * pair's pointwise mutual information, and to tell a verb's object from its subject.
 */
export function trainRewording(dataDir: string): void {
  const { words, roles } = readCorpus(dataDir);
  const random = seededRandom(2);
  const weights = new Float32Array(TABLE_SIZE);
  const squares = new Float32Array(TABLE_SIZE).fill(FIRST_SQUARE);

  function learn(seats: number[], holds: boolean, priorOdds: number, rate: number): void {
    const odds = priorOdds * Math.exp(seats.reduce((sum, seat) => sum + weights[seat], 0));
    const error = Number(holds) - odds / (1 + odds);
    for (const seat of seats) {
      squares[seat] += error * error;
      weights[seat] += (rate * error) / Math.sqrt(squares[seat]);
    }
  }

  for (let pass = 0; pass < PASSES; pass++) {
    for (let i = 1; i < words.length; i++) {
      for (let rival = 0; rival <= RIVALS; rival++) {
        const second = words[rival ? Math.floor(random() * words.length) : i];
        learn(pairFeatures(words[i - 1], second), !rival, 1 / RIVALS, PAIR_RATE);
      }
    }
  }
  const objects = roles.filter(({ isObject }) => isObject).length;
  for (let pass = 0; pass < PASSES; pass++)
    for (const { verb, noun, isObject } of roles)
      learn(
        roleFeatures(verb.lemma, noun.lemma),
        isObject,
        objects / (roles.length - objects),
        ROLE_RATE,
      );
  const bytes = Int8Array.from(weights, (weight) =>
    Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_UNIT))),
  );
  writeFileSync('assets/engine/rewording.bin', bytes);
  console.log(
    `rewording: ${words.length} words, ${roles.length} cased nouns, ${bytes.length} bytes`,
  );
}
