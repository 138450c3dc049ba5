import { arabicDigits, COMMANDS, counted, countedOblique, VERSES } from './numbers';

const LETTER_NAMES: Record<string, string> = {
  ء: 'الهمزة',
  ا: 'الألف',
  ب: 'الباء',
  ت: 'التاء',
  ث: 'الثاء',
  ج: 'الجيم',
  ح: 'الحاء',
  خ: 'الخاء',
  د: 'الدال',
  ذ: 'الذال',
  ر: 'الراء',
  ز: 'الزاي',
  س: 'السين',
  ش: 'الشين',
  ص: 'الصاد',
  ض: 'الضاد',
  ط: 'الطاء',
  ظ: 'الظاء',
  ع: 'العين',
  غ: 'الغين',
  ف: 'الفاء',
  ق: 'القاف',
  ك: 'الكاف',
  ل: 'اللام',
  م: 'الميم',
  ن: 'النون',
  ه: 'الهاء',
  و: 'الواو',
  ي: 'الياء',
};

const named = (letter: string) => LETTER_NAMES[letter] ?? `«${letter}»`;

export const POEM_SCAN = {
  scan: 'زِن القصيدة',
  scanChanged: 'زِن ما تغيّر',
  askTitle: 'وزن القصيدة',
  askChangedTitle: 'وزن ما تغيّر',
  cost: (verseCount: number, cost: number) =>
    `سنزن ${verseCount === 1 ? 'بيتًا واحدًا' : countedOblique(verseCount, VERSES)}، والتكلفة ${counted(cost, COMMANDS)} على الأكثر.\nلكلّ شطر جديد أمر، وما لم نعرف بحره فلا نخصم عنه شيئًا.`,
  confirm: (cost: number) => `ابدأ (${counted(cost, COMMANDS)})`,
  working: 'نزن الأبيات…',
  cancelled: 'أُلغي الوزن، ولم يُخصم شيء',
  nothingWritten: 'اكتب بيتًا بالعربية لنزنه',
  nothingChanged: 'لم يتغيّر بيت منذ آخر وزن',
  unrecognised:
    'لم نتعرّف على بحر القصيدة، ولم يُخصم شيء. راجع كلماتها، أو اختر البحر الذي قصدته لنزنها عليه.',
  meterChanged: (name: string) => `أبياتها على ${name}، فجعلناه بحرها`,

  rawi: (rawi: string | null, sadrRawi: string | null) =>
    (rawi ? `رويّها ${named(rawi)}` : 'متعدّدة القوافي') +
    (sadrRawi ? `، ورويّ صدورها ${named(sadrRawi)}` : ''),
  findings: {
    sound: 'موزون',
    counted: 'يُعدّ بالمقاطع',
    broken: 'مكسور',
    unrecognised: 'خارج البحر',
    strayRhyme: 'خالف الرويّ',
    unscannable: 'تعذّر وزنه',
    waiting: 'لم يُوزن بعد',
  },
  count: (finding: string, count: number) => `${finding}: ${arabicDigits(count)}`,

  openMark: (verdict: string, verse: string) => `${verdict}: افتح تقطيع ${verse}`,
  brokenAt: (halves: string[], word: string | null) =>
    `كسر في ${halves.join(' و')}${word ? ` عند «${word}»` : ''}`,
  syllables: (counts: number[]) => `عدد مقاطعه: ${counts.map(arabicDigits).join(' و')}`,
  qafiya: 'القافية',
  verseRawi: (rawi: string) => `الرويّ ${named(rawi)}`,
  strays: (rawi: string, kept: string) => `رويّه ${named(rawi)}، ورويّ القصيدة ${named(kept)}`,
  sadrStrays: (rawi: string, kept: string) => `رويّ صدره ${named(rawi)}، ورويّ الصدور ${named(kept)}`,
};
