import { stripMarks } from '../../text/marks';
import type { Language } from '../lexicon/language';
import { parse, type ParsedWord } from '../syntax/parse';
import { overtakingCost, runsOf, type Phrase, type Run } from '../syntax/phrases';
import { isLocative } from '../syntax/wordClasses';
import type { Work } from '../types';
import { withoutConjunction, type Paraphrase } from '../wording/paraphrase';
import { paraphrasesOf } from '../wording/rules';
import { within } from '../work';
import { areBound, insertionsAt, withInna, withOtherArticle, withThumma } from './insertions';
import { ESSENTIAL_WORD_COST, type Leeway, type Line, type WordLeeway } from './leeway';
import { asPreposition, completed } from './slips';
import { createStrain, tokenOf } from './strain';

const IS_LIGHT =
  /^(?:ل?قد|ثم|يا|ألا|ها|جدا|حقا|أيضا|إذن|دوما|دائما|أبدا|كثيرا|إنما|هنا|لعمري|سوف)$/;
const IS_NEGATION = /^[وف]?(?:لا|ما|لم|لن|ليس|إلا|غير)$/;
const MOVING_COST = 1;
/** Readings this much dearer than a word's likeliest are not what the poet meant. */
const UNLIKELY_READING = 7;

function dropping(word: ParsedWord, next: ParsedWord | undefined): Paraphrase {
  const { text, role, sense } = word;
  const bare = stripMarks(text);
  const at = (cost: number, doubt = 0): Paraphrase => ({
    kind: 'dropped',
    span: 1,
    text: '',
    cost,
    doubt,
  });
  if (IS_LIGHT.test(bare) || text === next?.text) return at(1.4);
  if (IS_NEGATION.test(bare)) return at(ESSENTIAL_WORD_COST, sense.job === 'verb' ? 4 : 1.2);
  const speaker =
    sense.job === 'pronoun'
      ? sense.agreement
      : sense.reading.lemma === 'إِنَّ'
        ? sense.pronoun
        : undefined;
  const isRepeated =
    (next?.role === 'verb' && next.sense.agreement === speaker) || next?.role === 'apposition';
  const precedesAn =
    sense.job === 'preposition' &&
    !sense.pronoun &&
    (next?.sense.job === 'an' || next?.sense.job === 'anna');
  const precedesPlace =
    bare === 'من' &&
    isLocative(next?.sense.reading.lemma ?? '') &&
    next?.sense.reading.lemma !== 'أَجْل';
  const isVague =
    (/^ال(?:إنسان|شخص|رجل|شيء)$/.test(bare) && next?.role === 'adjective') ||
    (bare === 'أي' && word.clause.isNegated);
  if (!sense.conjunction && (isRepeated || precedesAn || precedesPlace || isVague)) return at(1.8);
  const isSpare =
    ['adjective', 'conjunct', 'state', 'adjunct'].includes(role) && !areBound(word, next);
  if (isSpare && (role === 'conjunct' || !sense.conjunction))
    return at(role === 'adjective' || sense.job !== 'noun' ? 3.6 : 4.6);
  return sense.reading.wordClass === 'particle' ? at(3.4, 1) : at(6, sense.isStandIn ? 4 : 1.2);
}

function movingCost(runs: Run[], first: number, middle: number, end: number): number {
  const run = runs.findLast(({ words }) => words[0].index <= first);
  const startOf = ({ words }: Phrase) => words[0].index;
  if (!run) return Infinity;
  const runEnd = run.words[0].index + run.words.length;
  const bounds = [...run.phrases.map(startOf), ...(run.isHeld ? [] : [runEnd])];
  const between = (from: number, to: number) =>
    run.phrases.filter((phrase) => startOf(phrase) >= from && startOf(phrase) < to);
  const [passed, movers] = [between(first, middle), between(middle, end)];
  if (
    ![first, middle, end].every((at) => bounds.includes(at)) ||
    passed[0].words[0].sense.conjunction
  )
    return Infinity;
  // The words keep their forms, so a verb may change sides only with a subject that agrees with it.
  const doer = [...passed, ...movers].find(({ role }) => role === 'subject' || role === 'topic');
  const movesVerb = [...passed, ...movers].some(({ role }) => role === 'verb');
  if (doer && movesVerb && doer.words[0].sense.agreement !== run.tone.verb?.sense.agreement)
    return Infinity;
  const costs = movers.flatMap((mover) => passed.map((other) => overtakingCost(mover, other, run)));
  return costs.reduce((sum, cost) => sum + cost, MOVING_COST);
}

function leewayOf(word: ParsedWord, words: ParsedWord[], language: Language): WordLeeway {
  const { senses, sense, role } = word;
  const spot = { word, words, language };
  const doubt = (senses.find(({ conjunction }) => conjunction)?.cost ?? Infinity) - senses[0].cost;
  // A word that the parse had to force may not be that word at all.
  const unsureness =
    0.6 *
    Math.max(
      0,
      (senses.find(({ reading }) => reading.lemma === sense.reading.lemma)?.cost ?? 0) -
        senses[0].cost,
    );
  const rewordings = [paraphrasesOf, withInna, withThumma, withOtherArticle]
    .flatMap((rule) => rule(spot))
    .map((each) => ({
      ...each,
      cost: each.cost + unsureness,
    }));
  const likely = sense.isStandIn
    ? []
    : [sense, ...senses.filter(({ cost }) => cost < senses[0].cost + UNLIKELY_READING)];
  return {
    paraphrases: [
      ...rewordings,
      ...asPreposition(spot),
      ...completed(spot),
      dropping(word, words[word.index + 1]),
    ],
    unjoiningCost: doubt > 4 ? Infinity : 0.8 + doubt / 2,
    needsConjunction:
      (role === 'conjunct' || (role === 'topic' && word.index > 0)) &&
      sense.job === 'noun' &&
      !sense.hasPreposition &&
      sense.adjectiveCost > 0 &&
      !words.some(({ text }) => text === withoutConjunction(word.text)),
    vowellings: [...new Set(likely.map(({ reading }) => reading.text))],
  };
}

export function* classicalLeeway(line: Line, language: Language): Work<Leeway> {
  const { before, words, after } = line;
  const tokens = [];
  for (const text of [...before, ...words, ...after]) {
    tokens.push(tokenOf(text, language));
    yield 0;
  }
  const all = yield* within(0, 0.5, parse(tokens));
  const offset = before.length;
  const leeways: WordLeeway[] = [];
  for (const word of all.slice(offset, offset + words.length)) {
    leeways.push(leewayOf(word, all, language));
    yield 0.5 + leeways.length / words.length / 2;
  }
  const runs = runsOf(all);
  return {
    words: leeways,
    insertions: Array.from({ length: words.length + 1 }, (_, at) =>
      insertionsAt(all, offset + at, { place: at, closesLine: at === words.length }),
    ),
    movingCost: (first, middle, end) =>
      movingCost(runs, offset + first, offset + middle, offset + end),
    strainOf: createStrain(line, language),
  };
}
