/** Changes that reach across the phrases of a run. */
import { byCost } from '../../meter/reader';
import { hasPreposition } from '../../words/grammar/clitics';
import type { Language } from '../lexicon/language';
import { skeletonOf, wordsOf } from '../lexicon/wordSet';
import type { ParsedWord } from '../syntax/parse';
import type { Phrase, Run } from '../syntax/phrases';
import { isElative } from '../syntax/senses';
import { otherNumberOf } from '../wording/nounForms';
import { describes, isReferredTo, withSwaps } from '../wording/swaps';
import { inCase, reshaped } from './reshape';

/** Model-written: a verb, its preposition, and a verb that says the same without one. */
const DIRECT_VERBS = new Map(
  wordsOf(`
    اتّصل-ب:كَلَّمَ وصل-إلى:بَلَغَ حافظ-على:حَفِظَ حصل-على:نَالَ بحث-عن:طَلَبَ دافع-عن:حَمَى استمع-إلى:سَمِعَ
    شعر-ب:أَحَسَّ ذهب-إلى:قَصَدَ سافر-إلى:قَصَدَ نظر-إلى:تَأَمَّلَ اعتنى-ب:رَعَى اهتمّ-ب:رَعَى التقى-ب:لَقِيَ
    خاف-من:خَافَ تحدّث-مع:كَلَّمَ تحدّث-إلى:كَلَّمَ تكلّم-مع:كَلَّمَ جلس-مع:جَالَسَ وقف-مع:سَانَدَ ردّ-على:أَجَابَ
    سلّم-على:حَيَّا خرج-من:غَادَرَ حلم-ب:تَمَنَّى عثر-على:وَجَدَ عطف-على:رَحِمَ لعب-مع:لَاعَبَ ابتعد-عن:تَجَنَّبَ
    انتهى-من:أَنْهَى فاز-ب:نَالَ رغب-في:أَرَادَ صعد-إلى:صَعِدَ أجاب-عن:أَجَابَ`).map(
    (entry) => entry.split(':') as [string, string],
  ),
);

const RECASTING_COST = 1.8;

interface Recast {
  run: Run;
  cost: number;
  /** The words that it does without. */
  unsaid: ParsedWord[];
}

function prepositionOf({ words: [{ sense }] }: Phrase): string {
  if (sense.job === 'preposition') return skeletonOf(sense.reading.lemma);
  return sense.reading.proclitics[0] === 'bi' ? 'ب' : '';
}

/** The noun of a prepositional phrase as an object. It has no words where it was a pronoun. */
function asObject({ words }: Phrase, language: Language): ParsedWord[] | undefined {
  const [first, ...rest] = words;
  if (rest.some(({ sense }) => sense.job === 'preposition' || sense.hasPreposition))
    return undefined;
  if (first.sense.job === 'preposition' && first.sense.pronoun) return rest.length ? undefined : [];
  const proclitics = first.sense.reading.proclitics.filter((each) => !hasPreposition([each]));
  const nouns =
    first.sense.job === 'preposition'
      ? rest
      : reshaped(words, (word) => word === first && { proclitics }, language)[0]?.words;
  return nouns?.length ? inCase(nouns, { case: 'accusative' }, language)[0]?.words : undefined;
}

function withDirectVerb(run: Run, language: Language): Recast[] {
  const { verb } = run.tone;
  if (!verb || !run.words.includes(verb) || run.words.some(({ clause }) => clause.objects))
    return [];
  const old = verb.sense.reading;
  return run.phrases.flatMap((phrase): Recast[] => {
    const direct =
      phrase.role === 'adjunct' &&
      DIRECT_VERBS.get(`${skeletonOf(old.lemma)}-${prepositionOf(phrase)}`);
    const object = direct && asObject(phrase, language);
    const isManner =
      phrase.words[0].sense.reading.features.state === 'indefinite' && old.lemma !== 'حَلَم';
    if (!direct || !object || isManner) return [];
    const reading = language.conjugate(direct, {
      ...old,
      enclitics: object.length ? [] : phrase.words[0].sense.reading.enclitics,
    });
    if (!reading) return [];
    // The new verb's synonyms may want the preposition back, as those of أحسّ do.
    const made: ParsedWord = {
      ...verb,
      clause: { ...verb.clause, objects: 1 },
      sense: { ...verb.sense, reading, transitivity: 1, isStandIn: direct === 'أَحَسَّ' },
    };
    const phrases = run.phrases
      .map((each): Phrase =>
        each === phrase
          ? { role: 'object', words: object }
          : { ...each, words: each.words.map((word) => (word === verb ? made : word)) },
      )
      .filter(({ words }) => words.length);
    const unsaid = phrase.words.slice(0, phrase.words.length - object.length);
    return [{ run: { ...run, phrases }, cost: RECASTING_COST, unsaid }];
  });
}

/** A subject gives way to a word of the other gender, and all that agrees with it follows. */
function withOtherGender(run: Run, words: ParsedWord[], language: Language): Recast[] {
  const phrase = run.phrases.find(({ role }) => role === 'subject' || role === 'topic');
  if (
    !phrase ||
    run.words.length < words.filter(({ clause }) => clause.id === run.words[0].clause.id).length
  )
    return [];
  const [word] = phrase.words;
  const { reading, agreement, isPerson, job } = word.sense;
  const spot = { word, words, language };
  const isPlain = phrase.words
    .slice(1)
    .every(({ role }) => role === (word.sense.isOpen ? 'governed' : 'adjective'));
  if (job !== 'noun' || isPerson || !isPlain || !agreement.endsWith('s') || isReferredTo(spot))
    return [];
  const gender = agreement === '3fs' ? 'masculine' : 'feminine';
  const [swap] = [...withSwaps(spot, reading), ...otherNumberOf(spot)]
    .filter(
      ({ reading: { features, text } }) =>
        !text.includes(' ') &&
        (features.number === 'plural' ? 'feminine' : features.gender) === gender,
    )
    .sort(byCost);
  const agreeing = run.phrases.flatMap((each) => {
    if (each.role === 'verb') return each.words.filter(({ role }) => role === 'verb');
    const isSaidOfIt =
      each === phrase ||
      ((each.role === 'predicate' || each.role === 'state') && describes(each.words[0]));
    return isSaidOfIt
      ? each.words.filter((other) => describes(other) && !isElative(other.sense))
      : [];
  });
  if (!swap || agreeing.some(({ sense }) => sense.agreement !== agreement)) return [];
  const [agreed] = reshaped(agreeing, () => ({ features: { gender } }), language);
  if (!agreed) return [];
  const made = [{ ...word, sense: { ...word.sense, reading: swap.reading } }, ...agreed.words].map(
    (each): ParsedWord => ({
      ...each,
      sense: { ...each.sense, agreement: agreement === '3fs' ? '3ms' : '3fs' },
    }),
  );
  const phrases = run.phrases.map((each) => ({
    ...each,
    words: each.words.map((old) => made.find(({ index }) => index === old.index) ?? old),
  }));
  return [{ run: { ...run, phrases }, cost: swap.cost, unsaid: [] }];
}

export const recastsOf = (run: Run, words: ParsedWord[], language: Language) => [
  ...withDirectVerb(run, language),
  ...withOtherGender(run, words, language),
];
