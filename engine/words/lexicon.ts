/** Finds the lexemes that a stem's letters could belong to. */
import { isBrokenPlural } from './grammar/declension';
import { fillTemplate } from './grammar/sounds';
import { STEM_KINDS, stemKindsOf } from './grammar/stems';
import { groupBy } from './groupBy';
import { listedLexemes } from './lists/listedLexemes';
import { KeyPrefix, KIND_BITS, type WordModel } from './model';
import { stemKeysOf } from './stemKeys';
import { type Lexeme, type ListedWord, Trait } from './types';

export interface StemMatch {
  lexeme: Lexeme;
  kindIndex: number;
}

/** Stands for a sound radical in the key of a pattern that is open to new roots. */
export const ANY_RADICAL = '*';
const NEVER_SOUND_RADICAL = 'اوي';
/** Added letters, and the first radicals that Form VIII's patterns spell out. */
const MAY_BE_IN_PATTERN = 'اويتمنسطدصضظز';
const NOUN = STEM_KINDS.indexOf('noun');

const NEW_PAIRING_COST = 7;
const NEW_NISBA_COST = 6;

/** Every way to read some of a key's letters as sound radicals, with those letters. */
function maskings(key: string): [mask: string, radicals: string][] {
  let partial: [string, string][] = [['', '']];
  for (const letter of key) {
    const next: [string, string][] = [];
    for (const [mask, radicals] of partial) {
      if (MAY_BE_IN_PATTERN.includes(letter)) next.push([mask + letter, radicals]);
      if (!NEVER_SOUND_RADICAL.includes(letter) && radicals.length < 4) {
        next.push([mask + ANY_RADICAL, radicals + letter]);
      }
    }
    partial = next;
  }
  return partial.filter(([, radicals]) => radicals);
}

export class Lexicon {
  private readonly listed: Map<string, StemMatch[]>;
  private readonly listedLexemes: Lexeme[];
  private readonly listedPlurals: Map<string, Lexeme[]>;

  constructor(readonly model: WordModel) {
    // A word listed since the last training takes the costs of the nameless record.
    const [fallback] = model.lookUp(KeyPrefix.listed);
    const lexemes = listedLexemes().map((lexeme) => {
      const [id = fallback] = model.lookUp(KeyPrefix.listed + lexeme.listed?.name);
      return { ...lexeme, id, cost: model.lexeme(id).cost };
    });
    this.listedLexemes = lexemes;
    this.listed = groupBy(
      lexemes.map((lexeme) => ({ lexeme, kindIndex: STEM_KINDS.indexOf(stemKindsOf(lexeme)[0]) })),
      ({ lexeme, kindIndex }) => stemKeysOf(lexeme, STEM_KINDS[kindIndex]),
    );
    this.listedPlurals = groupBy(lexemes, ({ listed }) =>
      listed?.singular ? [listed.singular] : [],
    );
  }

  /** Listed words, and the pairings of root and pattern that the corpora showed. */
  known(key: string): StemMatch[] {
    const learned = this.indexed(key);
    const listed = this.listed.get(key);
    return listed ? learned.concat(listed) : learned;
  }

  /** Known roots in patterns that they were never seen in, and new nisbas of known nouns. */
  guessed(key: string): StemMatch[] {
    const matches = key.endsWith('ي') ? this.newNisbas(key.slice(0, -1)) : [];
    for (const [mask, radicals] of maskings(key)) {
      for (const { lexeme: open, kindIndex } of this.indexed(mask)) {
        const root = fillTemplate(open.root, radicals);
        const rootCost = this.model.rootCost(root);
        if (rootCost === undefined) continue;
        const cost = open.cost + rootCost + NEW_PAIRING_COST;
        matches.push({
          lexeme: { ...open, root, cost, traits: open.traits | Trait.guessed },
          kindIndex,
        });
      }
    }
    return matches;
  }

  /** The broken plurals and irregular feminines of a dictionary word. */
  formsOf(lexeme: Lexeme, citation: string): Lexeme[] {
    const listed = this.listedPlurals.get(citation) ?? [];
    if (lexeme.listed || lexeme.traits & Trait.guessed) return listed;
    return this.model
      .family(lexeme.root)
      .filter(({ baseId }) => baseId === lexeme.id)
      .concat(listed);
  }

  listedLexeme(word: ListedWord): Lexeme | undefined {
    return this.listedLexemes.find(({ listed }) => listed === word);
  }

  private indexed(key: string): StemMatch[] {
    return this.model.lookUp(key).map((entry) => ({
      lexeme: this.model.lexeme(entry >>> KIND_BITS),
      kindIndex: entry % (1 << KIND_BITS),
    }));
  }

  private newNisbas(key: string): StemMatch[] {
    const hosts = this.known(key).concat(key.endsWith('و') ? this.known(key.slice(0, -1)) : []);
    return hosts
      .filter(({ lexeme, kindIndex }) => kindIndex === NOUN && !(lexeme.traits & Trait.nisba))
      .map(({ lexeme }) => {
        const traits =
          (lexeme.traits & Trait.unchanged) | Trait.nisba | Trait.adjective | Trait.guessed;
        const cost = lexeme.cost + NEW_NISBA_COST * (isBrokenPlural(lexeme) ? 1.5 : 1);
        const [id] = this.model.lookUp(KeyPrefix.listed);
        return { lexeme: { ...lexeme, id, traits, baseId: -1, cost }, kindIndex: NOUN };
      });
  }
}
