import { stripMarks } from '../../text/marks';
import type { Language } from '../lexicon/language';
import type { Wording } from '../search/graph';
import { vowelledTerm } from '../search/vowelledTerm';
import type { ParsedWord } from '../syntax/parse';
import { spoken, type Paraphrase } from '../wording/paraphrase';
import { paraphrasesOf } from '../wording/rules';
import { kindOfSwap } from '../wording/swaps';
import { remembering } from '../work';
import { omissions } from './omissions';
import { toWording } from './wordings';

interface Option extends Pick<Paraphrase, 'span' | 'mustOpen'> {
  wording: Wording;
}

/** The ways to say a word. Some take in the next word too, and so depend on its shape. */
export type Options = (word: ParsedWord, next: ParsedWord | undefined) => Option[];

export function createOptions(all: ParsedWord[], language: Language): Options {
  function itself(word: ParsedWord): Option[] {
    const [made, original] = [word, all[word.index]].map(({ sense }) => sense.reading);
    const said = spoken(made);
    if (!said.text) return [];
    const wording =
      stripMarks(made.text) === stripMarks(original.text)
        ? { term: vowelledTerm(said.text, said.pronoun), cost: 0 }
        : toWording({ ...said, kind: kindOfSwap(original, made), span: 1, cost: 0 }, [word]);
    return [{ span: 1, wording }];
  }

  function others(word: ParsedWord, next: ParsedWord | undefined): Option[] {
    const words = all.map((each) => (each.index === next?.index ? next : each));
    return [...paraphrasesOf({ word, words, language }), ...omissions(word, all)]
      .filter(({ span }) => span === 1 || next?.index === word.index + 1)
      .map((other) => ({
        ...other,
        wording: toWording(other, all.slice(word.index, word.index + other.span)),
      }));
  }

  const optionsOf = remembering((word: ParsedWord) =>
    remembering((next: ParsedWord | undefined) => [...itself(word), ...others(word, next)]),
  );
  return (word, next) => optionsOf(word)(next);
}
