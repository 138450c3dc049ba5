/** The words that a lexeme is explained by: its singular, its verb, the noun it is a nisba of. */
import { citationOf } from '../grammar/build';
import { isBrokenPlural } from '../grammar/declension';
import { isFormOne } from '../grammar/patterns';
import { spell } from '../grammar/spelling';
import { stemOf } from '../grammar/stems';
import { baseOf } from '../lexemes';
import type { Lexicon } from '../lexicon';
import { type Lexeme, Trait } from '../types';
import { type NounType, nounTypeOf } from './nounTypes';

export interface Relative {
  lexeme: Lexeme;
  citation: string;
  /** As it is quoted to the reader: a verb gets its final fatḥa. */
  shown: string;
}

export interface Kin {
  self: Relative;
  type: NounType;
  /** Its singular or masculine. */
  base?: Relative;
  /** The verb or noun that it is derived from; for a bare verb, its root's other bare verb. */
  source?: Relative;
}

const FROM_BARE_VERB: NounType[] = [
  'verbalNoun',
  'activeParticiple',
  'passiveParticiple',
  'intensive',
  'place',
  'instrument',
];

function relative(lexeme: Lexeme): Relative {
  const citation = citationOf(lexeme);
  if (lexeme.pattern?.kind !== 'verb') return { lexeme, citation, shown: citation };
  const { sounds, weakEnd } = stemOf(lexeme, 'past');
  return { lexeme, citation, shown: spell(weakEnd === 'a' ? sounds : `${sounds}a`) };
}

function sourceOf(lexeme: Lexeme, type: NounType, lexicon: Lexicon): Lexeme | undefined {
  const { pattern, listed } = lexeme;
  const commonest = (fits: (other: Lexeme) => boolean): Lexeme | undefined =>
    lexicon.model
      .family(lexeme.root)
      .filter(fits)
      .sort((a, b) => a.cost - b.cost)[0];
  if (type === 'nisba') {
    if (listed) return lexicon.listedLexeme(listed);
    return commonest(
      (other) =>
        other.pattern?.template === pattern?.template &&
        other.pattern?.kind !== 'verb' &&
        !(other.traits & Trait.nisba),
    );
  }
  if (pattern?.verb) {
    const verb = { ...lexeme, pattern: pattern.verb, traits: lexeme.traits & Trait.unchanged };
    return commonest((other) => other.pattern === pattern.verb) ?? verb;
  }
  return FROM_BARE_VERB.includes(type) || (pattern && isFormOne(pattern))
    ? commonest((other) => !!other.pattern && other.pattern !== pattern && isFormOne(other.pattern))
    : undefined;
}

export function kinOf(lexeme: Lexeme, lexicon: Lexicon): Kin {
  const self = relative(lexeme);
  const type = nounTypeOf(lexeme, self.citation);
  if (lexeme.listed?.particle) return { self, type };
  const singular = isBrokenPlural(lexeme) && lexeme.listed?.singular;
  if (singular) return { self, type, base: { lexeme, citation: singular, shown: singular } };
  if (lexeme.baseId >= 0) return { self, type, base: relative(baseOf(lexeme, lexicon.model)) };
  const source = sourceOf(lexeme, type, lexicon);
  return { self, type, source: source && relative(source) };
}
