import { byCost } from '../../meter/reader';
import { allOf, doubled, pointedAt, stressedPronoun } from './echoes';
import { withEpithet } from './epithets';
import { namesOfGod, otherNumber, otherVowelling, ownOrDefinite, shortened } from './nounForms';
import type { Rule } from './paraphrase';
import { freedPrepositions, otherParticles, sharedPreposition } from './particles';
import { setPhrases, synonyms } from './swaps';
import { circumstances, otherNegations, otherTenses, participles } from './verbForms';

const RULES = [
  ...[synonyms, setPhrases, otherParticles, freedPrepositions, sharedPreposition],
  ...[otherTenses, otherNegations, participles, circumstances],
  ...[shortened, otherVowelling, ownOrDefinite, otherNumber, namesOfGod],
  ...[doubled, withEpithet, pointedAt, allOf, stressedPronoun],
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
