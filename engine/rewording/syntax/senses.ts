/** A word's readings, with what the parser has to know about each. */
import { byCost } from '../../meter/reader';
import { DAMMA, FATHA, KASRA, SHADDA, stripMarks } from '../../text/marks';
import { hasPreposition, type Enclitic } from '../../words/grammar/clitics';
import type { Morphology } from '../../words/morphology';
import { Trait, type Case, type Features, type Lexeme, type Reading } from '../../words/types';
import type { Fluency } from '../lexicon/fluency';
import type { Thesaurus } from '../lexicon/thesaurus';
import { stemKey } from '../lexicon/wordSet';
import { remembering } from '../work';
import { usesOf, type Agreement, type Job } from './functionWords';
import { proseCost } from './proseCost';
import { isIntransitive, isPerson, isQualifier, isTransitive, mayTakeGoal } from './wordClasses';

export interface Sense {
  reading: Reading;
  job: Job | 'verb' | 'noun';
  cost: number;
  /** What agrees with a noun, or what a verb agrees with. */
  agreement: Agreement;
  /** That of its attached pronoun. */
  pronoun: Agreement | undefined;
  case: Case | undefined;
  conjunction: 'wa' | 'fa' | undefined;
  hasPreposition: boolean;
  isDefinite: boolean;
  /** A construct noun whose genitive is still to come. */
  isOpen: boolean;
  isPerson: boolean;
  /** The cost of taking a noun as an adjective. */
  adjectiveCost: number;
  /** The chance that a verb takes an object. */
  transitivity: number;
  objectOdds(noun: Sense): number;
  /** It holds the place of an unknown word, whose text is empty unless the user vowelled it. */
  isStandIn?: boolean;
}

const READING_BEAM = 11;
const MOST_SENSES = 28;
/** The thesaurus holds the usual vowelling of each common word: كَذِب and not كِذْب. */
const FAMILIARITY = 1;
const CASE_VOWELS: Record<Case, string> = { nominative: DAMMA, accusative: FATHA, genitive: KASRA };
const CASES = Object.keys(CASE_VOWELS) as Case[];
/** ذو and its like are listed once for each case. */
const OWNERS: Partial<Record<string, Case>> = {
  ذو: 'nominative',
  ذوو: 'nominative',
  ذا: 'accusative',
  ذي: 'genitive',
  ذوي: 'genitive',
};
const DECLINING_UNSEEN: Sense['job'][] = ['demonstrative', 'relative', 'whoever'];
const DESCRIBING_PATTERNS = /Participle|intensive|elative/;

const PRONOUNS: Partial<Record<Enclitic, Agreement>> = {
  ...{ i: '1s', ni: '1s', na: '1p', ka: '2ms', ki: '2fs', kuma: '2d', kum: '2mp', kunna: '2fp' },
  ...{ hu: '3ms', ha: '3fs', huma: '3d', hum: '3mp', hunna: '3fp' },
};

export const isElative = ({ reading }: Sense) => !!(reading.lexeme.traits & Trait.elative);
export const isGod = ({ lemma }: Reading) => stripMarks(lemma) === 'الله';

function agreementOf({ person = 3, gender = 'masculine', number = 'singular' }: Features) {
  const sex = person === 1 || number === 'dual' ? '' : gender[0];
  return `${person}${sex}${number[0]}` as Agreement;
}

const entriesOf = (lemma: string, thesaurus: Thesaurus) =>
  thesaurus(lemma).filter(({ member }) => stemKey(member.forms[0]) === stemKey(lemma));

function adjectiveCostOf(
  { wordClass, lemma, lexeme, pattern, enclitics }: Reading,
  thesaurus: Thesaurus,
): number {
  if (isQualifier(lemma) && !enclitics.length) return 0.3;
  if (wordClass === 'verb' || wordClass === 'particle' || enclitics.length) return Infinity;
  if (wordClass === 'adjective' || lexeme.traits & Trait.nisba) return 0;
  const classes = entriesOf(lemma, thesaurus).map(({ setClass }) => setClass);
  if (classes.includes('adj')) return classes.includes('noun') ? 0.8 : 0;
  return DESCRIBING_PATTERNS.test(lexeme.pattern?.kind ?? '') || pattern === 'فَعِيل' ? 1.5 : 7;
}

/** The name of God and أيّ are listed among the particles, but take a case as nouns do. */
export function declined(reading: Reading, nounCase: Case): Reading {
  const text = reading.text.replace(/[َُِْ]?(ّ?)$/, `${CASE_VOWELS[nounCase]}$1`);
  const state = isGod(reading) ? 'definite' : 'construct';
  return { ...reading, text, features: { case: nounCase, state } };
}

