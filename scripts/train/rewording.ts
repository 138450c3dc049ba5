import { writeFileSync } from 'node:fs';

import {
  CAESURA,
  pairFeatures,
  profileOf,
  VERSE_EDGE,
  WEIGHT_UNIT,
  type Profile,
} from '../../engine/rewording/lexicon/fluency';
import { cleanHemistich } from '../../engine/text/hemistich';
import { stripMarks } from '../../engine/text/marks';
import { readTable } from '../dataFiles';
import { loadMorphology } from '../engine/words';
import { readClassicalCorpus } from './classicalCorpus';
import { seededRandom, shuffled } from './meter/random';

const TABLE_SIZE = 2_000_003;
const PASSES = 2;
const RIVALS = 2;
const RATE = 0.12;
/** Keeps the first steps of a rare feature small. */
const FIRST_SQUARE = 0.5;

/** The corpus as one run of words, with the edges of verses and hemistichs among them. */
function readWords(dataDir: string): Profile[] {
  const morphology = loadMorphology();
  const profiles = new Map<string, Profile>();
  const wordsOf = (hemistich: string) =>
    stripMarks(cleanHemistich(hemistich))
      .split(' ')
      .map((word) => {
        const profile = profiles.get(word) ?? profileOf(word, morphology.read(word, 0)[0]);
        profiles.set(word, profile);
        return profile;
      });
  const verses = [
    ...readClassicalCorpus(dataDir).training,
    ...readTable<'sadr' | 'ajuz'>(dataDir, 'vernacular/train-unlabelled.tsv.gz'),
  ];
  return shuffled(verses, seededRandom(1))
    .filter(({ sadr, ajuz }) => sadr && ajuz)
    .flatMap(({ sadr, ajuz }) => [VERSE_EDGE, ...wordsOf(sadr), CAESURA, ...wordsOf(ajuz)]);
}

/**
 * Learns to tell the word that follows another from words drawn at random. The log odds of that
 * are the pair's pointwise mutual information.
 */
export function trainRewording(dataDir: string): void {
  const words = readWords(dataDir);
  const random = seededRandom(2);
  const weights = new Float32Array(TABLE_SIZE);
  const squares = new Float32Array(TABLE_SIZE).fill(FIRST_SQUARE);

  function learn(first: Profile, second: Profile, isReal: boolean): void {
    const seats = pairFeatures(first, second).map((feature) => feature % TABLE_SIZE);
    const affinity = seats.reduce((sum, seat) => sum + weights[seat], 0);
    const error = Number(isReal) - 1 / (1 + RIVALS * Math.exp(-affinity));
    for (const seat of seats) {
      squares[seat] += error * error;
      weights[seat] += (RATE * error) / Math.sqrt(squares[seat]);
    }
  }

  for (let pass = 0; pass < PASSES; pass++) {
    for (let i = 1; i < words.length; i++) {
      learn(words[i - 1], words[i], true);
      for (let rival = 0; rival < RIVALS; rival++)
        learn(words[i - 1], words[Math.floor(random() * words.length)], false);
    }
  }
  const bytes = Int8Array.from(weights, (weight) =>
    Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_UNIT))),
  );
  writeFileSync('assets/engine/rewording.bin', bytes);
  console.log(`rewording: ${words.length} words, ${bytes.length} bytes`);
}
