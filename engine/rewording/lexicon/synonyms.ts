/** Other words, and other forms of a word, in its own inflection and with its own clitics. */
import { foldSpelling } from '../../text/fold';
import { isFormOne } from '../../words/grammar/patterns';
import type { Morphology } from '../../words/morphology';
import { Trait, type Features, type Form, type Lexeme, type Reading } from '../../words/types';
import { remembering } from '../work';
import type { Entry, Member, Thesaurus } from './thesaurus';
import { keyOf, stemKey, wordSet } from './wordSet';

export interface Swap {
  reading: Reading;
  cost: number;
  suitsPeople?: boolean;
}

export interface Synonyms {
  swapsOf(reading: Reading, isAdjective: boolean): Swap[];
  conjugate(past: string, form: Form): Reading | undefined;
  /** An adjective, from its masculine, as it describes a definite noun. */
  qualify(adjective: string, features: Features): Reading | undefined;
  /** A verb's active participle, where the corpora show one. */
  participleOf(verb: Reading, features: Features): Reading | undefined;
  /** The same word with some of its form changed, if it has that form. */
  reinflect(reading: Reading, changes: Partial<Form>): Reading | undefined;
}

const OTHER_FORM_COST = 0.9;
const SYNONYM_COST = 1.7;
const COST_PER_RANK = 0.2;
/** For a word whose commonest sense is another. */
const SIDE_SENSE_COST = 1.2;
/** A word rarer than this, in nats, is felt as far-fetched. */
const FAMILIAR_COST = 10;
const UNLISTED_PLURAL_COST = 5.5;
const RARE_PLURAL = 12.5;
/** Model-written: nouns whose plurals differ in sense. */
const hasPluralsBySense = wordSet(
  'بَيْت عَيْن أَمْر عَامِل كَاتِب شَاهِد صَاحِب جَانِب عَبْد وَجْه حَاجِب يَد عَرَض رَاجِل بَلَد',
);
const SOUND_PLURAL = /(?:ات|ون)$/;

