/** The shapes that a whole phrase may take, which depend on what is said before it. */
import { skeletonSet } from '../lexicon/wordSet';
import { isCollective, isEitherGender, isQuantifier, isTime } from '../syntax/wordClasses';
import { listed, type Paraphrase } from '../wording/paraphrase';
import { nounShapes } from './nounShapes';
import { inCase, reshaped, type Place, type Shape } from './reshape';

const INNA = listed('added', 0, 'إِنَّ 0.9');
const INNAMA = listed('added', 0, 'إِنَّمَا 1.8');
const STRESSING_LAM = listed('added', 0, 'لَ+ 0.8');
const NEGATED_BA = listed('added', 0, 'بِ+ 0.6');
const SEPARATORS: Record<string, Paraphrase[]> = {
  '3ms': listed('added', 0, 'هُوَ 1.1'),
  '3fs': listed('added', 0, 'هِيَ 1.1'),
};
/** A pronoun may announce the topic: هي الدنيا، ها هو الفجر لاح. */
const HERALDING: typeof SEPARATORS = {
  '3ms': listed('added', 0, 'هُوَ 2'),
  '3fs': listed('added', 0, 'هِيَ 2'),
};
const BEHOLD: typeof SEPARATORS = {
  '3ms': listed('added', 0, 'هَا هُوَ 2'),
  '3fs': listed('added', 0, 'هَا هِيَ 2'),
};

/** Model-written: verbs that take their goal with إلى or without it. */
const reachesDirectly = skeletonSet('دخل وصل جاء أتى احتاج اشتاق');

/** A verb is singular before its subject, and agrees in number after it. */
function verbShapes({ phrase: { words }, before, run, language }: Place): Shape[] {
  const doer = run.phrases.find(({ role }) => role === 'subject' || role === 'topic');
  if (!doer || before.includes(doer) === (doer.role === 'topic')) return [{ words }];
  const { agreement, reading } = doer.words[0].sense;
  const verb = words[words.length - 1];
  const isUnclear =
    doer.words.some(({ role }) => role === 'conjunct') ||
    isQuantifier(reading.lemma) ||
    (isCollective(reading.lemma) && agreement !== '3mp');
  if (
    isUnclear ||
    agreement === '3d' ||
    (doer.role === 'topic' && agreement !== verb.sense.agreement)
  )
    return [];
  const number = doer.role === 'subject' && agreement.endsWith('p') ? 'plural' : 'singular';
  const gender = agreement.includes('f') ? 'feminine' : 'masculine';
  if (verb.sense.agreement === `3${gender[0]}${number[0]}` || isEitherGender(reading.lemma))
    return [{ words }];
  if (reading.features.number !== 'plural') return [];
  return reshaped(words, (word) => word === verb && { features: { number, gender } }, language);
}

function topicShapes({ phrase: { words }, before, run, language }: Place): Shape[] {
  const { isMain, isStatement, hasLead, verb } = run.tone;
  const opens =
    before.every(({ role }) => role === 'calling') &&
    run.opensClause &&
    isMain &&
    isStatement &&
    !hasLead;
  if (!opens || !words.some(({ sense }) => sense.isDefinite)) return [];
  const { job, agreement, isPerson } = words[0].sense;
  const presenters =
    job === 'noun' && (verb || !isPerson) && (verb ? BEHOLD : HERALDING)[agreement];
  return [
    ...inCase(words, { case: 'accusative' }, language).map((shape) => ({
      ...shape,
      particles: INNA,
    })),
    ...(verb ? [] : [{ words, particles: INNAMA }]),
    ...(presenters ? [{ words, particles: presenters }] : []),
  ];
}

function predicateShapes({ phrase: { words }, before, run, language }: Place): Shape[] {
  const [first] = words;
  if (run.tone.verb?.sense.reading.lemma === 'لَيْس' && before.some(({ role }) => role === 'verb'))
    return inCase(words, { case: 'genitive' }, language).map((shape) => ({
      ...shape,
      particles: NEGATED_BA,
    }));
  const topic = before[before.length - 1];
  if (run.tone.verb || first.sense.job !== 'noun' || !topic) return [];
  if (run.words[0].sense.reading.lemma === 'إِنَّ') return [{ words, particles: STRESSING_LAM }];
  const particles = SEPARATORS[topic.words[0].sense.agreement];
  const isKnown =
    words.some(({ sense }) => sense.isDefinite) &&
    first.sense.reading.features.state !== 'indefinite';
  return topic.role === 'topic' && topic.words[0].sense.job === 'noun' && isKnown && particles
    ? [{ words, particles }]
    : [];
}

/** دخلت البيت, and وقتَ الشدة: the accusative does the preposition's work. */
function adjunctShapes({ phrase: { words }, run, language }: Place): Shape[] {
  const [preposition, noun, next] = words;
  if (preposition.sense.job !== 'preposition' || noun?.sense.job !== 'noun') return [];
  const { lemma } = preposition.sense.reading;
  const isGoal = lemma === 'إِلَى' && reachesDirectly(run.tone.verb?.sense.reading.lemma ?? '');
  const time = isQuantifier(noun.sense.reading.lemma) ? next : noun;
  const isWhen = lemma === 'فِي' && noun.sense.isOpen && !!time && isTime(time.sense.reading.lemma);
  const hasMore = words
    .slice(1)
    .some(({ sense }) => sense.job === 'preposition' || sense.hasPreposition);
  if (hasMore || !(isGoal || isWhen)) return [];
  return inCase(words.slice(1), { case: 'accusative' }, language).map((shape) => ({
    ...shape,
    cost: 0.7,
  }));
}

export function shapesOf(place: Place): Shape[] {
  const { role, words } = place.phrase;
  if (role === 'verb') return verbShapes(place);
  const ofRole = {
    topic: topicShapes,
    subject: topicShapes,
    predicate: predicateShapes,
    adjunct: adjunctShapes,
  };
  return [
    { words },
    ...nounShapes(place),
    ...(role in ofRole ? ofRole[role as keyof typeof ofRole](place) : []),
  ];
}
