import { arabicDigits, counted, POEMS } from './numbers';

export const ARCHIVE = {
  title: 'نسخة من ديوانك',
  hint: 'قصائدك في هذا الجهاز وحده، فاحتفظ بنسخة منها في مكان آمن. رصيد الأوامر لا ينتقل معها.',
  export: { title: 'صدّر القصائد', hint: 'كلّها في ملف نصّي' },
  import: { title: 'استورد قصائد', hint: 'من ملف صدّرته، بلا تكرار' },
  nothingToExport: 'لا قصائد بعد',
  exporting: 'نجمع قصائدك…',
  importing: 'نستورد القصائد…',
  leftOut: (count: number) => `ينقص الملفَّ ما تعذّرت قراءته: ${counted(count, POEMS)}.`,
  exportFailed: 'تعذّر التصدير. تأكّد من وجود مساحة في جهازك ثم أعد المحاولة.',
  importFailed:
    'لم يكتمل الاستيراد. تأكّد من وجود مساحة في جهازك ثم استورد الملف ثانيةً، ولن يتكرّر شيء.',
  added: (count: number) => (count > 0 ? `أُضيفت ${counted(count, POEMS)}.` : 'لم نضف شيئًا.'),
  held: (count: number) => `تركنا ما هو عندك من قبل: ${counted(count, POEMS)}.`,
  outdated: (count: number) => `تركنا ما عندك نسخة أحدث منه: ${counted(count, POEMS)}.`,
  tooLarge: (megabytes: number, poems: number) =>
    `الملف أكبر مما نستورده: حدّه ${arabicDigits(megabytes)} ميغابايت و${counted(poems, POEMS)}. تأكّد أنه ملف ديوانك.`,
  notUtf8: 'تعذّرت قراءة حروف الملف. احفظه نصًّا عاديًا بترميز UTF-8 ثم أعد المحاولة.',
  noPoems: 'لم نجد قصائد في هذا الملف. اختر ملفًا صدّرته من وَتَد، تبدأ كلّ قصيدة فيه بسطر «قصيدة:».',
  poemTooLong: (line: number) =>
    `لم نستورد شيئًا: القصيدة التي في السطر ${arabicDigits(line)} أطول مما نحفظه. قسّمها ثم أعد المحاولة.`,
  lineTooLong: (line: number) =>
    `لم نستورد شيئًا: السطر ${arabicDigits(line)} أطول من أن يكون بيتًا. قسّمه ثم أعد المحاولة.`,
};
