import { arabicDigits, countedOblique, MINUTES } from './numbers';

export const DISPLAY = {
  title: 'عرض الأبيات',
  tabs: { verses: 'الأبيات', interval: 'المدّة' },
  start: 'ابدأ العرض',
  pace: (minutes: number) => `بيت كل ${countedOblique(minutes, MINUTES)}`,

  source: 'مصدر الأبيات',
  sources: { poem: 'قصيدة', favourites: 'المفضّلة' },
  choosePoem: 'اختر قصيدة',
  allFavourites: 'قصائدك المفضّلة',
  noVerses: 'لا أبيات للعرض',
  howToAdd: {
    noPoems: 'اكتب قصيدة أو الصقها، ثم عُد لتعرضها.',
    poem: 'أضف إلى القصيدة أبياتًا، أو اختر غيرها.',
    favourites: 'ضع نجمة على ما تحبّ من قصائدك لتُعرض أبياته.',
  },
  openPoems: 'افتح قصائدي',

  interval: 'المدّة بين بيت وآخر',
  minutes: 'عدد الدقائق',
  badInterval: 'اكتب عددًا صحيحًا من ١ إلى ١٢٠.',
  quickIntervals: 'مُدد سريعة',
  staysAwake: 'تبقى الشاشة مضاءة طوال العرض، ويمكنك إدارة الجهاز بالطول أو بالعرض.',

  tapHint: 'المس الشاشة للإيقاف أو الخروج',
  pause: 'إيقاف مؤقّت',
  resume: 'تابِع',
  hideControls: 'إخفاء الأزرار',
  previous: 'البيت السابق',
  next: 'البيت التالي',
  exit: 'إنهاء العرض',
  position: (index: number, count: number) =>
    `البيت ${arabicDigits(index + 1)} من ${arabicDigits(count)}`,
  emptyHint: 'اختر قصيدة فيها أبيات، ثم ابدأ العرض.',
  toSetup: 'إعداد العرض',
};
