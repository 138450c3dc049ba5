import { stripMarks } from '../../text/marks';
import type { Reading } from '../../words/types';
import type { Language } from '../lexicon/language';
import type { Ending } from '../search/vowelledTerm';
import type { ParsedWord } from '../syntax/parse';
import type { Change, ChangeKind } from '../types';

/** Vowelled text that may stand for `span` words, or for none. An empty text drops them. */
export interface Paraphrase extends Ending {
  kind: ChangeKind;
  span: number;
  text: string;
  /** What it costs in meaning. */
  cost: number;
  /** A one-letter particle, written together with the next word. */
  isGlued?: boolean;
  /** Where it only adds to the user's word, that word's place in it. */
  kept?: number;
  /** It is right only as the first words of its clause. */
  mustOpen?: boolean;
  /** Where a sound sentence would not bear it: how much better, in nats, the line has to read. */
  doubt?: number;
}

/** A word among all those of its text. */
export interface Spot {
  word: ParsedWord;
  words: ParsedWord[];
  language: Language;
}

export type Rule = (spot: Spot) => Paraphrase[];

export function spoken({ text, enclitics, features }: Reading): Ending & { text: string } {
  const last = enclitics[enclitics.length - 1];
  if (!last && features.mood) return { text, pronoun: 'none' };
  return { text, pronoun: last === 'hu' ? 'his' : last === 'i' ? 'my' : undefined };
}

/** Paraphrases from a list such as `ثُمَّ 1, وَ+ 0.5`, where `+` marks a glued particle. */
export function listed(kind: ChangeKind, span: number, list: string): Paraphrase[] {
  return list
    .split(',')
    .filter((item) => item.trim())
    .map((item) => {
      const [, text, glue, cost] = /^\s*(.*?)(\+?) ?([\d.]+)\s*$/.exec(item) ?? [];
      return {
        kind,
        span,
        text,
        cost: Number(cost),
        isGlued: !!glue,
        mustOpen: /^لَ(?:قَدْ|سَوْفَ|أَنْت.)$/.test(text),
      };
    });
}

export function changeOf({ kind, text, kept }: Paraphrase, replaced: string[]): Change {
  const to = stripMarks(text)
    .split(' ')
    .filter((_, at) => at !== kept)
    .join(' ');
  return { kind, from: kept === undefined ? stripMarks(replaced.join(' ')) : '', to };
}

export const conjunctionOf = ({ sense }: ParsedWord) =>
  sense.conjunction ? { wa: 'وَ', fa: 'فَ' }[sense.conjunction] : '';

export const withoutConjunction = (text: string) => text.replace(/^[وف]َ?/, '');
