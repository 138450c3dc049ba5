/** The lemma list, with our own meaning lists as the authority on roots and on what it lacks. */
import { citationOf } from '../../../engine/words/grammar/build';
import { isBrokenPlural } from '../../../engine/words/grammar/declension';
import { isFormOne } from '../../../engine/words/grammar/patterns';
import { groupBy } from '../../../engine/words/groupBy';
import { lemmaKey } from '../../../engine/words/lemmaKey';
import type { Lexeme } from '../../../engine/words/types';
import { readAsset, readTable } from '../../dataFiles';
import { explain, isVerb, weakTwins } from './explain';
import type { LemmaRow } from './nounTraits';

const readLexicon = (name: string) =>
  new TextDecoder()
    .decode(readAsset(`lexicon/${name}.txt`))
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));

export function readDictionaryRoots(dataDir: string): Set<string> {
  const roots = ['words/reference-root-senses.tsv.gz', 'words/reference-dictionaries.tsv.gz']
    .flatMap((name) => readTable<'root'>(dataDir, name))
    .map(({ root }) => root)
    .concat(readLexicon('root-senses').map(([root]) => root));
  return new Set(roots.filter((root) => /^[ءبت-غف-وي]{3,4}$/.test(root)));
}

const BLANK_ROW = {
  lemma_id: '',
  imperfect_vowel: '',
  imperfect: '',
  transitivity: '',
  broken_plurals: '',
  rational: '',
  gloss_en: '',
  logprob: '-99',
};

const FORM_THREE_PRESENT = /^ي.ؤ.?ا/;
const GLOSS_OF_NAME = /^علم (ل|قديم)/;

const wordOf = ({ lemma, pos }: LemmaRow) => [`${lemmaKey(lemma)} ${pos.startsWith('verb')}`];

const differInOneRadical = (a: string, b: string) =>
  a.length === b.length && [...a].filter((radical, place) => radical !== b[place]).length === 1;

/** Our lists give no present tense, so a bare verb starts with each vowel that its root allows. */
function withPresentVowels(row: LemmaRow): LemmaRow[] {
  if (row.pos !== 'verb') return [row];
  const vowels = /^.(.ي|ي[^و])$|^و/.test(row.root) ? 'ia' : row.root.includes('و') ? 'ua' : 'uia';
  return [...vowels].map((vowel) => ({ ...row, imperfect_vowel: vowel }));
}

/** The list takes every verb like آذى for Form III, though most are Form IV, so both are tried. */
const withFormFour = (row: LemmaRow) =>
  FORM_THREE_PRESENT.test(row.imperfect) ? [row, { ...row, imperfect: '' }] : [row];

export function readLemmaRows(dataDir: string): LemmaRow[] {
  const glossed = ['verb', 'noun'].flatMap((pos) =>
    readLexicon(`${pos}-glosses`).map(([root, lemma, gloss]) => ({
      ...BLANK_ROW,
      root,
      lemma,
      pos: GLOSS_OF_NAME.test(gloss) && pos === 'noun' ? 'noun_prop' : pos,
    })),
  );
  const glossedByWord = groupBy(glossed, wordOf);
  const hasSense = new Set(readLexicon('root-senses').map(([root]) => root));
  const withOurRoot = (row: LemmaRow): LemmaRow => {
    const ours = (glossedByWord.get(wordOf(row)[0]) ?? []).map(({ root }) => root);
    if (!ours.length || ours.includes(row.root)) return row;
    const isDoubtful =
      row.pos === 'noun_prop' || !hasSense.has(row.root) || !explain(row.lemma, row.root).length;
    // Verbs of twin roots are often different words: قال يقول and قال يقيل.
    const twin = row.imperfect_vowel
      ? undefined
      : ours.find((root) => differInOneRadical(root, row.root));
    return { ...row, root: twin ?? (isDoubtful ? ours[0] : undefined) ?? row.root };
  };
  const rows = readTable<Exclude<keyof LemmaRow, 'isGlossed'>>(dataDir, 'words/lemmas.tsv.gz')
    .map(withOurRoot)
    .flatMap(withFormFour);
  const nameOf = (row: LemmaRow) => wordOf(row) + row.root;
  const present = new Set(
    rows.filter(({ pos }) => /^(noun$|noun_[nq]|adj|verb$)/.test(pos)).map(nameOf),
  );
  const glossedNames = new Set(glossed.map(nameOf));
  return rows
    .concat(glossed.filter((row) => !present.has(nameOf(row))).flatMap(withPresentVowels))
    .map((row) => ({ ...row, isGlossed: glossedNames.has(nameOf(row)) }));
}

/** Where a weak root hides the past's vowel, the present's tells it: خاف يخاف is فَعِل. */
function pickVerb(verbs: Lexeme[], row: LemmaRow): Lexeme | undefined {
  const augmented = verbs.filter(({ pattern }) => !isFormOne(pattern!));
  // آمن may be فاعَل or أَفْعَل.
  if (augmented.length)
    return FORM_THREE_PRESENT.test(row.imperfect) ? augmented[0] : augmented.at(-1);
  const vowel = row.imperfect_vowel[0] ?? 'u';
  const fitting = verbs.filter(({ pattern }) => pattern!.presentTemplate === `a12${vowel}3`);
  return (vowel === 'a' ? fitting.at(-1) : fitting[0]) ?? verbs[0];
}

/** The row's word in our grammar, under its own root or a weak twin that explains it better. */
export function explainRow(row: LemmaRow, dictionaryRoots: Set<string>): Lexeme | undefined {
  const word = row.lemma.replace(/\u064E$/, '');
  const twins = weakTwins(row.root).filter((root) => dictionaryRoots.has(root));
  const roots = dictionaryRoots.has(row.root) ? [row.root, ...twins] : [...twins, row.root];
  const found = roots.flatMap((root) => {
    const lexemes = explain(word, root);
    if (row.pos.startsWith('verb')) return pickVerb(lexemes.filter(isVerb), row) ?? [];
    const nouns = lexemes.filter((lexeme) => !isVerb(lexeme));
    // A hollow root's مَفْعِل and مفعول sound alike: مَشِيب is the first, مَبِيع the second.
    const place =
      row.pos === 'noun' &&
      row.rational !== 'r' &&
      nouns.find(({ pattern }) => pattern!.kind === 'place');
    if (place) return place;
    return nouns.find((noun) => !isBrokenPlural(noun)) ?? nouns[0] ?? [];
  });
  // The shape of a final alif tells its root: عصا is from عصو.
  return found.find((lexeme) => citationOf(lexeme).at(-1) === word.at(-1)) ?? found[0];
}
