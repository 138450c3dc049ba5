import type { AnalysisProblem } from '../../engine/words/analyser';
import { MOST_WORD_LETTERS } from '../../engine/words/checkWord';
import { arabicDigits } from './numbers';

export const MORPHOLOGY = {
  title: 'الصرف',
  word: 'الكلمة',
  placeholder: 'اكتب كلمة',
  analyse: 'حلّل',
  free: 'مجانًا',
  emptyTitle: 'من أين جاءت الكلمة؟',
  emptyHint: 'اكتب كلمة لتعرف جذرها ووزنها ومعناها. شكّلها إن شئت لتحدّد ما تقصده.',
  examples: ['استغفر', 'ميزان', 'قالوا'],
  tabs: 'التحليلات المحتملة',
  root: 'الجذر',
  noRoot: 'لا جذر لها',
  pattern: 'الوزن',
  pos: 'النوع',
  prefixes: 'السوابق',
  augments: 'حروف الزيادة',
  suffixes: 'اللواحق',
  none: 'لا يوجد',
  meaning: 'المعنى والاشتقاق',
  approximate: 'معنى تقريبي، مأخوذ من أصل الكلمة وصيغتها.',
  noMeaning: 'كلمة نادرة، ليس في معجم التطبيق معنى لها ولا لجذرها.',
  recents: 'كلمات حلّلتها',
  recentsAreFree: 'تُفتح مجانًا',
};

export const WORD_PROBLEMS: Record<AnalysisProblem, string> = {
  empty: 'اكتب كلمة لتحليلها.',
  notArabic: 'نص عربي فقط، بلا حروف لاتينية أو أرقام أو رموز.',
  manyWords: 'اكتب كلمة واحدة فقط، بلا مسافات.',
  tooShort: 'الكلمة قصيرة: أقلّها حرفان.',
  tooLong: `الكلمة طويلة: أكثرها ${arabicDigits(MOST_WORD_LETTERS)} حرفًا.`,
  unknown: 'لم نعرف هذه الكلمة، ولم يُخصم شيء. راجع إملاءها، فقد تكون عامية أو أعجمية.',
  wrongMarks: 'لا نعرف الكلمة بهذا التشكيل، ولم يُخصم شيء. راجع الحركات أو احذفها.',
};
