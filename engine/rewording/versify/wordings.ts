/** Paraphrases as steps of the search, with what each adds to the user's words and takes away. */
import { hashText } from '../../meter/hash';
import { foldSpelling } from '../../text/fold';
import { stripMarks, SUKUN } from '../../text/marks';
import { ANY_ASIDE, gluedTerm, lazyTerm, type Wording } from '../search/graph';
import { vowelledTerm } from '../search/vowelledTerm';
import type { Token } from '../syntax/advance';
import type { ChangeKind } from '../types';
import { changeOf, type Paraphrase } from '../wording/paraphrase';

const SHORTEST_STEM = 3;
const ASIDE_SURCHARGE = 3;
const LOST_STEM_COST = 0.6;
/** It takes this many of the user's words to earn an added one, so losing one uses up its share. */
export const WORDS_PER_ADDED = 3;

/** The openings of the stems of some words. Short particles have none. */
export const stemsOf = (words: Token[]) =>
  words
    .map(({ text }) =>
      foldSpelling(stripMarks(text).replace(/^[وف]?(?:بال|ال|لل)?/, '')).slice(0, SHORTEST_STEM),
    )
    .filter((stem) => stem.length === SHORTEST_STEM);

/** An added word keeps its last vowel, without which it might be taken for another. */
const unclipped = (text: string) =>
  lazyTerm((opensLine) =>
    vowelledTerm(text)(opensLine).filter(
      (saying) => text.endsWith(SUKUN) || !saying.text.endsWith(SUKUN),
    ),
  );

/** An aside is not said twice, in any of its forms. Cheap particles may be. */
function stampOf(added: string, cost: number): number {
  return cost < 2 ? 0 : 2 << (hashText(added.replace(/^يا |^ب/, '').slice(0, 2)) % 29);
}

export function toWording(paraphrase: Paraphrase, replaced: Token[]): Wording {
  const { kind, span, text, cost, pronoun, isGlued, kept } = paraphrase;
  const change = changeOf(
    paraphrase,
    replaced.map((word) => word.text),
  );
  const growth = (isGlued || !text ? 0 : text.split(' ').length) - span;
  const folded = foldSpelling(text);
  const lost = stemsOf(replaced).filter((stem) => !folded.includes(stem)).length;
  const isAside = kind === 'added' && !span && cost > 2;
  return {
    term: isGlued
      ? gluedTerm(text)
      : text
        ? span
          ? vowelledTerm(text, pronoun)
          : unclipped(text)
        : undefined,
    // Prose has other ways to fit than a finished line has, so an aside weighs more here.
    cost: cost + (isAside ? ASIDE_SURCHARGE : 0) + LOST_STEM_COST * lost,
    isGlued,
    kept,
    changes: foldSpelling(change.from) === folded ? [] : [change],
    added: growth > 0 ? growth : -growth / WORDS_PER_ADDED,
    lost,
    stamp: kind === 'added' ? stampOf(change.to, cost) | (isAside ? ANY_ASIDE : 0) : 0,
  };
}

export const omission = (words: Token[], cost: number, kind: ChangeKind = 'leftOut') =>
  toWording({ kind, span: words.length, text: '', cost }, words);
