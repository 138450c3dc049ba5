import { arabicDigits, counted, countedOblique, VERSES } from './numbers';

export const POEMS_TEXT = {
  title: 'قصائدي',
  untitled: 'قصيدة بلا عنوان',
  newPoem: 'قصيدة جديدة',
  search: 'ابحث في قصائدك',
  searchHint: 'ابحث بعنوان أو شاعر أو بيت',
  clearSearch: 'امسح البحث',
  filter: 'ما يُعرض من القصائد',
  all: 'الكلّ',
  favouritesOnly: 'المفضّلة فقط',
  favourite: (title: string) => `تفضيل «${title}»`,
  noVerses: 'لا أبيات بعد',
  byPoet: (poet: string) => `شعر: ${poet}`,
  emptyTitle: 'لا قصائد بعد',
  emptyHint: 'اكتب قصيدتك الأولى أو الصق قصيدة تحبّها، وتبقى محفوظة في جهازك.',
  noMatch: { title: 'لا نتائج', hint: 'جرّب كلمة أخرى أو جزءًا أقصر من البيت.' },
  noFavourites: { title: 'لا قصائد مفضّلة', hint: 'المس النجمة بجانب أيّ قصيدة لتجدها هنا.' },
  unreadable: { title: 'تعذّرت قراءة قصائدك', hint: 'لم يُحذف منها شيء. أعد المحاولة بعد قليل.' },
  unsaved: 'تعذّر حفظ تعديلاتك. أفرغ بعض المساحة في جهازك، ولا تغلق التطبيق قبل حفظها.',
};

export const POEM_PICKER = {
  title: 'اختر قصيدة',
  emptyHint: 'اكتب قصيدة في «قصائدي» لتجدها هنا.',
};

export const SAVE_TO_POEM = {
  title: 'احفظ في قصيدة',
  emptyHint: 'ابدأ بهذا البيت قصيدتك الأولى.',
  saved: (title: string) => `حُفظ البيت في «${title}»`,
  started: 'حُفظ البيت في قصيدة جديدة',
  open: 'افتحها',
  full: 'بلغت هذه القصيدة أقصى طولها. احفظ البيت في قصيدة أخرى.',
};

export const EDITOR = {
  title: 'القصيدة',
  missing: { title: 'لم نجد هذه القصيدة', hint: 'ربما حُذفت من قصائدك.' },
  unreadable: { title: 'تعذّر فتح القصيدة', hint: 'ما زالت في جهازك، لكنّ قراءتها تعذّرت.' },
  toPoems: 'إلى قصائدي',
  poemTitle: 'عنوان القصيدة',
  poet: 'الشاعر',
  poetHint: 'اسمه، إن شئت',
  favourite: 'قصيدة مفضّلة',
  verses: 'الأبيات',
  autosave: 'يُحفظ ما تكتبه تلقائيًا',
  noVerses: 'أضف بيتًا أو الصق قصيدة',
  addVerse: 'أضف بيتًا',
  tooLargeToSave: 'القصيدة أطول من أن تُحفظ. انسخ بعض أبياتها إلى قصيدة أخرى ثم احذفها من هنا.',

  paste: { caption: 'الصق', label: 'الصق قصيدة' },
  copy: { caption: 'انسخ', label: 'انسخ القصيدة' },
  share: { caption: 'شارك', label: 'شارك القصيدة' },
  shareFailed: 'تعذّرت المشاركة. جرّب نسخ القصيدة.',
  remove: { caption: 'احذف', label: 'احذف القصيدة' },
  removeTitle: 'حذف القصيدة؟',
  removeWarning: (title: string) => `ستُحذف «${title}» بأبياتها وتصاميم صورها، ولا يمكن استرجاعها.`,
  removeConfirm: 'احذفها نهائيًا',
  removeFailed: 'تعذّر حذف القصيدة. أعد المحاولة.',
  removed: 'حُذفت القصيدة',
};

export const VERSE_ROW = {
  name: (number: number) => `البيت ${arabicDigits(number)}`,
  half: {
    sadr: (number: number) => `صدر البيت ${arabicDigits(number)}`,
    ajuz: (number: number) => `عجز البيت ${arabicDigits(number)}`,
  },
  options: (number: number) => `خيارات البيت ${arabicDigits(number)}`,
  scan: 'زِن البيت',
  scanLabel: (number: number) => `زِن البيت ${arabicDigits(number)}`,
  moveUp: 'قدّمه',
  moveDown: 'أخّره',
  moveTo: 'انقله إلى الموضع',
  places: (count: number) => `من ١ إلى ${arabicDigits(count)}`,
  wrongPlace: (count: number) => `اكتب رقمًا من ١ إلى ${arabicDigits(count)}.`,
  move: 'انقل',
  addAfter: 'أضف بيتًا بعده',
  copy: 'انسخ البيت',
  remove: 'احذف البيت',
  removed: 'حُذف البيت',
  undo: 'تراجع',
};

export const PASTE = {
  title: 'الصق قصيدة',
  field: 'نصّ القصيدة',
  placeholder: 'الصق النصّ هنا',
  hint: 'بيت في كلّ سطر وبين شطريه فاصل، أو شطر في كلّ سطر. نقرأ العنوان ونحذف أرقام الأبيات.',
  found: (count: number) => `في النصّ ${counted(count, VERSES)}، وهذا مطلعه`,
  add: 'أضف الأبيات',
  added: (count: number) => `أضفنا ${countedOblique(count, VERSES)}`,
  halved: 'لم نجد فاصلًا بين الشطرين، فقسمنا كلّ بيت عند منتصفه. راجع القسمة.',
  pasteTooLong: 'هذا النصّ أطول من أن يُلصق دفعة واحدة. الصقه على أجزاء.',
  poemTooLong: (most: number) =>
    `هذا فوق ما تتّسع له قصيدة واحدة (${counted(most, VERSES)}). قسّمه على قصيدتين أو أكثر.`,
  lineTooLong: 'هذا النصّ أطول من أن يكون شطرًا. ضع كلّ شطر في سطر.',
  titleTooLong: (most: number) => `العنوان طويل: حدّه ${arabicDigits(most)} حرفًا.`,
};
