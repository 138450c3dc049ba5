import { cleanText, isArabic } from '../../../engine/text/clean';
import { stripMarks } from '../../../engine/text/marks';
import { readTable } from '../../dataFiles';

/** Counts are raised to this power: people look up rare words far more often than they meet them. */
export const DAMPING = 0.7;
/** The prose is mostly hadith and law, full of names, and larger than the verse. */
const PROSE_WEIGHT = 0.35;

/** An unvowelled word is weaker evidence, and would let a rare homograph feed on a common word. */
const UNVOWELLED_WEIGHT = 0.5;

export const isWellVowelled = (word: string) => word.length >= 1.6 * stripMarks(word).length;

/** The word forms of the verse and prose corpora, each with its weight in training. */
export function corpusWords(dataDir: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const name of ['verse/train.tsv.gz', 'verse/train-unlabelled.tsv.gz']) {
    for (const { sadr, ajuz } of readTable<'sadr' | 'ajuz'>(dataDir, name)) {
      for (const word of cleanText(`${sadr} ${ajuz}`).split(' ')) {
        counts.set(word, (counts.get(word) ?? 0) + 1);
      }
    }
  }
  const weights = new Map<string, number>();
  const add = (word: string, weight: number) => {
    if (isArabic(word) && stripMarks(word).length > 1)
      weights.set(word, (weights.get(word) ?? 0) + weight);
  };
  for (const [word, count] of counts) {
    if (isWellVowelled(word)) add(word, count ** DAMPING);
    else if (count > 1) add(word, UNVOWELLED_WEIGHT * count ** DAMPING);
  }
  for (const row of readTable<'form' | 'count_prose'>(dataDir, 'words/frequencies.tsv.gz')) {
    add(cleanText(row.form), PROSE_WEIGHT * Number(row.count_prose) ** DAMPING);
  }
  return weights;
}
