import { isBrokenPlural } from '../../../engine/words/grammar/declension';
import { groupBy } from '../../../engine/words/groupBy';
import { Trait } from '../../../engine/words/types';
import { type Entry, pairingOf } from './entries';

/** A singular's pattern must take the plural's pattern at least this often. */
const SMALLEST_SHARE = 0.04;

const shapeOf = ({ lexeme }: Entry) => pairingOf({ ...lexeme, root: '' });

/** Gives each plural that only the corpora showed the likeliest singular of its root. */
export function linkNewPlurals(entries: Entry[]): void {
  const plurals = entries.filter(({ lexeme }) => lexeme.pattern && isBrokenPlural(lexeme));
  const bySingularShape = groupBy(plurals, ({ base }) => (base ? [shapeOf(base)] : []));
  const nouns = groupBy(entries, ({ lexeme }) => (lexeme.traits & Trait.name ? [] : [lexeme.root]));
  for (const plural of plurals.filter(({ base }) => !base)) {
    const shape = shapeOf(plural);
    let best = 0;
    for (const singular of nouns.get(plural.lexeme.root) ?? []) {
      const known = bySingularShape.get(shapeOf(singular));
      if (!known || isBrokenPlural(singular.lexeme)) continue;
      const share = known.filter((other) => shapeOf(other) === shape).length / known.length;
      if (share < SMALLEST_SHARE || share * singular.count <= best) continue;
      best = share * singular.count;
      plural.base = singular;
    }
  }
}
