import { arabicDigits } from './numbers';

export const POEMS_TEXT = {
  title: 'قصائدي',
  untitled: 'قصيدة بلا عنوان',
  newPoem: 'قصيدة جديدة',
  search: 'ابحث في قصائدك',
  searchHint: 'ابحث بعنوان أو شاعر أو بيت',
  clearSearch: 'امسح البحث',
  favouritesOnly: 'المفضّلة فقط',
  favourite: (title: string) => `تفضيل «${title}»`,
  noVerses: 'لا أبيات بعد',
  matchedVerse: (number: number) => `البيت ${arabicDigits(number)}`,
  emptyTitle: 'لا قصائد بعد',
  emptyHint: 'اكتب قصيدتك الأولى أو الصق قصيدة تحبّها، وتبقى محفوظة في جهازك.',
  noMatchTitle: 'لا نتائج',
  noMatchHint: 'جرّب كلمة أخرى أو جزءًا أقصر من البيت.',
  noFavouritesTitle: 'لا قصائد مفضّلة',
  noFavouritesHint: 'المس النجمة بجانب أيّ قصيدة لتجدها هنا.',
  showAll: 'اعرض كلّ القصائد',
  unreadableTitle: 'تعذّرت قراءة قصائدك',
  unreadableHint: 'لم يُحذف منها شيء. أعد المحاولة بعد قليل.',
  unsaved: 'بعض تعديلاتك لم يُحفظ بعد. أفرغ بعض المساحة في جهازك ولا تغلق التطبيق قبل حفظها.',
};

export const POEM_PICKER = {
  choose: 'اختر قصيدة',
  saveTitle: 'احفظ في قصيدة',
  emptyHint: 'ابدأ بهذا البيت قصيدتك الأولى.',
  saved: (title: string) => `حُفظ البيت في «${title}»`,
  open: 'افتحها',
  full: 'بلغت هذه القصيدة أقصى طولها. احفظ البيت في قصيدة أخرى.',
};
