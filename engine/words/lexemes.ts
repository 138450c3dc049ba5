/** What a lexeme is, in the terms that callers use. */
import { citationOf } from './grammar/build';
import { isBrokenPlural } from './grammar/declension';
import type { Inflection } from './grammar/inflection';
import type { WordModel } from './model';
import { type Features, type Gender, type Lexeme, Trait, type WordClass } from './types';

export function wordClassOf({ pattern, listed, traits }: Lexeme): WordClass {
  if (pattern?.kind === 'verb') return 'verb';
  if (listed?.particle) return 'particle';
  if (traits & Trait.name) return 'name';
  return traits & Trait.adjective ? 'adjective' : 'noun';
}

/** The gender of a singular noun. */
export const genderOf = ({ traits }: Lexeme): Gender =>
  traits & (Trait.ta | Trait.feminine) ? 'feminine' : 'masculine';

/** The singular of a broken plural, the masculine of حمراء or كبرى, or else the lexeme itself. */
export const baseOf = (lexeme: Lexeme, model: WordModel) =>
  lexeme.baseId < 0 ? lexeme : model.lexeme(lexeme.baseId);

const lemmas = new WeakMap<Lexeme, string>();

export function lemmaOf(lexeme: Lexeme, model: WordModel): string {
  let lemma = lemmas.get(lexeme);
  if (!lemma)
    lemmas.set(lexeme, (lemma = lexeme.listed?.singular ?? citationOf(baseOf(lexeme, model))));
  return lemma;
}

/** An ending's features, corrected by what the stem itself says of gender and number. */
export function featuresOf(
  lexeme: Lexeme,
  { kind, features }: Inflection,
  model: WordModel,
): Features {
  if (kind !== 'noun') return features;
  if (isBrokenPlural(lexeme)) {
    const gender = lexeme.baseId < 0 ? 'masculine' : genderOf(baseOf(lexeme, model));
    return { ...features, gender, number: 'plural' };
  }
  return lexeme.traits & Trait.feminine ? { ...features, gender: 'feminine' } : features;
}
