import { stripMarks } from '../../text/marks';
import type { ParsedWord } from './parse';
import { isAdverbial, isTime } from './wordClasses';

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
  /** Several people do it, and the verb says so. */
  isOfMany: boolean;
  /** It is joined by و to a clause of the same kind, so that "also" suits it. */
  isParallel: boolean;
  /** It opens with إنّ, which a لـ may answer. */
  isStressed: boolean;
  /** An earlier clause has told of something past. */
  isSequel: boolean;
  verb: ParsedWord | undefined;
  /** The text speaks to someone, so that no other may be called. */
  hasListener: boolean;
  /** It speaks to one man, and does not name him. */
  callsAMan: boolean;
  namesGod: boolean;
  /** It is about the speaker, and so no timeless truth. */
  isPersonal: boolean;
}

export const lemmaOf = ({ sense }: ParsedWord) => stripMarks(sense.reading.lemma);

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
  const namesGod = all.some((word) => /^(?:اللهم?|رب)$/.test(lemmaOf(word)));
  return {
    isMain: link === 'main',
    hasLead: particles.some(({ role, sense }) => role === 'lead' && sense.job !== 'conjunction'),
    isStatement: !commands && !asks && !prays && !!(verb ?? topic),
    isNegative,
    hasTime: own.some(
      ({ sense: { reading } }) => isTime(reading.lemma) || isAdverbial(reading.lemma),
    ),
    hasTopic: !!topic,
    isOfMany: link === 'main' && !!verb?.sense.agreement.endsWith('p'),
    isParallel:
      own[0].isJoined &&
      own[0].senses[0].conjunction === 'wa' &&
      !!verb &&
      verb.sense.reading.features.tense ===
        all[own[0].index - 1]?.clause.verb?.reading.features.tense,
    isStressed: own[0].sense.reading.lemma === 'إِنَّ',
    isSequel: all
      .slice(0, own[0].index)
      .some(
        ({ sense, clause }) => clause.link === 'main' && sense.reading.features.tense === 'past',
      ),
    verb,
    callsAMan:
      all.some(({ sense }) => sense.agreement === '2ms') &&
      all.every(({ role }) => role !== 'calling') &&
      !namesGod,
    namesGod,
    isPersonal:
      own.some(({ sense }) => sense.agreement === '1s' || sense.pronoun === '1s') &&
      !!(verb ?? topic) &&
      !verb?.sense.reading.proclitics.includes('future'),
    hasListener: all.some(
      ({ role, sense }) => role === 'calling' || `${sense.agreement}${sense.pronoun}`.includes('2'),
    ),
  };
}