export function createSynonyms(morphology: Morphology, thesaurus: Thesaurus): Synonyms {
  const nouns = remembering((citation: string) => morphology.lookUp(citation, 'noun'));
  const verbs = remembering((forms: string) => {
    const [past, present] = forms.split(',');
    const form: Form = { proclitics: [], enclitics: [], features: { tense: 'present' } };
    return morphology
      .lookUp(past, 'verb')
      .filter(
        (lexeme) =>
          !present || keyOf(morphology.inflect(lexeme, form)[0]?.text ?? '') === keyOf(present),
      );
  });

  /** A stem's own form, and not that of another plural of its word. */
  const ownForm = (lexeme: Lexeme, form: Form) =>
    morphology.inflect(lexeme, form).find((made) => made.lexeme.id === lexeme.id);

  function reinflect(reading: Reading, changes: Partial<Form>): Reading | undefined {
    const features = { ...reading.features, ...changes.features };
    const form = { ...reading, ...changes, features };
    const keepsStem =
      features.number === reading.features.number && features.gender === reading.features.gender;
    const made = keepsStem
      ? ownForm(reading.lexeme, form)
      : morphology.inflect(reading.lexeme, form)[0];
    return reading.wordClass === 'verb' || made?.features.gender === features.gender
      ? made
      : undefined;
  }

  function inflected({ forms }: Member, setClass: string, reading: Reading): Reading[] {
    const first = (lexemes: Lexeme[], make: (lexeme: Lexeme) => Reading | undefined) =>
      lexemes.flatMap((lexeme) => make(lexeme) ?? []).slice(0, 1);
    const { number, gender, state } = reading.features;
    if (setClass === 'verb')
      return first(verbs(forms.join()), (lexeme) => ownForm(lexeme, reading));
    const [head, genitive] = forms[0].split(' ');
    if (genitive) {
      // دار العلم is definite by its genitive, so it stands only for a noun with the article.
      if (number !== 'singular' || state !== 'definite') return [];
      const proclitics = reading.proclitics.filter((each) => each !== 'al');
      const form: Form = {
        proclitics,
        enclitics: [],
        features: { ...reading.features, state: 'construct' },
      };
      return first(nouns(head), (lexeme) => ownForm(lexeme, form)).map((made) => ({
        ...made,
        text: `${made.text} ${genitive}`,
      }));
    }
    if (number === 'plural')
      return forms.slice(1).flatMap((plural) =>
        first(
          [...nouns(plural), ...(SOUND_PLURAL.test(plural) ? nouns(forms[0]) : [])],
          (lexeme) => {
            const made = ownForm(lexeme, reading);
            const stem = foldSpelling(plural).replace(/(?:ون|[هيء])$/, '');
            return made && foldSpelling(made.text).includes(stem) ? made : undefined;
          },
        ),
      );
    // A noun keeps its own gender even where it is an adjective by origin: مكتوب for رسالة.
    const isOwnGender = setClass === 'noun' && reading.lemma.endsWith('ة');
    const features: Features = { ...reading.features, ...(isOwnGender && { gender: 'masculine' }) };
    return first(nouns(forms[0]), (lexeme) =>
      morphology
        .inflect(
          setClass === 'adj' ? { ...lexeme, traits: lexeme.traits | Trait.adjective } : lexeme,
          { ...reading, features },
        )
        .find((made) => setClass === 'noun' || made.features.gender === gender),
    );
  }

  function entriesOf({ lemma, wordClass, features, text }: Reading, isAdjective: boolean): Entry[] {
    const entries = thesaurus(lemma).filter(
      ({ setClass, member, formIndex }) =>
        setClass !== 'fixed' &&
        (setClass === 'verb') === (wordClass === 'verb') &&
        stemKey(member.forms[formIndex]) === stemKey(lemma) &&
        (!formIndex || features.number === 'plural'),
    );
    const fitting = entries.filter(({ setClass }) => (setClass === 'adj') === isAdjective);
    // A plural that the set does not list belongs to another sense: بيوت and أبيات.
    const listsPlural = ({ member }: Entry) =>
      member.forms
        .slice(1)
        .some((plural) =>
          foldSpelling(text).includes(foldSpelling(plural).slice(0, -1).replace(/و$/, '')),
        );
    const isPlural = wordClass !== 'verb' && features.number === 'plural';
    return (fitting.length || isAdjective ? fitting : entries).filter(
      (entry) => !isPlural || listsPlural(entry),
    );
  }

  function swapsOf(reading: Reading, isAdjective: boolean): Swap[] {
    if (reading.wordClass === 'particle' || reading.wordClass === 'name') return [];
    const swaps = new Map<string, Swap>();
    for (const { setClass, member, others } of entriesOf(reading, isAdjective)) {
      for (const [rank, other] of [member, ...(member.isReplaceable ? others : [])].entries()) {
        for (const made of inflected(other, setClass, reading)) {
          const isNoun = setClass === 'noun' && rank > 0;
          const gender = other.isFeminine ? 'feminine' : 'masculine';
          const distance =
            made.root === reading.root ? OTHER_FORM_COST : SYNONYM_COST + rank * COST_PER_RANK;
          const rarity = 0.35 * Math.min(4, Math.max(0, made.lexeme.cost - FAMILIAR_COST));
          if (made.text === reading.text || swaps.has(made.text)) continue;
          swaps.set(made.text, {
            reading: isNoun ? { ...made, features: { ...made.features, gender } } : made,
            suitsPeople: other.suitsPeople,
            cost: distance + rarity + (other.isReplaceable || !rank ? 0 : SIDE_SENSE_COST),
          });
        }
      }
    }
    const isPlural = reading.wordClass !== 'verb' && reading.features.number === 'plural';
    for (const made of isPlural && !hasPluralsBySense(reading.lemma)
      ? morphology.inflect(reading.lexeme, reading)
      : []) {
      if (
        made.text !== reading.text &&
        made.lexeme.baseId >= 0 &&
        made.lexeme.cost < RARE_PLURAL &&
        !swaps.has(made.text)
      )
        swaps.set(made.text, { reading: made, cost: UNLISTED_PLURAL_COST });
    }
    return [...swaps.values()];
  }

  function participleOf(
    { lexeme: { root, pattern } }: Reading,
    features: Features,
  ): Reading | undefined {
    const source = pattern && !isFormOne(pattern) ? pattern : undefined;
    const participle = morphology.reader.lexicon.model
      .family(root)
      .find(
        (kin) =>
          kin.pattern?.kind === 'activeParticiple' &&
          kin.pattern.verb === source &&
          !(kin.traits & (Trait.ta | Trait.nisba)),
      );
    const adjective = participle && { ...participle, traits: Trait.adjective };
    return adjective && ownForm(adjective, { proclitics: [], enclitics: [], features });
  }

  const conjugate = (past: string, form: Form) =>
    verbs(past).map((lexeme) => ownForm(lexeme, form))[0];

  const qualify = (adjective: string, features: Features) =>
    nouns(adjective)
      .slice(0, 1)
      .flatMap((lexeme) =>
        morphology.inflect(
          { ...lexeme, traits: Trait.adjective },
          { proclitics: ['al'], enclitics: [], features },
        ),
      )[0];

  return { swapsOf, reinflect, participleOf, conjugate, qualify };
}
