/** The pairings of root and pattern that training starts from, found in the lemma list. */
import { citationOf } from '../../../engine/words/grammar/build';
import { isFormOne } from '../../../engine/words/grammar/patterns';
import { groupBy } from '../../../engine/words/groupBy';
import { lemmaKey } from '../../../engine/words/lemmaKey';
import { type Lexeme, Trait } from '../../../engine/words/types';
import { weakTwins } from '../../../engine/words/weakTwins';
import { readTable } from '../../dataFiles';
import { DAMPING } from './corpus';
import { type Entry, newEntry, pairingOf } from './entries';
import { explain } from './explain';
import { type LemmaRow, nounTraits } from './nounTraits';

const DICTIONARY_PRIOR = 0.5;
const PLURAL_SHARE = 0.3;
const INFLECTING = /^(noun|adj|verb$|verb_pseudo)/;

const isVerb = ({ pattern }: Lexeme) => pattern?.kind === 'verb';
const isPlural = ({ pattern, traits }: Lexeme) =>
  pattern?.kind === 'plural' && !(traits & Trait.nisba);

/** Where a weak root hides the past's vowel, the present's tells it: خاف يخاف is فَعِل. */
function pickVerb(verbs: Lexeme[], row: LemmaRow): Lexeme | undefined {
  if (!verbs.every(({ pattern }) => isFormOne(pattern!))) {
    const augmented = verbs.filter(({ pattern }) => !isFormOne(pattern!));
    const isFormThree = /^ي.ؤ.?ا/.test(row.imperfect);
    return isFormThree ? augmented[0] : augmented.at(-1);
  }
  const vowel = row.imperfect_vowel[0] ?? 'u';
  const fitting = verbs.filter(({ pattern }) => pattern!.presentTemplate === `a12${vowel}3`);
  return (vowel === 'a' ? fitting.at(-1) : fitting[0]) ?? verbs[0];
}

function explainRow(row: LemmaRow, dictionaryRoots: Set<string>): Lexeme | undefined {
  const twins = weakTwins(row.root).filter((root) => dictionaryRoots.has(root));
  const roots = dictionaryRoots.has(row.root) ? [row.root, ...twins] : [...twins, row.root];
  // Two-letter nouns such as يد have lost a weak last radical.
  if (row.bare.length === 2) roots.push(`${row.bare}ي`);
  for (const root of roots) {
    const found = explain(row.lemma.replace(/\u064E$/, ''), root);
    const nouns = found.filter((lexeme) => !isVerb(lexeme));
    const lexeme = row.pos.startsWith('verb')
      ? pickVerb(found.filter(isVerb), row)
      : (nouns.find((noun) => !isPlural(noun)) ?? nouns[0]);
    if (lexeme) return lexeme;
  }
  return undefined;
}

/** The stems that the tables mark as feminine singulars, by lemma. */
function feminineStems(dataDir: string): Map<string, { diac: string }[]> {
  const stems = readTable<'lemma_id' | 'diac' | 'gen' | 'num' | 'asp'>(
    dataDir,
    'words/camel-stems.tsv.gz',
  );
  return groupBy(stems, (stem) =>
    stem.gen === 'f' && stem.num !== 'p' && !stem.asp ? [stem.lemma_id] : [],
  );
}

function formEntries(
  base: Entry,
  rows: LemmaRow[],
  feminines: string[],
  isListed: (word: string) => boolean,
): Entry[] {
  const { root, traits } = base.lexeme;
  const inherited = traits & (Trait.adjective | Trait.human | Trait.elative);
  const plurals = [...new Set(rows.flatMap((row) => row.broken_plurals.split('|')))]
    .filter((word) => word && !isListed(word))
    .flatMap(
      (word) =>
        [root, ...weakTwins(root)].flatMap((twin) => explain(word, twin)).find(isPlural) ?? [],
    );
  const hasFeminineAlif = (lexeme: Lexeme) =>
    !isPlural(lexeme) && /3a(A'|Y)$/.test(lexeme.pattern!.template);
  const others = feminines
    .filter((word) => lemmaKey(word) !== lemmaKey(rows[0].lemma))
    .flatMap((word) => explain(word, root).find(hasFeminineAlif) ?? [])
    .slice(0, 1)
    .map((lexeme) => ({ ...lexeme, traits: lexeme.traits | Trait.feminine }));
  return [...plurals, ...others].map((lexeme, _, forms) => ({
    ...newEntry({ ...lexeme, traits: lexeme.traits | inherited }, DICTIONARY_PRIOR / 2, base),
    modernShare: (base.modernShare * PLURAL_SHARE) / forms.length,
  }));
}

export function seedEntries(
  dataDir: string,
  dictionaryRoots: Set<string>,
  listed: Entry[],
): Entry[] {
  const listedByKey = groupBy(listed, ({ lexeme }) => [lemmaKey(citationOf(lexeme))]);
  const isListed = (word: string) =>
    !!listedByKey.get(lemmaKey(word))?.some(({ lexeme }) => !lexeme.listed?.particle);
  const shareOf = (row: LemmaRow) => Math.exp(Number(row.logprob) * DAMPING);
  const rows: LemmaRow[] = readTable(dataDir, 'words/lemmas.tsv.gz');
  for (const row of rows) {
    for (const entry of listedByKey.get(lemmaKey(row.lemma)) ?? []) {
      entry.modernShare = Math.max(entry.modernShare, shareOf(row));
    }
  }
  const explained = rows
    .filter(
      (row) => row.root && INFLECTING.test(row.pos) && (row.pos === 'verb' || !isListed(row.lemma)),
    )
    .flatMap((row) => {
      const lexeme = explainRow(row, dictionaryRoots);
      return lexeme ? [{ row, lexeme }] : [];
    });
  const bareVerbs = groupBy(explained, ({ lexeme }) =>
    isFormOne(lexeme.pattern!) ? [lexeme.root] : [],
  );
  const feminine = feminineStems(dataDir);

  return [...groupBy(explained, ({ lexeme }) => [pairingOf(lexeme)]).values()].flatMap(
    (homographs) => {
      const { lexeme } = homographs[0];
      const own = homographs.map(({ row }) => row);
      const entry = {
        ...newEntry(lexeme, DICTIONARY_PRIOR),
        modernShare: Math.max(...own.map(shareOf)),
      };
      if (isVerb(lexeme))
        return [{ ...entry, takesObject: own.some((row) => row.transitivity !== 'intrans') }];
      // Many common nouns are also women's names, which must not make them feminine.
      const common = own.filter((row) => row.pos !== 'noun_prop');
      const feminines = (common.length ? common : own)
        .flatMap((row) => feminine.get(row.lemma_id) ?? [])
        .map(({ diac }) => diac);
      const verbs = (bareVerbs.get(lexeme.root) ?? []).map(({ row }) => row);
      lexeme.traits |= nounTraits(lexeme, own, verbs, feminines);
      return [entry, ...formEntries(entry, own, [...new Set(feminines)], isListed)];
    },
  );
}
