/** Particles that say the same as one another. The lists are model-written. */
import { stripMarks, SUKUN } from '../../text/marks';
import { skeletonSet } from '../lexicon/wordSet';
import { isPlace, isPlainNoun, isTime } from '../syntax/wordClasses';
import {
  conjunctionOf,
  listed,
  spoken,
  withoutConjunction,
  type Rule,
  type Spot,
} from './paraphrase';

const movesTowards = skeletonSet('ذهب سافر خرج مضى سار أسرع اتّجه توجّه ركض جرى طار مشى نظر التفت');
/** Verbs after which لـ means what إلى does. */
const takesLam = skeletonSet('عاد رجع وصل اشتاق حنّ احتاج استمع أصغى أرسل جاء أتى سعى دعا قاد أدّى');
/** Verbs whose أنْ or أنّ may take بـ. */
const takesBa = skeletonSet(
  'علم عرف شعر أحسّ أخبر وعد أيقن ظنّ أراد تمنّى رجا ودّ حلم نصح أمر قرّر أدرك',
);

const WITH_LAM: Record<string, string> = {
  '1s': 'لِي 0.8',
  '1p': 'لَنَا 0.8',
  '2ms': 'لَكَ 0.8',
  '2fs': 'لَكِ 0.8',
  '2mp': 'لَكُمْ 0.8',
  '3ms': 'لَهُ 0.8',
  '3fs': 'لَهَا 0.8',
  '3mp': 'لَهُمْ 0.8',
};
const WITH_INNA: Record<string, string> = {
  '1s': 'إِنِّي 0.6, إِنَّنِي 0.6',
  '1p': 'إِنَّا 0.6, إِنَّنَا 0.6',
  '2ms': 'إِنَّكَ 0.8, لَأَنْتَ 1.2',
  '2fs': 'إِنَّكِ 0.8, لَأَنْتِ 1.2',
  '2mp': 'إِنَّكُمْ 0.8',
  '3fs': 'إِنَّهَا 0.8',
  '3mp': 'إِنَّهُمْ 0.8',
};

/** Other ways to give a reason than لأنّ and its pronoun. */
function causes(text: string, hasOwnPastVerb: boolean): string {
  const withInna = ['فَإِ', 'إِذْ إِ', 'إِ'].map(
    (opening, rank) => `${text.replace('لِأَ', opening)} ${0.8 + rank / 4}`,
  );
  return [...withInna, hasOwnPastVerb ? 'فَقَدْ 0.9, إِذْ 0.9, فَلَقَدْ 1' : ''].join();
}

