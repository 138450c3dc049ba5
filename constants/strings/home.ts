import { arabicDigits, counted, POEMS } from './numbers';

export const HOME = {
  meter: { title: 'وزن الشعر', hint: 'اكتب بيتك لتعرف بحره وموضع كسره' },
  morphology: { title: 'الصرف', hint: 'جذر الكلمة ووزنها' },
  versify: { title: 'نظم النثر', hint: 'من كلامك إلى بيت' },
  poems: {
    title: 'قصائدي',
    hint: (count: number) => (count > 0 ? counted(count, POEMS) : 'اكتبها واحفظها'),
  },
  display: { title: 'عرض الأبيات', hint: 'بيتًا بعد بيت' },
  verseOfTheDay: 'بيت اليوم',
  unreadableRecords: (count: number) =>
    `تعذّرت قراءة بعض بياناتك المحفوظة (العدد: ${arabicDigits(count)}). احتفظنا بها كما هي في جهازك، وما سواها سليم.`,
};
