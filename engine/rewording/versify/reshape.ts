import type { Features, Form } from '../../words/types';
import type { Language } from '../lexicon/language';
import type { ParsedWord } from '../syntax/parse';
import { declined, isGod } from '../syntax/senses';
import type { Paraphrase } from '../wording/paraphrase';
import type { Phrase, Run } from '../syntax/phrases';

export interface Shape {
  /** One of these has to come before the words. */
  particles?: Paraphrase[];
  words: ParsedWord[];
  cost?: number;
}

export interface Place {
  phrase: Phrase;
  before: Phrase[];
  run: Run;
  language: Language;
}

const reinflected = new WeakMap<ParsedWord, Record<string, ParsedWord | undefined>>();

function reinflect(
  word: ParsedWord,
  form: Partial<Form>,
  language: Language,
): ParsedWord | undefined {
  const { sense } = word;
  if (sense.job !== 'noun' && sense.job !== 'verb')
    return sense.job === 'pronoun' || form.proclitics ? undefined : word;
  const known = reinflected.get(word) ?? {};
  reinflected.set(word, known);
  const key = JSON.stringify(form);
  if (key in known) return known[key];
  const nounCase = form.features?.case;
  const reading = isGod(sense.reading)
    ? form.proclitics
      ? undefined
      : nounCase && declined(sense.reading, nounCase)
    : language.reinflect(sense.reading, form);
  const conjunction = form.proclitics
    ? form.proclitics.find((each) => each === 'wa')
    : sense.conjunction;
  return (known[key] =
    reading && !sense.isStandIn
      ? { ...word, sense: { ...sense, reading, conjunction } }
      : undefined);
}

/** The words with some of them in another form, unless one lacks that form. */
export function reshaped(
  words: ParsedWord[],
  formOf: (word: ParsedWord) => Partial<Form> | false,
  language: Language,
): Shape[] {
  const made = words.flatMap((word) => {
    const form = formOf(word);
    return form ? (reinflect(word, form, language) ?? []) : word;
  });
  return made.length === words.length ? [{ words: made }] : [];
}

/** A noun and all that agrees with it, in another case. */
export function inCase(words: ParsedWord[], features: Features, language: Language): Shape[] {
  const own = words[0].sense.case;
  const agrees = (word: ParsedWord) =>
    word === words[0] || (word.sense.case === own && !['governed', 'adjunct'].includes(word.role));
  const isAmbiguous = own === 'genitive' && words[0].sense.isOpen && words.slice(1).some(agrees);
  return isAmbiguous ? [] : reshaped(words, (word) => agrees(word) && { features }, language);
}
