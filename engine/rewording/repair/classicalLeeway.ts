import { stripMarks } from '../../text/marks';
import type { Language } from '../lexicon/language';
import { parse, type ParsedWord, type Token } from '../syntax/parse';
import { standInSenses } from '../syntax/senses';
import { isAdverbial } from '../syntax/wordClasses';
import type { Work } from '../types';
import { asides, beforeVerb, stressedSubjects, toneOf } from '../wording/lightWords';
import { listed, type Paraphrase } from '../wording/paraphrase';
import { paraphrasesOf } from '../wording/rules';
import { within } from '../work';
import type { Leeway, Line, WordLeeway } from './leeway';

const DROPPING_COSTS: [RegExp, number][] = [
  [/^(?:[وف]?ل?قد|ثم|يا|ألا|ها|جدا|حقا|أيضا|إذن|دوما|دائما|أبدا)$/, 1.4],
  [/^(?:أنا|نحن|هو|هي|أنت|إني|إنني|هذا|هذه|ذاك|ذلك|تلك|كل|كان|إنما|بل|إذ)$/, 2.4],
  [/^(?:لا|ما|لم|لن|ليس|إلا|غير)$/, 4.2],
];
const PARTICLE_DROPPING_COST = 3.6;
const SPARE_WORD_DROPPING_COST = 3.6;
const WORD_DROPPING_COST = 6;

function droppingCost({ text, role, sense }: ParsedWord): number {
  const bare = stripMarks(text);
  const listedCost = DROPPING_COSTS.find(([words]) => words.test(bare))?.[1];
  if (listedCost) return listedCost;
  if (sense.reading.wordClass === 'particle') return PARTICLE_DROPPING_COST;
  const isSpare =
    ['adjective', 'conjunct', 'state', 'adjunct'].includes(role) ||
    isAdverbial(sense.reading.lemma);
  return isSpare && !sense.isOpen ? SPARE_WORD_DROPPING_COST : WORD_DROPPING_COST;
}

function cutCost(before: ParsedWord | undefined, word: ParsedWord | undefined): number {
  if (!before || !word) return 0;
  if (before.leansOnNext) return before.sense.job === 'noun' ? 1.5 : 2.5;
  if (word.role === 'adjective' || word.role === 'apposition') return 1.2;
  return before.role === 'lead' && before.sense.job !== 'noun' ? 1 : 0;
}

function unjoiningCost({ senses }: Token): number {
  const joined = senses.find(({ conjunction }) => conjunction);
  const doubt = joined ? joined.cost - senses[0].cost : Infinity;
  return doubt > 4 ? Infinity : 0.8 + doubt / 2;
}

function insertionsAt(all: ParsedWord[], index: number, opensLine: boolean): Paraphrase[] {
  const [before, word]: (ParsedWord | undefined)[] = [all[index - 1], all[index]];
  if (!opensLine && cutCost(before, word)) return [];
  const toneAt = ({ clause }: ParsedWord) =>
    toneOf(
      all.filter((each) => each.clause.id === clause.id),
      all,
    );
  const opensClause = word?.clause.id !== before?.clause.id;
  const insertions = before ? asides(toneAt(before)).slice() : [];
  if (!word || word.sense.conjunction || word.sense.job === 'conjunction') return insertions;
  const tone = toneAt(word);
  if (!before)
    insertions.push(
      ...listed(
        'added',
        0,
        'أَلَا 2.2, لَعَمْرُكَ 2.8, لَعَمْرِي 2.8, خَلِيلَيَّ 3.4, يَا صَاحِ 3.2, يَا صَاحِبِي 3.2, صَاحِ 3.3',
      ),
    );
  if (opensClause && (opensLine || tone.isMain))
    insertions.push(...listed('added', 0, before ? 'وَ+ 1.3, فَ+ 1.7' : 'وَ+ 0.8, فَ+ 1.3'));
  if (word.role === 'verb') insertions.push(...beforeVerb(tone, opensClause, before));
  if (opensClause && (word.role === 'verb' || word.role === 'preverb'))
    insertions.push(...stressedSubjects(tone));
  return insertions;
}

export function* classicalLeeway({ before, words, after }: Line, language: Language): Work<Leeway> {
  const tokens: Token[] = [];
  for (const text of [...before, ...words, ...after]) {
    const senses = language.sensesOf(text);
    tokens.push({
      text,
      senses: senses.length ? senses : standInSenses(language.sensesOf, text),
      pause: 'none',
    });
    yield 0;
  }
  const all = yield* within(0, 0.5, parse(tokens));
  const own = all.slice(before.length, before.length + words.length);
  const leeways: WordLeeway[] = [];
  for (const word of own) {
    const dropped: Paraphrase = { kind: 'dropped', span: 1, text: '', cost: droppingCost(word) };
    leeways.push({
      paraphrases: [...paraphrasesOf({ word, words: all, language }), dropped],
      cutCost: cutCost(all[word.index - 1], word),
      unjoiningCost: unjoiningCost(word),
    });
    yield 0.5 + leeways.length / own.length / 2;
  }
  const gaps = Array.from({ length: words.length + 1 }, (_, at) => at);
  return {
    words: leeways,
    insertions: gaps.map((at) => insertionsAt(all, before.length + at, !at)),
  };
}
