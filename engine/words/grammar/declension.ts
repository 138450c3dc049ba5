import {
  type Case,
  type Gender,
  type GrammaticalNumber,
  type Lexeme,
  type State,
  Trait,
} from '../types';
import type { Inflection, Joined } from './inflection';
import { isWeak, letterAt, toSounds } from './sounds';
import type { Stem } from './stems';

const CASES: Case[] = ['nominative', 'accusative', 'genitive'];
const STATES: State[] = ['indefinite', 'definite', 'construct'];

export const NounSlot = {
  bare: 0,
  ta: 1,
  dual: 2,
  taDual: 3,
  masculinePlural: 4,
  femininePlural: 5,
} as const;

/** In the order of `NounSlot`. The nūn or tanwīn after a dash is lost in a construct. */
const ENDINGS: [Gender, GrammaticalNumber, byCase: string[]][] = [
  ['masculine', 'singular', ['u-N', 'a-N', 'i-N']],
  ['feminine', 'singular', ['aHu-N', 'aHa-N', 'aHi-N']],
  ['masculine', 'dual', ['aA-ni', 'ay-ni', 'ay-ni']],
  ['feminine', 'dual', ['ataA-ni', 'atay-ni', 'atay-ni']],
  ['masculine', 'plural', ['uw-na', 'iy-na', 'iy-na']],
  ['feminine', 'plural', ['aAtu-N', 'aAti-N', 'aAti-N']],
];

export const NOUN_INFLECTIONS: Inflection[] = ENDINGS.flatMap(([gender, number, byCase], slot) =>
  CASES.flatMap((nounCase, index) =>
    STATES.map((state): Inflection => {
      const [ending, nun] = byCase[index].split('-');
      const keepsNun = state === 'indefinite' || (state === 'definite' && nun !== 'N');
      return {
        name: `${slot} ${nounCase} ${state}`,
        kind: 'noun',
        slot,
        features: { gender, number, case: nounCase, state },
        prefix: '',
        ending: keepsNun ? ending + nun : ending,
      };
    }),
  ),
);

export const NOUN_LICENCES: Inflection[] = NOUN_INFLECTIONS.filter(
  ({ slot, features }) => slot <= NounSlot.ta && features.state === 'indefinite',
).map((inflection) => ({ ...inflection, name: `${inflection.name} licence`, isLicence: true }));

export const isBrokenPlural = ({ pattern, listed, traits }: Lexeme) =>
  (pattern?.kind === 'plural' || listed?.singular !== undefined) && !(traits & Trait.nisba);

export function hasSlot(lexeme: Lexeme, slot: number): boolean {
  const hasTa = (lexeme.traits & Trait.ta) !== 0;
  if (isBrokenPlural(lexeme)) return slot === (hasTa ? NounSlot.ta : NounSlot.bare);
  if (lexeme.listed?.onlyNumber)
    return slot !== NounSlot.femininePlural && ENDINGS[slot][1] === lexeme.listed.onlyNumber;
  return !hasTa || ENDINGS[slot][0] === 'feminine';
}

