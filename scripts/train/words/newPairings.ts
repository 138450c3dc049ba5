/** Prices the pairings of root and pattern that no corpus showed. */
import { LAYSA } from '../../../engine/words/grammar/stems';
import { groupBy } from '../../../engine/words/groupBy';
import { type Lexeme, Trait } from '../../../engine/words/types';
import { type Entry, newEntry, newLexeme, pairingOf, SHAPE_TRAITS } from './entries';
import { sum } from './estimate';

const FEWEST_ROOTS = 2;
/** First radicals that change the tāʾ of Form VIII, or merge with it. */
const ASSIMILATING = 'تدذزصضطظ';

/** A root with its sound radicals as digits: قول is 1و2 and مدد is 122. */
function rootClassOf({ root, pattern }: Lexeme): string {
  let digit = 0;
  return [...root]
    .map((radical, place) => {
      const assimilates =
        place === 0 && pattern!.template.includes('1t') && ASSIMILATING.includes(radical);
      if ('ءوي'.includes(radical) || assimilates) return radical;
      return root.length === 3 && place === 2 && radical === root[1] ? digit : ++digit;
    })
    .join('');
}

const keepsEveryRadical = ({ pattern }: Lexeme) => /1.*3/.test(pattern?.template ?? '');

/** One entry for each pattern and class of root, priced by the share of such roots that take it. */
export function openPatterns(entries: Entry[]): Entry[] {
  const derived = entries.filter(
    ({ lexeme, prior }) => prior && keepsEveryRadical(lexeme) && !(lexeme.traits & Trait.name),
  );
  const opened = (lexeme: Lexeme) =>
    newLexeme(rootClassOf(lexeme), lexeme.pattern, lexeme.traits & SHAPE_TRAITS);
  const countRoots = (group: Entry[]) => new Set(group.map(({ lexeme }) => lexeme.root)).size;
  const classes = groupBy(derived, ({ lexeme }) => [rootClassOf(lexeme)]);
  const classSizes = new Map([...classes].map(([name, group]) => [name, countRoots(group)]));
  return [...groupBy(derived, ({ lexeme }) => [pairingOf(opened(lexeme))]).values()]
    .filter((group) => countRoots(group) >= FEWEST_ROOTS)
    .map((group) => {
      const lexeme = opened(group[0].lexeme);
      const adjectives = group.filter((entry) => entry.lexeme.traits & Trait.adjective);
      if (adjectives.length * 2 > group.length) lexeme.traits |= Trait.adjective;
      if (lexeme.pattern!.kind === 'elative' && !(lexeme.traits & SHAPE_TRAITS))
        lexeme.traits |= Trait.elative;
      const costs = group[0].costs.map(
        (_, index) =>
          -Math.log(sum(group.map((entry) => Math.exp(-entry.costs[index]))) / group.length),
      );
      costs[0] = -Math.log(countRoots(group) / (classSizes.get(lexeme.root)! + 20));
      return { ...newEntry(lexeme, 0), costs };
    });
}

/** A root's cost falls with its use, but slowly: a common root's words are mostly known already. */
export function priceRoots(entries: Entry[], dictionaryRoots: Set<string>): Map<string, number> {
  const counts = new Map([...dictionaryRoots].map((root) => [root, 1]));
  for (const { lexeme, count, prior } of entries) {
    if (lexeme.root) counts.set(lexeme.root, (counts.get(lexeme.root) ?? 0) + count + prior);
  }
  // Its one word is irregular, so no other is to be guessed.
  counts.delete(LAYSA);
  const total = sum([...counts.values()].map(Math.sqrt));
  return new Map([...counts].map(([root, count]) => [root, -Math.log(Math.sqrt(count) / total)]));
}
