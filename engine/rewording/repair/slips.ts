/** Mends for a line that is no sentence as it stands. Each is kept only if the line then reads better. */
import { stripMarks } from '../../text/marks';
import type { ParsedWord } from '../syntax/parse';
import { listed, type Paraphrase, type Rule } from '../wording/paraphrase';

const doubted = (paraphrases: Paraphrase[], doubt: number) =>
  paraphrases.map((each) => ({ ...each, doubt }));

const PREPOSITIONS = doubted(listed('synonym', 1, 'مِنْ 6, فِي 6, عَلَى 6.4'), 2);
const WITH_PRONOUN: Partial<Record<string, string>> = {
  من: 'مِنْهُ 3.4, مِنْهَا 3.4, مِنْهُمْ 3.4',
  عن: 'عَنْهُ 3.4, عَنْهَا 3.4, عَنْهُمْ 3.4',
  في: 'فِيهِ 3.4, فِيهَا 3.4, فِيهِمْ 3.4',
  على: 'عَلَيْهِ 3.4, عَلَيْهَا 3.4, عَلَيْهِمْ 3.4',
  إلى: 'إِلَيْهِ 3.4, إِلَيْهَا 3.4, إِلَيْهِمْ 3.4',
};
/** The form of كان that each particle governs. */
const BEING: Partial<Record<string, string>> = {
  لم: 'يَكُنْ 2.6, تَكُنْ 3, يَكُ 3.4',
  لن: 'يَكُونَ 2.6, تَكُونَ 3',
  أن: 'يَكُونَ 3.2, تَكُونَ 3.4',
  قد: 'كَانَ 3.2, كَانَتْ 3.6',
  لقد: 'كَانَ 3.2, كَانَتْ 3.6',
  لو: 'كَانَ 2.6, كَانَتْ 3',
};
const LIKELY_SENSE = 4;

const likelySenses = ({ senses }: ParsedWord) =>
  senses.filter(({ cost }) => cost < senses[0].cost + LIKELY_SENSE);

const mayBeGoverned = (word: ParsedWord) =>
  likelySenses(word).some(
    (sense) =>
      !sense.conjunction &&
      !sense.hasPreposition &&
      (sense.case === 'genitive' || ['an', 'anna', 'adverb'].includes(sense.job)),
  );

/** A stray word may stand where the noun after it needs a preposition. */
export const asPreposition: Rule = ({ word, words }) => {
  const next: ParsedWord | undefined = words[word.index + 1];
  const isStray = !word.sense.isStandIn && word.senses[0].reading.wordClass !== 'particle';
  return isStray && next && mayBeGoverned(next) ? PREPOSITIONS : [];
};

/** A preposition that no noun follows has lost its pronoun, and لم or قد before a noun its verb. */
export const completed: Rule = ({ word, words }) => {
  const next: ParsedWord | undefined = words[word.index + 1];
  if (!next || likelySenses(next).some(({ job }) => job === 'verb')) return [];
  const bare = stripMarks(word.text);
  const pronouns = mayBeGoverned(next) ? [] : listed('synonym', 1, WITH_PRONOUN[bare] ?? '');
  const verbs = listed('added', 1, BEING[bare.replace(/^[وف]/, '')] ?? '').map((verb) => ({
    ...verb,
    kept: 0,
    text: `${word.senses[0].reading.text} ${verb.text}`,
  }));
  return doubted([...pronouns, ...verbs], 1.5);
};
