import { lemmaKey } from '../../../engine/words/lemmaKey';
import { type Lexeme, Trait } from '../../../engine/words/types';

export type LemmaRow = Record<
  | 'lemma_id'
  | 'lemma'
  | 'pos'
  | 'root'
  | 'imperfect_vowel'
  | 'imperfect'
  | 'transitivity'
  | 'broken_plurals'
  | 'rational'
  | 'gloss_en'
  | 'logprob',
  string
> & { isGlossed?: boolean };

const NEVER_MET = -99;
const COMMON_NAME = -9;
const BARE_VERBAL_NOUN = /^(1[aiu]23(aAn)?|1a2a3(aAn)?|1i2a3|1[aiu]2aA3|1u2uw3)$/;
const NAMES_AN_ACT = /(ing|ion|ness|ment|ity|[ae]nce|al|ure|th)$/;

const glossesOf = (row: LemmaRow) =>
  row.gloss_en.split(';').map((gloss) => gloss.replace(/^(be|become)_/, ''));

/** The list marks no verbal nouns, but their English glosses echo their verbs' or name an act. */
function isVerbalNoun({ pattern, traits }: Lexeme, nouns: LemmaRow[], verbs: LemmaRow[]): boolean {
  if (!verbs.length || !nouns.length || traits & Trait.nisba) return false;
  if (!BARE_VERBAL_NOUN.test(pattern!.template)) return false;
  const verbStems = verbs.flatMap(glossesOf).map((gloss) => gloss.slice(0, 4));
  return nouns.every((row) => {
    const glosses = glossesOf(row);
    const echoes = glosses.filter((gloss) =>
      verbStems.some((stem) => gloss.startsWith(stem)),
    ).length;
    const acts = glosses.filter((gloss) => NAMES_AN_ACT.test(gloss)).length;
    return row.broken_plurals
      ? echoes > 0 && acts === glosses.length
      : echoes > 0 || acts * 2 > glosses.length;
  });
}

/** What the rows of one noun and its homographs say about it. */
export function nounTraits(
  lexeme: Lexeme,
  rows: LemmaRow[],
  bareVerbs: LemmaRow[],
  feminines: string[],
): number {
  const best = (pos: RegExp) =>
    Math.max(...rows.filter((row) => pos.test(row.pos)).map((row) => Number(row.logprob)));
  const common = rows.filter((row) => row.pos !== 'noun_prop');
  const bestCommon = best(/^(?!noun_prop)/);
  const isName = !common.length || (bestCommon === NEVER_MET && best(/prop/) > COMMON_NAME);
  // The list leaves out most elatives, so one that only our own lists have is taken for an elative.
  const isUnlistedElative =
    lexeme.pattern!.kind === 'elative' && !isName && common.every((row) => !row.lemma_id);
  const isAdjective = isUnlistedElative || (!isName && best(/^adj/) + 1 >= bestCommon);
  const isFeminine = /3a(A'|Y)$/.test(lexeme.pattern!.template) && !(lexeme.traits & Trait.nisba);
  const isHuman = common.some((row) => row.rational === 'r');
  const traits: [number, boolean][] = [
    [Trait.name, isName],
    [Trait.adjective, isAdjective],
    [Trait.human, isHuman],
    [
      Trait.elative,
      isUnlistedElative ||
        rows.some((row) => row.pos === 'adj_comp' || /\b(more|most)_/.test(row.gloss_en)),
    ],
    [
      Trait.feminine,
      isFeminine || feminines.some((word) => lemmaKey(word) === lemmaKey(rows[0].lemma)),
    ],
    [
      Trait.verbalNoun,
      !isAdjective &&
        isVerbalNoun(
          lexeme,
          common.filter((row) => row.rational === 'i'),
          bareVerbs,
        ),
    ],
  ];
  return traits.reduce((bits, [trait, holds]) => (holds ? bits | trait : bits), 0);
}
