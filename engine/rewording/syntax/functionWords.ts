/** Model-written: what each word that never declines does in a sentence. */
import { groupBy } from '../../words/groupBy';
import { keyOf, wordsOf } from '../lexicon/wordSet';

const WORDS = {
  preposition: 'رُبَّ مِن إِلَى عَن عَلَى فِي بِ لِ حَتَّى مُنْذُ مُذ مَعَ لَدَى',
  /** A preposition and ما or مَن in one word. */
  fusedRelative: 'مِمَّا مِمَّن عَمَّا عَمَّن فِيمَا فِيمَن',
  conjunction: 'ثُمَّ أَو أَم بَل لَكِن',
  inna: 'إِنَّ لَكِنَّ كَأَنَّ لَيْتَ لَعَلَّ عَلَّ إِنَّا لَكِنَّا كَأَنَّا يَالَيْتَ',
  anna: 'أَنَّ أَنَّا',
  an: 'أَن أَلَّا',
  purpose: 'كَي كَيْمَا كَيْلَا لِئَلَّا حَتَّى',
  condition: `مُنْذُ مُذ إِن لَئِن لَو لَوْلَا مَهْمَا أَيْنَمَا حَيْثُمَا كَيْفَمَا كُلَّمَا إِذَا إِذ لَمَّا بَيْنَمَا
    عِنْدَمَا حِينَمَا بَعْدَمَا رَيْثَمَا مِثْلَمَا حَيْثُ`,
  preverb: 'لَا مَا لَم لَن قَد سَوْفَ',
  opener: `إِنَّمَا كَأَنَّمَا رُبَّمَا طَالَمَا قَلَّمَا هَل أَلَا هَا هَلَّا هَيَّا نَعَم بَلَى كَلَّا إِذَن
    هَكَذَا أَمَّا كَم`,
  question: 'مَاذَا مَتَى أَيْنَ كَيْفَ لِمَ بِمَ فِيمَ عَلَامَ إِلَامَ حَتَّامَ مَا مَن كَم',
  except: 'إِلَّا',
  calling: 'يَا أَيَا أَيُّهَا أَيَّتُهَا',
  denial: 'لَا',
  asLongAs: 'مَا',
  wonder: 'مَا',
  adverb: `هُنَا هَاهُنَا هُنَاكَ هُنَالِكَ ثَمَّةَ قَطُّ فَقَط حِينَئِذٍ يَوْمَئِذٍ عِنْدَئِذٍ آنَذَاكَ مَعًا
    آمِينَ اللَّهُمَّ`,
  interjection: 'آهِ آهًا أَوَّاهُ وَا هَيْهَاتَ شَتَّانَ أَجَل حَذَارِ هَاتِ هَاتُوا إِيَّا كَذَا حَاشَا إِمَّا سَرْعَانَ',
  /** Each stands as the predicate of the noun after it. */
  praise: 'نِعْمَ بِئْسَ حَبَّذَا',
  /** ما and مَن as relative nouns. */
  whoever: 'مَا مَن',
};

/** Person, gender and number. Things in the plural count as `3fs`. */
export type Agreement = `${1 | 2 | 3}${'m' | 'f' | ''}${'s' | 'd' | 'p'}`;

const AGREEING = {
  pronoun: {
    '1s': 'أَنَا',
    '1p': 'نَحْنُ',
    '2ms': 'أَنْتَ',
    '2fs': 'أَنْتِ',
    '2d': 'أَنْتُمَا',
    '2mp': 'أَنْتُم',
    '2fp': 'أَنْتُنَّ',
    '3ms': 'هُوَ',
    '3fs': 'هِيَ',
    '3d': 'هُمَا',
    '3mp': 'هُم',
    '3fp': 'هُنَّ',
  },
  demonstrative: {
    '3ms': 'هَذَا ذَاكَ ذَلِكَ',
    '3fs': 'هَذِهِ هَذِي تِلْكَ',
    '3d': 'هَذَانِ هَذَيْنِ هَاتَانِ هَاتَيْنِ',
    '3mp': 'هَؤُلَاءِ أُولَئِكَ',
  },
  relative: {
    '3ms': 'الَّذِي',
    '3fs': 'الَّتِي',
    '3d': 'اللَّذَانِ اللَّذَيْنِ اللَّتَانِ اللَّتَيْنِ',
    '3mp': 'الَّذِينَ',
    '3fp': 'اللَّاتِي اللَّائِي اللَّوَاتِي',
  },
} satisfies Record<string, Partial<Record<Agreement, string>>>;

export type Job = keyof typeof WORDS | keyof typeof AGREEING;

interface Use {
  word: string;
  job: Job;
  agreement: Agreement;
}

const usesIn = (list: string, job: string, agreement = '3ms') =>
  wordsOf(list).map((word) => ({ word, job, agreement }) as Use);

const USES = groupBy(
  [
    ...Object.entries(WORDS).flatMap(([job, list]) => usesIn(list, job)),
    ...Object.entries(AGREEING).flatMap(([job, lists]) =>
      Object.entries(lists).flatMap(([agreement, list]) => usesIn(list, job, agreement)),
    ),
  ],
  ({ word }) => [keyOf(word)],
);

export const usesOf = (lemma: string): Use[] => USES.get(keyOf(lemma)) ?? [];
