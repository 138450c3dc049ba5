/** Finds the pattern by which our grammar derives a dictionary word from its root. */
import { citationOf } from '../../../engine/words/grammar/build';
import { type Pattern, PATTERNS } from '../../../engine/words/grammar/patterns';
import { toSounds } from '../../../engine/words/grammar/sounds';
import { LAYSA } from '../../../engine/words/grammar/stems';
import { lemmaKey } from '../../../engine/words/lemmaKey';
import { type Lexeme, Trait } from '../../../engine/words/types';
import { newLexeme } from './entries';

function takesEnding({ kind, alwaysTa }: Pattern, ending: number): boolean {
  if (kind === 'verb') return ending === 0;
  if (alwaysTa) return ending !== 0;
  return kind !== 'plural' || ending !== Trait.ta;
}

/** Patterns that drop a radical drop only a weak one, or the hāʾ of شفة. */
function takesRoot({ kind, radicalCount, template }: Pattern, root: string): boolean {
  if (radicalCount !== root.length) return false;
  if (root === LAYSA && kind === 'verb') return template === '1a2i3';
  if (!template.includes('1')) return root[0] === 'و';
  return template.includes('3') || 'ويه'.includes(root[2]);
}

/** A quick test that spares building most patterns: these added letters never change. */
const showsAddedLetters = ({ template }: Pattern, word: string) =>
  (template[0] !== 'm' || word[0] === 'م') &&
  (template[0] !== 't' || word[0] === 'ت') &&
  (!template.includes('n') || word.includes('ن')) &&
  (!template.includes('A') || /[اآ]/.test(word));

/** The lexemes of a root that are written like a vowelled word, likeliest first. */
export function explain(word: string, root: string): Lexeme[] {
  const key = lemmaKey(word);
  const ta = word.endsWith('ة') ? Trait.ta : 0;
  const endings = /iيي(aH)?$/.test(toSounds(word)) ? [ta, ta | Trait.nisba] : [ta];
  const patterns = PATTERNS.filter(
    (pattern) => takesRoot(pattern, root) && showsAddedLetters(pattern, word),
  );
  const matching = (trait: number, among: Pattern[]) =>
    endings
      .flatMap((ending) =>
        among
          .filter((pattern) => takesEnding(pattern, ending))
          .map((pattern) => newLexeme(root, pattern, ending | trait)),
      )
      .filter((lexeme) => lemmaKey(citationOf(lexeme)) === key);
  const regular = matching(0, patterns).map((lexeme) =>
    word.endsWith('ى') && lexeme.root.endsWith('و') && citationOf(lexeme).endsWith('ا')
      ? { ...lexeme, traits: lexeme.traits | Trait.unchanged }
      : lexeme,
  );
  if (!/[وي]|(.)\1$/.test(root) && !word.includes('ائ')) return regular;
  const others = patterns.filter(
    (pattern) => !regular.some((lexeme) => lexeme.pattern === pattern),
  );
  return [...regular, ...matching(Trait.unchanged, others)];
}

export const isVerb = ({ pattern }: Lexeme) => pattern?.kind === 'verb';

/** The roots that differ from this one in one weak letter or hamza: dictionaries disagree on them. */
export function weakTwins(root: string): string[] {
  return [...root].flatMap((radical, place) =>
    'ويء'.includes(radical)
      ? [...'ويء'.replace(radical, '')].map(
          (other) => root.slice(0, place) + other + root.slice(place + 1),
        )
      : [],
  );
}