const LONGEST_PLURAL = /aA.i(y?.|y)$/;
const FEMININE_ALIF = /[34](iy)?a(A'?|Y)$/;

/** Model-written: names whose pattern does not show that they refuse tanwīn. Most are places. */
const DIPTOTE_NAMES = new Set(
  `مِصْر عُثْمَان حَسَّان غَسَّان كَنْعَان عُمَان عَمَّان خَيْبَر سَقَر رَفَح مِكْنَاس عَكَّار عَجْلُون شِبَام جُبَيْل
  حَمْدُون خَلْدُون سَعْدُون شَمْعُون`
    .split(/\s+/)
    .map(toSounds),
);
const inLetters = (sounds: string) => sounds.replace(/./g, (_, at) => letterAt(sounds, at));

function isDiptote({ pattern, traits }: Lexeme, { sounds }: Stem): boolean {
  if (traits & Trait.nisba) return false;
  if (traits & Trait.diptote) return true;
  if (!pattern) return false;
  const { kind, template } = pattern;
  const isDiptoteName = traits & (Trait.ta | Trait.feminine) || /aAn$|^1u2a3$|^y/.test(template);
  if (traits & Trait.name && (isDiptoteName || DIPTOTE_NAMES.has(inLetters(sounds)))) return true;
  if (traits & Trait.ta) return false;
  if (kind === 'elative' || FEMININE_ALIF.test(template)) return true;
  if (kind === 'plural') return LONGEST_PLURAL.test(template);
  return template === '1a23aAn' && (traits & Trait.adjective) !== 0;
}

/** أب، أخ and حم show their case with a long vowel in a construct. */
const LONG_CASE_NOUNS = ['ءaب', 'ءaخ', 'حaم'];
const LONG_CASES: Record<string, string> = { u: 'uw', a: 'aA', i: 'iy' };

function declineBare(lexeme: Lexeme, stem: Stem, inflection: Inflection, ending: string): Joined {
  const { sounds, weakEnd } = stem;
  const vowel = inflection.ending[0];
  const isIndefinite = inflection.features.state === 'indefinite';
  if (weakEnd && !lexeme.root) return { stem, body: sounds, ending: '' };
  if (weakEnd === 'a') {
    const withTanwin = `${sounds.slice(0, -1)}N${sounds.slice(-1)}`;
    return { stem, body: ending.endsWith('N') ? withTanwin : sounds, ending: '' };
  }
  if (weakEnd === 'i' && vowel !== 'a') {
    return { stem, body: isIndefinite ? `${sounds.slice(0, -1)}N` : sounds, ending: '' };
  }
  if (inflection.features.state === 'construct' && LONG_CASE_NOUNS.includes(sounds)) {
    return { stem, body: sounds, ending: LONG_CASES[vowel] };
  }
  return { stem, body: sounds, ending };
}

/** A noun like نَظْرَة or ظُلْمَة opens its middle letter in the plural: نَظَرَات، ظُلُمَات. */
function openMiddle({ root, traits }: Lexeme, { sounds, template }: Stem): string {
  const isPlainTaNoun = (traits & (Trait.ta | Trait.adjective | Trait.nisba)) === Trait.ta;
  const opens =
    isPlainTaNoun && /^1[au]23$/.test(template) && !isWeak(root[1]) && root[1] !== root[2];
  return opens ? sounds.slice(0, 3) + sounds[1] + sounds[3] : sounds;
}

export function decline(lexeme: Lexeme, stem: Stem, inflection: Inflection): Joined | undefined {
  const { slot, features, isLicence } = inflection;
  const refusesTanwin =
    slot <= NounSlot.ta && features.state === 'indefinite' && isDiptote(lexeme, stem);
  if (!hasSlot(lexeme, slot) || (isLicence && (!refusesTanwin || stem.weakEnd))) return undefined;
  const ending =
    refusesTanwin && !isLicence
      ? inflection.ending.replace('iN', 'a').replace('N', '')
      : inflection.ending;
  if (slot === NounSlot.bare) return declineBare(lexeme, stem, inflection, ending);
  const { sounds, weakEnd } = stem;
  const addsTa = slot === NounSlot.ta || slot === NounSlot.taDual;
  const isMasculinePlural = slot === NounSlot.masculinePlural;
  if (!(lexeme.traits & Trait.nisba) && FEMININE_ALIF.test(stem.template)) {
    if (addsTa || isMasculinePlural) return undefined;
    return { stem, body: sounds.slice(0, -1) + (weakEnd ? 'y' : 'w'), ending };
  }
  if (weakEnd === 'a') {
    const short = sounds.slice(0, -1);
    if (addsTa) return { stem, body: `${short}ا`, ending: ending.slice(1) };
    if (isMasculinePlural) return { stem, body: short, ending: ending.slice(1) };
    return { stem, body: short + stem.glide, ending };
  }
  if (weakEnd === 'i' && isMasculinePlural) return { stem, body: sounds.slice(0, -2), ending };
  return {
    stem,
    body: slot === NounSlot.femininePlural ? openMiddle(lexeme, stem) : sounds,
    ending,
  };
}
