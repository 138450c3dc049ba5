/** Adjectives that say only what their noun already implies, as poets have always filled a line. */
import { keyOf, wordSet, wordsOf } from '../lexicon/wordSet';
import type { Sense } from '../syntax/senses';
import { isGod } from '../syntax/senses';
import type { Paraphrase, Rule } from './paraphrase';

/** Model-written. A row is some nouns, then their epithets. */
const ROWS = `
شَمْس قَمَر بَدْر|مُنِير مُضِيء سَاطِع
نَجْم كَوْكَب|لَامِع مُضِيء
لَيْل|بَهِيم مُظْلِم دَاجِي
ظَلَام|حَالِك كَثِيف
صَبَاح صُبْح فَجْر|مُشْرِق مُنِير
بَحْر|وَاسِع عَمِيق
سَمَاء أُفُق صَحْرَاء كَوْن عَالَم|وَاسِع فَسِيح رَحْب
جَبَل|عَالِي شَامِخ مَنِيع
نَهْر|جَارِي عَذْب
مَطَر غَيْث|هَاطِل مُنْهَمِر هَتُون
غَيْم غَيْمَة سَحَاب سَحَابَة|عَالِي سَابِح
ثَلْج|أَبْيَض
نَسِيم|عَلِيل نَاعِم
وَرْد وَرْدَة زَهْر زَهْرَة|جَمِيل عَاطِر
شَجَرَة شَجَر|ظَلِيل وَارِف
حَدِيقَة بُسْتَان رَوْضَة|جَمِيل نَاضِر
طَيْر طَائِر بُلْبُل|شَادِي مُغَرِّد
عُصْفُور|صَغِير شَادِي
طِفْل طِفْلَة|صَغِير
رَبِيع|جَمِيل زَاهِر طَلْق
شِتَاء|بَارِد
عِيد|سَعِيد مُبَارَك
صَبْر|جَمِيل
عِلْم|نَافِع مُفِيد
شَوْق حَنِين|شَدِيد جَارِف
قُرْآن|كَرِيم
طَعَام خُبْز|شَهِيّ طَيِّب`;

const EPITHETS = new Map(
  ROWS.trim()
    .split('\n')
    .flatMap((row) => {
      const [nouns, adjectives] = row.split('|').map(wordsOf);
      return nouns.map((noun) => [keyOf(noun), adjectives] as const);
    }),
);
/** Dear to the speaker whenever they are his own. */
const isDear = wordSet(
  'أُمّ أَب وَالِد وَالِدَة جَدّ جَدَّة أَخ أُخْت اِبْن اِبْنَة بِنْت صَدِيق مُعَلِّم وَطَن بَلَد قَرْيَة مَدِينَة دَار بَيْت',
);
const ENDEARMENTS = wordsOf('حَبِيب غَالِي');
const PRAISES = wordsOf('كَرِيم');
const EPITHET_COST = 3.2;

function epithetsOf({ reading, pronoun }: Sense): string[] {
  if (isGod(reading)) return PRAISES;
  if (pronoun) return pronoun[0] === '1' && isDear(reading.lemma) ? ENDEARMENTS : [];
  return (reading.features.state === 'definite' && EPITHETS.get(keyOf(reading.lemma))) || [];
}

export const withEpithet: Rule = ({ word: { sense, index }, words, language }) => {
  const { reading, agreement } = sense;
  const isDescribed = words[index + 1]?.role === 'adjective';
  if (sense.job !== 'noun' || isDescribed || !agreement.endsWith('s')) return [];
  const gender = agreement === '3fs' ? 'feminine' : 'masculine';
  return epithetsOf(sense).flatMap((adjective): Paraphrase[] => {
    const made = language.qualify(adjective, { gender, case: reading.features.case });
    if (!made) return [];
    const text = `${reading.text} ${made.text}`;
    return [{ kind: 'added', span: 1, kept: 0, text, cost: EPITHET_COST }];
  });
};
