import type { Features } from '../types';
import type { Inflection } from './inflection';

export const PROCLITICS = {
  question: { sounds: "'a", role: 'استفهام' },
  wa: { sounds: 'wa', role: 'عطف' },
  fa: { sounds: 'fa', role: 'عطف أو ربط' },
  bi: { sounds: 'bi', role: 'حرف جر' },
  ka: { sounds: 'ka', role: 'جر وتشبيه' },
  li: { sounds: 'li', role: 'حرف جر' },
  oath: { sounds: 'wa', role: 'واو القسم' },
  emphasis: { sounds: 'la', role: 'لام التوكيد' },
  purpose: { sounds: 'li', role: 'لام التعليل' },
  command: { sounds: 'li', role: 'لام الأمر' },
  future: { sounds: 'sa', role: 'استقبال' },
  ya: { sounds: 'yaA', role: 'نداء' },
  ma: { sounds: 'maA', role: 'نافية أو موصولة' },
  la: { sounds: 'laA', role: 'نفي أو نهي' },
  al: { sounds: 'El', role: 'تعريف' },
};
export type Proclitic = keyof typeof PROCLITICS;

export const ENCLITICS = {
  i: { sounds: 'iy', role: 'ياء المتكلم' },
  ni: { sounds: 'niy', role: 'نون الوقاية وياء المتكلم' },
  n: { sounds: 'ni', role: 'نون الوقاية، وياء المتكلم محذوفة' },
  na: { sounds: 'naA', role: 'ضمير المتكلمين' },
  ka: { sounds: 'ka', role: 'ضمير المخاطب' },
  ki: { sounds: 'ki', role: 'ضمير المخاطبة' },
  kuma: { sounds: 'kumaA', role: 'ضمير المخاطبَين' },
  kum: { sounds: 'kum', role: 'ضمير المخاطبِين' },
  kunna: { sounds: 'kunna', role: 'ضمير المخاطبات' },
  hu: { sounds: 'hu', role: 'ضمير الغائب' },
  ha: { sounds: 'haA', role: 'ضمير الغائبة' },
  huma: { sounds: 'humaA', role: 'ضمير الغائبَين' },
  hum: { sounds: 'hum', role: 'ضمير الغائبِين' },
  hunna: { sounds: 'hunna', role: 'ضمير الغائبات' },
  rhymeAlif: { sounds: 'A', role: 'ألف الإطلاق' },
};
export type Enclitic = keyof typeof ENCLITICS;

const PREPOSITIONS: Proclitic[] = ['bi', 'ka', 'li', 'oath'];
export const hasPreposition = (proclitics: readonly Proclitic[]) =>
  proclitics.some((proclitic) => PREPOSITIONS.includes(proclitic));

export const hasPronoun = (enclitics: readonly Enclitic[]) =>
  enclitics.length > 0 && enclitics[0] !== 'rhymeAlif';

/** Every way to take at most one from each rank, in order. */
function sequences<T>(ranks: T[][]): T[][] {
  return ranks.reduce<T[][]>(
    (heads, rank) => heads.flatMap((head) => [head, ...rank.map((item) => [...head, item])]),
    [[]],
  );
}

export const PROCLITIC_SEQUENCES = sequences<Proclitic>([
  ['question'],
  ['wa', 'fa'],
  [...PREPOSITIONS, 'emphasis', 'purpose', 'command', 'future', 'ya', 'ma', 'la'],
  ['al'],
]).filter(
  // A lone wāw of oath cannot be told from the conjunction, and a question takes no emphatic lām.
  ([first, second]) =>
    first !== 'oath' && !(first === 'question' && (second === 'oath' || second === 'emphasis')),
);

const FIRST_OBJECTS: Enclitic[] = ['ni', 'na', 'ka', 'kum'];
const SECOND_OBJECTS: Enclitic[] = ['hu', 'ha', 'hum'];

export const ENCLITIC_SEQUENCES: Enclitic[][] = [
  ...sequences([Object.keys(ENCLITICS) as Enclitic[]]),
  ['ka', 'rhymeAlif'],
  ['i', 'rhymeAlif'],
  ...FIRST_OBJECTS.flatMap((first) => SECOND_OBJECTS.map((second) => [first, second])),
];

function allowsProclitic(proclitic: Proclitic, { kind, features }: Inflection): boolean {
  switch (proclitic) {
    case 'bi':
    case 'ka':
    case 'li':
    case 'oath':
      return kind === 'particle' || features.case === 'genitive';
    case 'emphasis':
      return kind !== 'imperative' && features.case !== 'genitive' && !isGoverned(features);
    case 'purpose':
      return features.mood === 'subjunctive';
    case 'command':
      return features.tense === 'present' && features.mood === 'jussive';
    case 'future':
      return features.mood === 'indicative';
    case 'ya':
      return kind === 'noun' && features.case !== 'genitive' && features.state !== 'definite';
    case 'ma':
      return features.tense === 'past' || features.mood === 'indicative';
    case 'la':
      return (
        features.tense === 'present' ||
        (features.case === 'accusative' && features.state === 'construct')
      );
    default:
      return true;
  }
}

const isGoverned = ({ mood }: Features) => mood === 'subjunctive' || mood === 'jussive';

export function allowsProclitics(proclitics: readonly Proclitic[], inflection: Inflection) {
  if (proclitics.includes('al') !== (inflection.features.state === 'definite')) return false;
  return proclitics.every((proclitic) => allowsProclitic(proclitic, inflection));
}

export function allowsEnclitics(enclitics: readonly Enclitic[], inflection: Inflection): boolean {
  const [first] = enclitics;
  const { kind, features, ending } = inflection;
  if (!first) return true;
  if (first === 'rhymeAlif')
    return /[^H]a$|^aN?$|^$/.test(ending) && features.state !== 'construct';
  // The speaker's yāʾ may fall away at a rhyme or pause: فَاتَّقُونِ، دَعَانِ.
  if (first === 'n') return features.voice === 'active' && features.person !== 1;
  const isOnePronoun = !hasPronoun(enclitics.slice(1));
  if (kind === 'particle') return isOnePronoun;
  if (kind === 'noun') return isOnePronoun && first !== 'ni' && features.state === 'construct';
  // "You" is never its own object, and only verbs of thinking let "I" be.
  return first !== 'i' && !(features.person === 2 && first[0] === 'k');
}
