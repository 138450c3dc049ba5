import { arabicDigits, counted, countedOblique, MINUTES, POEMS, VERSES } from './numbers';

export const DISPLAY = {
  title: 'عرض الأبيات',
  tabs: { verses: 'الأبيات', interval: 'المدّة' },
  trueShape: 'معاينة بمقاس الشاشة',
  start: 'ابدأ العرض',
  pace: (minutes: number) => `بيت كل ${countedOblique(minutes, MINUTES)}`,

  source: 'مصدر الأبيات',
  sources: { poem: 'قصيدة', favourites: 'المفضّلة' },
  choosePoem: 'اختر قصيدة',
  allFavourites: 'قصائدك المفضّلة',
  versesIn: (verses: number, poems: number) =>
    `${counted(verses, VERSES)} من ${countedOblique(poems, POEMS)}`,
  noVerses: 'لا أبيات للعرض',
  howToAdd: {
    noPoems: 'لا أبيات بعد. اكتب قصيدة أو الصقها لتعرضها.',
    poem: 'القصيدة بلا أبيات. أضف إليها أو اختر غيرها.',
    favourites: 'لا أبيات في المفضّلة. ضع نجمة على قصيدة.',
  },
  openPoems: 'قصائدي',

  interval: 'الدقائق بين بيت وآخر',
  minutes: 'عدد الدقائق',
  badInterval: 'اكتب عددًا صحيحًا من ١ إلى ١٢٠.',
  quickIntervals: 'مُدد سريعة',
  staysAwake: 'تبقى الشاشة مضاءة طوال العرض، بالوضع الرأسي أو الأفقي. المسها للإيقاف أو الخروج.',

  tapHint: 'المس الشاشة للإيقاف أو الخروج',
  pause: 'إيقاف مؤقّت',
  resume: 'تابِع',
  unpause: 'متابعة العرض',
  previous: 'البيت السابق',
  next: 'البيت التالي',
  exit: 'إنهاء العرض',
  position: (index: number, count: number) =>
    `البيت ${arabicDigits(index + 1)} من ${arabicDigits(count)}`,
  emptyHint: 'اختر قصيدة فيها أبيات، ثم ابدأ العرض.',
  toSetup: 'إعداد العرض',
};
