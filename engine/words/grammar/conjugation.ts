import type { Features, Gender, GrammaticalNumber, Mood } from '../types';
import type { Inflection, Joined } from './inflection';
import { isVowel } from './sounds';
import { type Stem, STEM_KINDS, type StemKind } from './stems';

const MOODS: Mood[] = ['indicative', 'subjunctive', 'jussive', 'energetic'];

/**
 * Present endings in the order of `MOODS`. A second choice follows a slash: the fatḥa of a doubled
 * verb's jussive (لم يَمُدَّ) and the light emphatic nūn.
 */
const PLAIN = ['u', 'a', '/a', 'anna/an'];
const DUAL = ['aAni', 'aA', 'aA', 'aAnni'];
const MEN = ['uwna', 'uwO', 'uwO', 'unna'];
const WOMAN = ['iyna', 'iy', 'iy', 'inna'];
const WOMEN = ['na', 'na', 'na', 'naAnni'];

type Subject = [
  person: 1 | 2 | 3,
  gender: Gender | undefined,
  number: GrammaticalNumber,
  pastEnding: string,
  presentPrefix: string,
  presentEndings: string[],
];

const SUBJECTS: Subject[] = [
  [3, 'masculine', 'singular', 'a', 'y', PLAIN],
  [3, 'feminine', 'singular', 'at', 't', PLAIN],
  [3, 'masculine', 'dual', 'aA', 'y', DUAL],
  [3, 'feminine', 'dual', 'ataA', 't', DUAL],
  [3, 'masculine', 'plural', 'uwO', 'y', MEN],
  [3, 'feminine', 'plural', 'na', 'y', WOMEN],
  [2, 'masculine', 'singular', 'ta', 't', PLAIN],
  [2, 'feminine', 'singular', 'ti', 't', WOMAN],
  [2, undefined, 'dual', 'tumaA', 't', DUAL],
  [2, 'masculine', 'plural', 'tum', 't', MEN],
  [2, 'feminine', 'plural', 'tunna', 't', WOMEN],
  [1, undefined, 'singular', 'tu', "'", PLAIN],
  [1, undefined, 'plural', 'naA', 'n', PLAIN],
];

function inflectionsOf(subject: Subject): Inflection[] {
  const [person, gender, number, pastEnding, presentPrefix, presentEndings] = subject;
  const cell = (kind: StemKind, rest: Features, prefix: string, ending: string): Inflection => ({
    name: [person, gender, number, rest.mood, ending].join(' '),
    kind,
    slot: STEM_KINDS.indexOf(kind),
    features: { person, gender, number, ...rest },
    prefix,
    ending,
  });
  const cells = [
    cell('past', { tense: 'past', voice: 'active' }, '', pastEnding),
    cell('pastPassive', { tense: 'past', voice: 'passive' }, '', pastEnding),
  ];
  MOODS.forEach((mood, index) => {
    for (const ending of presentEndings[index].split('/')) {
      cells.push(
        cell('present', { tense: 'present', voice: 'active', mood }, presentPrefix, ending),
        cell('presentPassive', { tense: 'present', voice: 'passive', mood }, presentPrefix, ending),
      );
      if (person === 2 && (mood === 'jussive' || mood === 'energetic')) {
        cells.push(cell('imperative', { tense: 'imperative', voice: 'active', mood }, '', ending));
      }
    }
  });
  return cells;
}

export const VERB_INFLECTIONS = SUBJECTS.flatMap(inflectionsOf);

/** رَمَى، يَسْعَى: the alif stays, drops before a still letter, or turns back into its glide. */
function joinAfterAlif(stem: Stem, ending: string): Joined {
  const short = stem.sounds.slice(0, -1);
  if (ending === 'a' || ending === 'u') return { stem, body: stem.sounds, ending: '' };
  if (ending === 'unna') return { stem, body: short, ending: 'wunna' };
  if (ending === 'inna') return { stem, body: short, ending: 'yinna' };
  if (/^($|at|uw|iy)/.test(ending)) return { stem, body: short, ending: ending.slice(1) };
  return { stem, body: short + stem.glide, ending };
}

/** يَرْمِي، يَدْعُو، رَضِيَ: the glide bears only a fatḥa. */
function joinAfterGlide(stem: Stem, ending: string): Joined {
  if (ending === 'u') return { stem, body: stem.sounds, ending: '' };
  if (ending === '') return { stem, body: stem.sounds.slice(0, -1), ending };
  const dropsGlide = ending[0] === 'u' || ending[0] === 'i';
  return { stem, body: dropsGlide ? stem.sounds.slice(0, -2) : stem.sounds, ending };
}

export function conjugate(stem: Stem, { ending, features }: Inflection): Joined | undefined {
  const { sounds } = stem;
  const endsDoubled = sounds[sounds.length - 1] === sounds[sounds.length - 2];
  if (features.mood === 'jussive' && ending === 'a' && !endsDoubled) return undefined;
  if (stem.weakEnd === 'a') return joinAfterAlif(stem, ending);
  if (stem.weakEnd) return joinAfterGlide(stem, ending);
  const chosen = isVowel(ending[0]) ? stem : (stem.closed ?? stem);
  return { stem: chosen, body: chosen.sounds, ending };
}