/** A few nouns keep one ending wherever they stand as adverbs: أمسِ، الآنَ، من قبلُ، حينَ. */
function withFrozenUses(sense: Sense): Sense[] {
  const { reading, isOpen, hasPreposition: isGoverned } = sense;
  const { state, number } = reading.features;
  const as = (job: Job, extraCost: number): Sense => ({
    ...sense,
    job,
    isOpen: false,
    cost: sense.cost + extraCost,
  });
  if (sense.job !== 'noun' || reading.enclitics.length || number !== 'singular') return [sense];
  switch (reading.lemma) {
    case 'أَمْس':
      return state === 'definite'
        ? [sense]
        : isOpen && sense.case === 'genitive'
          ? [as('adverb', -2)]
          : [];
    case 'آن':
      return state !== 'definite'
        ? [sense]
        : [
            {
              ...as('adverb', -1),
              reading: { ...reading, text: reading.text.replace(/.$/, FATHA) },
            },
          ];
    case 'قَبْل':
    case 'بَعْد':
      return isOpen && sense.case === 'nominative' ? [as('adverb', 2)] : [sense];
    case 'حِين':
    case 'يَوْم':
      return isOpen && !isGoverned && sense.case === 'accusative'
        ? [sense, as('condition', reading.lemma === 'حِين' ? -1 : 2)]
        : [sense];
    default:
      return [sense];
  }
}

export function createSenses(
  morphology: Morphology,
  thesaurus: Thesaurus,
  { objectOdds }: Fluency,
): (word: string) => Sense[] {
  /** A verb that often bears a pronoun takes objects. */
  const pronounShare = remembering((lexeme: Lexeme) => {
    const costWith = (enclitics: Enclitic[]) =>
      morphology.inflect(lexeme, { proclitics: [], features: {}, enclitics })[0]?.cost ?? 0;
    return Math.exp(costWith([]) - costWith(['hu']));
  });

  function transitivityOf({ wordClass, lemma, lexeme, features }: Reading): number {
    if (wordClass !== 'verb') return 0;
    if (features.voice === 'passive' || isIntransitive(lemma)) return 0.01;
    if (mayTakeGoal(lemma)) return 0.25;
    return isTransitive(lemma) ? 0.93 : Math.max(0.03, Math.min(0.85, 9 * pronounShare(lexeme)));
  }

  function senseOf(reading: Reading): Sense {
    const { wordClass, proclitics, enclitics, features, lexeme, lemma } = reading;
    const isHuman =
      !!(lexeme.traits & (Trait.human | Trait.name)) || isPerson(lemma) || isGod(reading);
    const isThings = wordClass === 'noun' && features.number === 'plural' && !isHuman;
    return {
      reading,
      job: wordClass === 'verb' ? 'verb' : 'noun',
      cost:
        reading.cost +
        proseCost(reading) -
        (entriesOf(lemma, thesaurus).some(({ member }) => member.isReplaceable) ? FAMILIARITY : 0),
      agreement: isThings && !/[وي]نَ$/.test(reading.text) ? '3fs' : agreementOf(features),
      pronoun: PRONOUNS[enclitics[0]],
      case: features.case,
      conjunction: proclitics.find((each) => each === 'wa' || each === 'fa'),
      hasPreposition: hasPreposition(proclitics),
      isDefinite: features.state === 'definite' || enclitics.length > 0 || wordClass === 'name',
      isOpen: features.state === 'construct' && !enclitics.length,
      isPerson: isHuman,
      adjectiveCost: adjectiveCostOf(reading, thesaurus),
      transitivity: transitivityOf(reading),
      objectOdds: (noun) => objectOdds(lemma, noun.reading.lemma),
    };
  }

  function sensesOf(reading: Reading): Sense[] {
    if (reading.wordClass !== 'particle') return withFrozenUses(senseOf(reading));
    const cases = hasPreposition(reading.proclitics) ? CASES.slice(2) : CASES;
    if (isGod(reading) || (stripMarks(reading.lemma) === 'أي' && reading.lemma.includes(SHADDA)))
      return cases
        .map((nounCase) => senseOf(declined(reading, nounCase)))
        .filter((sense) => !isGod(reading) || sense.reading.text === reading.text);
    const ownCase = OWNERS[stripMarks(reading.lemma)];
    if (ownCase) return [senseOf({ ...reading, features: { case: ownCase, state: 'construct' } })];
    return usesOf(reading.lemma).flatMap(({ job, agreement }): Sense[] => {
      const isHuman = job === 'pronoun' || reading.lemma === 'مَن';
      const sense = { ...senseOf(reading), job, agreement, isDefinite: true, isPerson: isHuman };
      if (job === 'pronoun') return [{ ...sense, case: 'nominative' }];
      if (!DECLINING_UNSEEN.includes(job)) return [sense];
      return cases.map((each) => ({
        ...sense,
        case: each,
      }));
    });
  }

  return remembering((word) =>
    morphology.read(word, READING_BEAM).flatMap(sensesOf).sort(byCost).slice(0, MOST_SENSES),
  );
}

/** A name or a count holds the place of a word that cannot be read, so that the rest still parses. */
export function standInSenses(
  sensesOf: (word: string) => Sense[],
  text: string,
  models = ['يوسف', 'مريم'],
): Sense[] {
  return [...models, 'يوسف']
    .flatMap(sensesOf)
    .filter(({ job }) => job === 'noun')
    .map((sense) => ({ ...sense, isStandIn: true, reading: { ...sense.reading, text } }));
}
