import { byCost } from '../../meter/reader';
import { otherNumber, ownOrDefinite, shortened } from './nounForms';
import type { Rule } from './paraphrase';
import { freedPrefixes, otherNegations, otherParticles } from './particles';
import { setPhrases, synonyms } from './swaps';

const RULES = [
  synonyms,
  setPhrases,
  otherParticles,
  freedPrefixes,
  otherNegations,
  shortened,
  ownOrDefinite,
  otherNumber,
];

/** Every other way to say a fuṣḥā word, or the few words that start with it, cheapest first. */
export const paraphrasesOf: Rule = (spot) =>
  spot.word.sense.isStandIn
    ? []
    : RULES.flatMap((rule) => rule(spot))
        .sort(byCost)
        .filter(
          ({ text, span }, index, all) =>
            text !== spot.word.sense.reading.text &&
            all.findIndex((other) => other.text === text && other.span === span) === index,
        );
