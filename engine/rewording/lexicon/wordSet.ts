import { lemmaKey } from '../../words/lemmaKey';
import { remembering } from '../work';

export const keyOf = remembering(lemmaKey);
/** The same for a verb with its last fatḥa and without. */
export const stemKey = (citation: string) => keyOf(citation).replace(/\u064E(?=\u0651?$)/, '');
/** Verbs are told apart well enough by their letters and shadda. */
export const skeletonOf = remembering((lemma: string) =>
  lemma.replace(/[\u064B-\u0650\u0652]/g, ''),
);

export const wordsOf = (list: string) => list.trim().split(/\s+/);

function setBy(key: (word: string) => string, list: string): (lemma: string) => boolean {
  let keys: Set<string> | undefined;
  return (lemma) => (keys ??= new Set(wordsOf(list).map(key))).has(key(lemma));
}

/** Whether a lemma is among some vowelled words. */
export const wordSet = (list: string) => setBy(keyOf, list);
/** Whether a lemma is among some words written with no mark but the shadda. */
export const skeletonSet = (list: string) => setBy(skeletonOf, list);
