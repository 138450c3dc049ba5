/** The pairings of root and pattern that training starts from, found in the lemma list. */
import { citationOf } from '../../../engine/words/grammar/build';
import { isBrokenPlural } from '../../../engine/words/grammar/declension';
import { isFormOne } from '../../../engine/words/grammar/patterns';
import { groupBy } from '../../../engine/words/groupBy';
import { lemmaKey } from '../../../engine/words/lemmaKey';
import { type Lexeme, Trait } from '../../../engine/words/types';
import { readTable } from '../../dataFiles';
import { DAMPING } from './corpus';
import { type Entry, newEntry, pairingOf } from './entries';
import { explain, isVerb, weakTwins } from './explain';
import { explainRow, readLemmaRows } from './lemmaRows';
import { type LemmaRow, nounTraits } from './nounTraits';

const DICTIONARY_PRIOR = 0.5;
const PLURAL_SHARE = 0.3;
/** The list's frequencies come from news, where names are far commoner than among words looked up. */
const NAME_SHARE = 0.2;
const INFLECTING = /^(noun|adj|verb$|verb_pseudo)/;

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
        [root, ...weakTwins(root)].flatMap((twin) => explain(word, twin)).find(isBrokenPlural) ??
        [],
    );
  const hasFeminineAlif = (lexeme: Lexeme) =>
    !isBrokenPlural(lexeme) && /3a(A'|Y)$/.test(lexeme.pattern!.template);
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
    !!listedByKey
      .get(lemmaKey(word))
      ?.some(({ lexeme }) => !lexeme.listed?.particle && !lexeme.listed?.onlyNumber);
  const shareOf = (row: LemmaRow) =>
    Math.exp(Number(row.logprob) * DAMPING) * (row.pos === 'noun_prop' ? NAME_SHARE : 1);
  const rows = readLemmaRows(dataDir);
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

  const entries = [...groupBy(explained, ({ lexeme }) => [pairingOf(lexeme)]).values()].flatMap(
    (homographs) => {
      const { lexeme } = homographs[0];
      const own = homographs.map(({ row }) => row);
      const entry = {
        ...newEntry(lexeme, DICTIONARY_PRIOR),
        modernShare: Math.max(...own.map(shareOf)),
        isGlossed: own.some((row) => row.isGlossed),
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
  // A name that is also a common word, such as رياض, is analysed as that word.
  const isName = ({ lexeme, isGlossed }: Entry) => lexeme.traits & Trait.name && !isGlossed;
  const common = new Set(
    entries
      .filter((entry) => !isName(entry) && !isVerb(entry.lexeme))
      .map(({ lexeme }) => citationOf(lexeme)),
  );
  return entries.filter((entry) => !isName(entry) || !common.has(citationOf(entry.lexeme)));
}
