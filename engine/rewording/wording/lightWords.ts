/** Words that add a beat and next to no meaning, each only where it is harmless. */
import { stripMarks } from '../../text/marks';
import type { Agreement } from '../syntax/functionWords';
import type { ParsedWord } from '../syntax/parse';
import { isAdverbial, isTime } from '../syntax/wordClasses';
import { remembering } from '../work';
import { listed, type Paraphrase } from './paraphrase';

const added = remembering((list: string) => (list ? listed('added', 0, list) : []));

/** What decides which light words suit a clause. */
export interface Tone {
  isMain: boolean;
  /** It opens with a particle of its own. */
  hasLead: boolean;
  /** Neither a question, a command nor a wish. */
  isStatement: boolean;
  isNegative: boolean;
  hasTime: boolean;
  hasTopic: boolean;
  verb: ParsedWord | undefined;
  /** The text speaks to someone, so that no other may be called. */
  hasListener: boolean;
}

const lemmaOf = ({ sense }: ParsedWord) => stripMarks(sense.reading.lemma);

export function toneOf(own: ParsedWord[], all: ParsedWord[]): Tone {
  const verb = own.find(({ role }) => role === 'verb');
  const { link, topic } = own[own.length - 1].clause;
  const particles = own.filter(({ role }) => role === 'preverb' || role === 'lead');
  const isNegative = own.some(
    (word) => word.sense.job !== 'whoever' && /^(?:لا|ما|لم|لن|ليس)$/.test(lemmaOf(word)),
  );
  const commands =
    verb?.sense.reading.features.mood === 'jussive' &&
    !particles.some((word) => lemmaOf(word) === 'لم');
  const asks = particles.some(
    (word) => word.sense.job === 'question' || /^(?:هل|ليت|لعل|ربما|هيا)$/.test(lemmaOf(word)),
  );
  const prays = own.some(
    (word) => /^اللهم?$/.test(lemmaOf(word)) && word.role !== 'governed' && word.role !== 'object',
  );
  return {
    isMain: link === 'main',
    hasLead: particles.some(({ role, sense }) => role === 'lead' && sense.job !== 'conjunction'),
    isStatement: !commands && !asks && !prays && !!(verb ?? topic),
    isNegative,
    hasTime: own.some(
      ({ sense: { reading } }) => isTime(reading.lemma) || isAdverbial(reading.lemma),
    ),
    hasTopic: !!topic,
    verb,
    hasListener: all.some(
      ({ role, sense }) => role === 'calling' || `${sense.agreement}${sense.pronoun}`.includes('2'),
    ),
  };
}

/** Words that may open a whole sentence. */
export function openers({ isMain, isStatement, hasLead, verb }: Tone): Paraphrase[] {
  if (!isMain) return [];
  if (verb?.sense.reading.features.tense === 'imperative') return added('أَلَا 2');
  return isStatement ? added(hasLead ? 'أَجَلْ 2.6' : 'أَجَلْ 2.4') : [];
}

const STRESSED: Partial<Record<Agreement, string>> = {
  '1s': 'إِنِّي 1, إِنَّنِي 1, أَنَا 1.1',
  '1p': 'إِنَّا 1.1, إِنَّنَا 1.1, نَحْنُ 1.1',
  '2ms': 'أَنْتَ 1.4, إِنَّكَ 1.4',
  '2fs': 'أَنْتِ 1.4, إِنَّكِ 1.4',
};

/** The pronoun that a verb already holds, said aloud at the head of its clause. */
export function stressedSubjects({
  isMain,
  isStatement,
  hasLead,
  hasTopic,
  verb,
}: Tone): Paraphrase[] {
  const fits = verb && isMain && isStatement && !hasLead && !hasTopic;
  return added((fits && STRESSED[verb.sense.agreement]) || '');
}

/** قد confirms a past verb. Its لـ belongs only at the head of a sentence. */
export function beforeVerb(
  tone: Tone,
  opensClause: boolean,
  before: ParsedWord | undefined,
): Paraphrase[] {
  const { verb, isStatement, isNegative, isMain, hasLead } = tone;
  if (
    verb?.sense.reading.features.tense !== 'past' ||
    !isStatement ||
    isNegative ||
    before?.role === 'preverb'
  )
    return [];
  const { link, hasInna, antecedent } = verb.clause;
  if ((link === 'adverbial' && !hasInna) || antecedent?.reading.lemma === 'مَن') return [];
  return added(opensClause && isMain && !hasLead ? 'قَدْ 0.7, لَقَدْ 0.8' : 'قَدْ 0.7');
}

/** Asides, which Arabic allows between any two phrases. */
export function asides({
  isMain,
  isStatement,
  isNegative,
  hasTime,
  hasListener,
  verb,
}: Tone): Paraphrase[] {
  const tense = verb?.sense.reading.features.tense;
  const lists = [hasListener ? '' : 'يَا صَاحِ 3, يَا صَاحِبِي 3, يَا صَدِيقِي 3.3, يَا أَخِي 3.5'];
  if (isStatement) lists.push('حَقًّا 2.2');
  if (isStatement && isMain) lists.push('لَعَمْرِي 2.5, لَعَمْرُكَ 2.9, وَاللَّهِ 2.8, لَا شَكَّ 3.2, بِلَا شَكٍّ 3.4');
  if (isStatement && isMain && !hasTime && tense === 'present')
    lists.push(isNegative ? 'أَبَدًا 2.4' : 'دَوْمًا 3.2, دَائِمًا 3.3');
  if (!isStatement && isMain && verb) lists.push('إِذَنْ 3');
  return lists.flatMap(added);
}
