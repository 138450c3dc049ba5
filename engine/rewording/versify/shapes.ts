/** How a phrase is inflected, which depends on what is said before it. */
import type { Features } from '../../words/types';
import type { Language } from '../lexicon/language';
import type { ParsedWord } from '../syntax/parse';
import { declined, isGod } from '../syntax/senses';
import { listed, type Paraphrase } from '../wording/paraphrase';
import type { Phrase, Run } from './phrases';

export interface Shape {
  /** One of these has to come before the words. */
  particles?: Paraphrase[];
  words: ParsedWord[];
}

const INNA = listed('added', 0, 'إِنَّ 0.9');
const OPENING_INNA = listed('added', 0, 'إِنَّ 0.9, أَلَا إِنَّ 2');
const INNAMA = listed('added', 0, 'إِنَّمَا 1.5');

const reinflected = new WeakMap<ParsedWord, Record<string, ParsedWord | undefined>>();

function reinflect(
  word: ParsedWord,
  features: Features,
  language: Language,
): ParsedWord | undefined {
  const known = reinflected.get(word) ?? {};
  reinflected.set(word, known);
  const key = Object.values(features).join();
  if (key in known) return known[key];
  const { sense } = word;
  if (sense.job !== 'noun' && sense.job !== 'verb')
    return sense.job === 'pronoun' ? undefined : word;
  const reading = isGod(sense.reading)
    ? declined(sense.reading, 'accusative')
    : language.reinflect(sense.reading, { features });
  return (known[key] =
    reading && !sense.isStandIn ? { ...word, sense: { ...sense, reading } } : undefined);
}

function reinflectAll(
  words: ParsedWord[],
  isChanged: (word: ParsedWord) => boolean,
  features: Features,
  language: Language,
): Shape[] {
  const made = words.flatMap((word) =>
    isChanged(word) ? (reinflect(word, features, language) ?? []) : word,
  );
  return made.length === words.length ? [{ words: made }] : [];
}

/** A verb is singular before its subject, and agrees in number after it. */
function verbShapes({ words }: Phrase, before: Phrase[], run: Run, language: Language): Shape[] {
  const doer = run.phrases.find(({ role }) => role === 'subject' || role === 'topic');
  if (!doer || before.includes(doer) === (doer.role === 'topic')) return [{ words }];
  const { agreement } = doer.words[0].sense;
  const verb = words[words.length - 1];
  if (doer.words.some(({ role }) => role === 'conjunct') || agreement === '3d') return [];
  if (doer.role === 'topic' && agreement !== verb.sense.agreement) return [];
  const number = doer.role === 'subject' && agreement.endsWith('p') ? 'plural' : 'singular';
  const gender = agreement.includes('f') ? 'feminine' : 'masculine';
  if (verb.sense.agreement === `3${gender[0]}${number[0]}`) return [{ words }];
  return reinflectAll(words, (word) => word === verb, { number, gender }, language);
}

export function shapesOf(phrase: Phrase, before: Phrase[], run: Run, language: Language): Shape[] {
  const { role, words } = phrase;
  if (role === 'verb') return verbShapes(phrase, before, run, language);
  const { isMain, isStatement, hasLead, verb } = run.tone;
  const opens = !before.length && run.opensClause && isMain && isStatement && !hasLead;
  const isKnown = words.some(({ sense }) => sense.isDefinite);
  if (!opens || !isKnown || (role !== 'topic' && role !== 'subject')) return [{ words }];
  const accusative = reinflectAll(
    words,
    ({ sense }) => sense.case === 'nominative',
    { case: 'accusative' },
    language,
  );
  const particles = run.words[0].index ? INNA : OPENING_INNA;
  return [
    { words },
    ...accusative.map((shape) => ({ ...shape, particles })),
    ...(verb ? [] : [{ words, particles: INNAMA }]),
  ];
}
