import type { Change, ChangeKind, VersifyProblem } from '../../engine/rewording/types';
import { MAX_PROSE_LENGTH } from '../../engine/rewording/versify/proseLimits';
import { arabicDigits } from './numbers';

const quoted = (text: string) => `«${arabicDigits(text)}»`;

const CHANGE_NAMES: Record<ChangeKind, (from: string, to: string) => string> = {
  mark: (from, to) => `ضبط: ${to} بدل ${from}`,
  added: (_, to) => `زيادة ${to}`,
  dropped: (from) => `حذف ${from}`,
  leftOut: (from) => `ترك ${from}`,
  moved: (_, to) => `تقديم ${to}`,
  form: (from, to) => `صيغة أخرى: ${to} بدل ${from}`,
  synonym: (from, to) => `مرادف: ${to} بدل ${from}`,
};

export const nameChange = ({ kind, from, to }: Change) =>
  CHANGE_NAMES[kind](quoted(from), quoted(to));

export const REPAIRS = {
  title: 'اقتراحات',
  searching: 'نبحث عن صياغة تُقيم الوزن…',
  nothingGood: 'لم نجد صياغة تحفظ معناك وقافيتك.',
  needs: (pattern: string, place: string) => `يطلب البحر إيقاع ${pattern} ${place}.`,
  before: (word: string) => `قبل ${quoted(word)}`,
  after: (word: string) => `بعد ${quoted(word)}`,
  inPlaceOf: (word: string) => `مكان ${quoted(word)}`,
  inPlaceOfPair: (word: string) => `مكان ${quoted(word)} والتي تليها`,
  inFootOf: (word: string) => `في التفعيلة التي فيها ${quoted(word)}`,
};

export const PROSE_PROBLEMS: Record<VersifyProblem, string> = {
  empty: 'اكتب كلامًا بالعربية لننظمه.',
  tooLong: `النص طويل: حدّه ${arabicDigits(MAX_PROSE_LENGTH)} حرف.`,
  latin: 'نص عربي فقط: احذف الحروف اللاتينية.',
  tooShort: 'كلامك أقصر من أن يملأ شطرًا. زِد عليه بضع كلمات، أو اختر بحرًا قصيرًا كالرجز أو المجتث.',
  noFit:
    'جرّب بحرًا آخر أو «تلقائي»، أو اكتب المعنى بجمل فصيحة قصيرة، وشكّل الأسماء واكتب الأعداد بالحروف.',
};

export const VERSIFY = {
  title: 'نظم النثر',
  text: 'كلامك',
  placeholder: 'اكتب بالفصحى ما تريد نظمه',
  counter: (length: number) => `${arabicDigits(length)} من ${arabicDigits(MAX_PROSE_LENGTH)}`,
  versify: 'انظِمه شعرًا',
  free: 'مجانًا',
  working: 'ننظم كلامك…',
  failed: 'لم يستقم النظم، ولم نخصم شيئًا',
  versions: 'الصياغات',
  versionNames: ['الأولى', 'الثانية', 'الثالثة'],
  alone: 'شطر مفرد',
  changes: 'ما غيّرناه ليستقيم الوزن',
  unchanged: 'كلامك موزون كما كتبته.',
  leftOut: (parts: string[]) => `لم يدخل النظم: ${parts.map(quoted).join('، ')}.`,
  copy: 'انسخ',
  save: 'احفظه قصيدة',
  openPoem: 'افتح القصيدة',
  saved: 'حُفظت في قصائدك',
  recents: 'آخر ما نظمت، ويُفتح مجانًا',
  emptyTitle: 'من كلامك إلى بيت',
  emptyHint: 'نقدّم ونؤخّر ونبدّل الكلمة بمرادفها حتى يستقيم الوزن، ونريك ما غيّرناه. جرّب:',
  examples: ['سأعود يومًا إلى قريتي وأزرع أرض جدي', 'أعجبني كلامك ولكن فعلك أحزنني'],
};
