/** Words that add a beat and next to no meaning, each only where it is harmless. */
import type { Agreement } from '../syntax/functionWords';
import type { ParsedWord } from '../syntax/parse';
import { lemmaOf, type Tone } from '../syntax/tone';
import { remembering } from '../work';
import { listed, type Paraphrase } from './paraphrase';

const added = remembering((list: string) => listed('added', 0, list));

/** Words that may open a clause, after its conjunction. */
export const openers = ({ isMain, isStatement, hasLead }: Tone) =>
  added(isMain && isStatement && !hasLead ? 'حَقًّا 2.6, لَعَمْرِي 2.7, لَعَمْرُكَ 2.9' : '');

const STRESSED: Partial<Record<Agreement, string>> = {
  '1s': 'إِنِّي 1, إِنَّنِي 1, أَنَا 1.1, هَا أَنَا 2',
  '1p': 'إِنَّا 1.1, إِنَّنَا 1.1, نَحْنُ 1.1, هَا نَحْنُ 2',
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

/** إذا أنت أكرمت: a condition, too, may name the pronoun of its verb. */
export function supposedSubjects(before: ParsedWord | undefined, verb: ParsedWord): Paraphrase[] {
  const follows = before?.sense.job === 'condition' && /^(?:إذا|إن)$/.test(lemmaOf(before));
  return added((follows && STRESSED[verb.sense.agreement]) || '').filter(
    ({ text }) => !/^(?:إِ|هَا)/.test(text),
  );
}

/** قد confirms a past verb. Its لـ belongs only at the head of a sentence. */
export function beforeVerb(
  tone: Tone,
  opensClause: boolean,
  before: ParsedWord | undefined,
): Paraphrase[] {
  const { verb, isStatement, isNegative, isMain, hasLead } = tone;
  const { mood } = verb?.sense.reading.features ?? {};
  if (
    mood === 'indicative' &&
    tone.isStressed &&
    !isNegative &&
    !verb?.sense.reading.proclitics.length &&
    before?.role !== 'preverb'
  )
    return added('لَ+ 0.8');
  if (
    verb?.sense.reading.features.tense !== 'past' ||
    !isStatement ||
    isNegative ||
    before?.role === 'preverb'
  )
    return [];
  if (verb.sense.reading.proclitics.length) return [];
  const { link, hasInna, antecedent } = verb.clause;
  if ((link === 'adverbial' && !hasInna) || antecedent?.reading.lemma === 'مَن') return [];
  return added(opensClause && isMain && !hasLead ? 'قَدْ 0.7, لَقَدْ 0.8, هَا قَدْ 1.9' : 'قَدْ 0.7');
}

/** Asides, which Arabic allows between any two phrases. */
export function asides(tone: Tone): Paraphrase[] {
  const {
    isMain,
    isStatement,
    isNegative,
    hasTime,
    hasListener,
    isSequel,
    isPersonal,
    callsAMan,
    namesGod,
    verb,
  } = tone;
  const tense = verb?.sense.reading.features.tense;
  const isPast = tense === 'past' || verb?.sense.reading.features.mood === 'jussive';
  const asserts = isStatement && isMain;
  const isTimeless =
    asserts && !hasTime && !namesGod && !(verb && /^(?:زال|ليس)$/.test(lemmaOf(verb)));
  return [
    !hasListener && 'يَا صَاحِ 3, صَاحِ 4.4, يَا صَاحِبِي 3, يَا صَدِيقِي 3.3, يَا أَخِي 3.6, أَيَا صَاحِ 4.4',
    callsAMan && 'يَا صَاحِ 4.5, يَا صَاحِبِي 4.5, صَدِيقِي 4.8',
    !hasTime && isPersonal && !isPast && 'الْآنَ 5, الْيَوْمَ 5.2',
    asserts && !namesGod && 'وَاللَّهِ 2.8, وَرَبِّي 3',
    isStatement && !isMain && 'لَعَمْرِي 4.4, لَعَمْرُكَ 4.5, وَاللَّهِ 4.5',
    tone.isParallel && 'أَيْضًا 2.4, كَذَاكَ 2.6, كَذَلِكَ 2.6',
    isStatement && 'حَقًّا 2.6, يَقِينًا 4.5',
    tone.isOfMany && !isNegative && 'جَمِيعًا 2.6',
    asserts && 'لَعَمْرِي 2.5, لَعَمْرُكَ 2.9',
    asserts && !isPast && verb?.sense.agreement[0] !== '1' && 'لَا شَكَّ 3, بِلَا شَكٍّ 3.2, دُونَ شَكٍّ 3.2',
    isTimeless &&
      tense === 'past' &&
      isSequel &&
      'عِنْدَهَا 2.2, حِينَهَا 2.2, إِذْ ذَاكَ 2.3, حِينَئِذٍ 2.3, حِينَذَاكَ 2.4, هُنَالِكَ 4.6',
    isTimeless &&
      tense === 'past' &&
      !isSequel &&
      !isNegative &&
      'يَوْمًا 2.4, ذَاتَ يَوْمٍ 2.4, مَرَّةً 4.6, ذَاتَ مَرَّةٍ 4.6',
    isTimeless &&
      tense === 'present' &&
      !isNegative &&
      'دَوْمًا 2.8, دَائِمًا 2.8, أَبَدًا 3.8, عَلَى الدَّوَامِ 3.4',
    verb?.clause.link === 'adverbial' && verb.clause.asks && !hasTime && 'يَوْمًا 2.1',
    isMain && !hasTime && isNegative && tense === 'present' && 'أَبَدًا 2.2, يَوْمًا 2.6',
    !isStatement &&
      isMain &&
      !!verb &&
      hasListener &&
      (namesGod ? 'إِذَنْ 4' : callsAMan ? 'إِذَنْ 3, بِاللَّهِ 3, بِرَبِّكَ 3' : 'إِذَنْ 3, بِاللَّهِ 3'),
  ].flatMap((list) => added(list || ''));
}
