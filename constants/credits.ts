import { FACES } from './faces';

export interface CreditGroup {
  title: string;
  /** Works under one licence. Their names keep their own script. */
  entries: { works: string; licence: string }[];
}

const UNSTATED = 'بلا ترخيص معلن';

export const CREDITS: CreditGroup[] = [
  {
    title: 'مصادر الشعر',
    entries: [
      { works: 'NoorBayan Mana', licence: 'CC BY 4.0' },
      {
        works: 'ARBML MetRec, ARBML Ashaar, pyarud, arabic-prosody, arabic-poetry',
        licence: 'MIT',
      },
      { works: 'AhmaddAbbass Shaer', licence: 'Apache 2.0' },
      { works: 'Diwan-Shamil', licence: 'ODbL' },
      { works: 'Qafiyah', licence: 'CC0' },
      {
        works: 'hci-lab LearningMetersPoems, OpenITI, NoorBayan Awzan, nabat-ai',
        licence: UNSTATED,
      },
    ],
  },
  {
    title: 'مصادر اللغة',
    entries: [
      { works: 'Camel Morph MSA and MAQAM, by CAMeL Lab', licence: 'CC BY 4.0' },
      {
        works: 'Prague Arabic Dependency Treebank',
        licence: 'للقياس وحده، بترخيص CC BY-NC-SA 3.0',
      },
      { works: 'المكتبة الشاملة', licence: 'أعداد ورود الكلمات في كتب التراث' },
      {
        works: 'مقاييس اللغة، والصحاح، ومختار الصحاح، والمصباح المنير',
        licence: 'معاجم قديمة، للتثبّت من المعاني',
      },
    ],
  },
  {
    title: 'الخطوط',
    entries: [
      {
        works: Object.values(FACES)
          .map(({ family }) => family)
          .join(', '),
        licence: 'SIL Open Font License 1.1',
      },
    ],
  },
  {
    title: 'البرمجيات',
    entries: [
      {
        works:
          'React, React Native, Expo, React Native Skia, Reanimated, Gesture Handler, Screens, ' +
          'Safe Area Context, Keyboard Controller, Async Storage, View Shot, FlashList, Feather, ' +
          'Zod, date-fns, colord, async-mutex',
        licence: 'MIT',
      },
      { works: 'Skia', licence: 'BSD 3-Clause' },
    ],
  },
];