function alternatives({ word, words }: Spot): string {
  const { job, pronoun, hasPreposition, conjunction, reading } = word.sense;
  const next = words[word.index + 1]?.sense;
  const own = conjunction ? withoutConjunction(reading.text) : reading.text;
  const verb = word.clause.verb?.reading.lemma ?? '';
  if (pronoun && reading.lemma === 'إِلَى') return takesLam(verb) ? (WITH_LAM[pronoun] ?? '') : '';
  if (!next) return '';
  if (job === 'anna' && reading.proclitics.includes('li') && word.index && !word.isJoined)
    return causes(own, next.agreement === pronoun && next.reading.features.tense === 'past');
  if (hasPreposition) return '';
  if (job === 'an' || job === 'anna')
    return word.clause.link === 'complement' &&
      takesBa(word.clause.outer?.verb?.reading.lemma ?? '')
      ? `بِ${own} 1`
      : '';
  if (pronoun) return '';
  const opens = words[word.index - 1]?.clause.id !== word.clause.id;
  if (conjunction && /^ه[ُِ][وي]َ$/.test(own)) return `${own.replace(/[ُِ]/, SUKUN)} 0.1`;
  if (job === 'pronoun')
    return opens &&
      word.clause.link === 'main' &&
      (word.senses[0].conjunction !== 'wa' || next.job === 'verb')
      ? (WITH_INNA[word.sense.agreement] ?? '')
      : '';
  const isRepeated =
    words.slice(0, word.index).findLast(({ role }) => role === 'adjunct')?.sense.reading.lemma ===
    reading.lemma;
  if (job === 'preposition' && conjunction && word.role === 'conjunct' && isRepeated)
    return '+ 0.4';
  if (job === 'purpose' && own === 'حَتَّى') return 'إِلَى أَنْ 1.2';
  const noun = next.job === 'noun' && !next.isStandIn ? next.reading.lemma : '';
  const isPast = next.reading.features.tense === 'past';
  switch (stripMarks(reading.lemma)) {
    case 'الذي':
      return word.role === 'adjective'
        ? ''
        : /^(?:subject|topic)$/.test(word.role) || next.job !== 'verb' || next.pronoun?.[0] !== '3'
          ? 'مَنْ 1.4'
          : 'مَا 1.4';
    case 'ليس':
      return own === 'لَيْسَ' &&
        word.clause.link === 'main' &&
        !word.clause.topic &&
        (next.hasPreposition ||
          next.job === 'preposition' ||
          words.some((other) => other.sense.job === 'except' && other.clause.id === word.clause.id))
        ? 'مَا 0.6'
        : '';
    case 'مثل':
      return word.sense.isOpen && noun && word.role !== 'governed' ? 'كَ+ 0.7' : '';
    case 'أيها':
      return word.role === 'calling' ? `يَا ${own} 0.5` : '';
    case 'في':
      if (/^(?:صباح|مساء|فجر|غروب|ظهر)$/.test(stripMarks(noun))) return 'بِ+ 1.1, عِنْدَ 1';
      return isPlace(noun) || isTime(noun) || stripMarks(noun) === 'كل' ? 'بِ+ 0.9' : '';
    case 'إلى':
      return noun && movesTowards(verb) ? 'لِ+ 0.8, نَحْوَ 1' : noun && takesLam(verb) ? 'لِ+ 0.8' : '';
    case 'على':
      return /^(?:جلس|وقف|نام|وضع|نزل|سقط|مشى|هطل|تساقط)$/.test(stripMarks(verb)) ? 'فَوْقَ 1' : '';
    case 'مع':
      return job !== 'preposition' || next.reading.text[0] === 'ا' ? '' : 'مَعْ 0.5';
    case 'منذ':
      return noun ? 'مِنْ 1' : '';
    case 'ثم':
      return job === 'conjunction' && !word.isJoined ? 'وَ+ 0.7' : '';
    case 'سوف':
      return 'سَ+ 0.3';
    case 'قد':
      return isPast && word.clause.link === 'main' && !word.clause.topic ? 'لَقَدْ 0.4' : '';
    case 'إذا':
      return isPast ? 'إِنْ 0.9' : '';
    case 'إن':
      return isPast && job === 'condition' && !word.isJoined ? 'إِذَا 0.9, إِذَا مَا 1.2' : '';
    case 'هل':
      return word.isJoined || next.reading.text[0] === 'ا' ? '' : 'أَ+ 0.8, تُرَى هَلْ 1.5';
    case 'لكن':
      return word.isJoined ? '' : `وَ${own} 0.3`;
    default:
      return '';
  }
}

export const otherParticles: Rule = (spot) =>
  listed('form', 1, alternatives(spot)).map((each) => ({
    ...each,
    mustOpen: each.mustOpen || (spot.word.sense.job === 'pronoun' && !spot.word.sense.conjunction),
    pronoun: spoken(spot.word.sense.reading).pronoun,
    text: conjunctionOf(spot.word) + each.text,
  }));

/** The second of two joined nouns need not repeat a one-letter preposition: بروحي ودمي. */
export const sharedPreposition: Rule = ({ word: { sense, role, index }, words, language }) => {
  const { reading, conjunction, hasPreposition } = sense;
  const preposition = reading.proclitics[1];
  const isRepeated = words[index - 1]?.sense.reading.proclitics.includes(preposition);
  if (role !== 'conjunct' || sense.job !== 'noun' || !conjunction || !hasPreposition || !isRepeated)
    return [];
  const proclitics = reading.proclitics.filter((each) => each !== preposition);
  const made = language.reinflect(reading, { proclitics });
  return made ? [{ ...spoken(made), kind: 'form', span: 1, cost: 0.4 }] : [];
};

/** A one-letter preposition, said as a word of its own. */
export const freedPrepositions: Rule = ({ word, language }) => {
  const { reading } = word.sense;
  const { proclitics, lemma } = reading;
  const verb = word.clause.verb?.reading.lemma ?? '';
  const preposition = [
    proclitics.includes('bi') && (isPlace(lemma) || isTime(lemma)) && !word.clause.verb && 'فِي',
    proclitics.includes('li') && (movesTowards(verb) || takesLam(verb)) && 'إِلَى',
    proclitics.includes('ka') && (word.clause.verb ? 'مِثْلَ' : 'كَمِثْلِ'),
  ].find(Boolean);
  const noun =
    preposition &&
    isPlainNoun(reading) &&
    language.reinflect(reading, { proclitics: proclitics.filter((each) => each === 'al') });
  return noun
    ? [
        {
          ...spoken(noun),
          kind: 'form',
          span: 1,
          text: `${conjunctionOf(word)}${preposition} ${noun.text}`,
          cost: 0.8,
        },
      ]
    : [];
};
