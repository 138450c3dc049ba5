import { MAX_HEMISTICH_LENGTH, type HemistichProblem } from '../../engine/text/hemistich';
import * as marks from '../../engine/text/marks';
import { arabicDigits, percent } from './numbers';

export const HALF_NAMES = { sadr: 'الصدر', ajuz: 'العجز' };

export const HEMISTICH_PROBLEMS: Record<HemistichProblem, string> = {
  empty: 'اكتب شطرًا لنزنه.',
  tooShort: 'الشطر قصير: اكتب حرفين على الأقل.',
  tooLong: `الشطر طويل: حدّه ${arabicDigits(MAX_HEMISTICH_LENGTH)} حرفًا.`,
  latin: 'نص عربي فقط: احذف الحروف اللاتينية.',
  digits: 'نص عربي فقط: اكتب الأعداد بالحروف.',
  symbols: 'نص عربي فقط: احذف الرموز والحروف غير العربية.',
};

export const MARK_NAMES = {
  [marks.FATHA]: 'فتحة',
  [marks.DAMMA]: 'ضمّة',
  [marks.KASRA]: 'كسرة',
  [marks.SUKUN]: 'سكون',
  [marks.SHADDA]: 'شدّة',
  [marks.FATHATAN]: 'تنوين الفتح',
  [marks.DAMMATAN]: 'تنوين الضم',
  [marks.KASRATAN]: 'تنوين الكسر',
};

export const METER = {
  title: 'وزن الشعر',
  mode: 'نوع الشعر',
  placeholders: { sadr: 'الشطر الأول', ajuz: 'الشطر الثاني، إن شئت' },
  vowelKeys: 'الحركات',
  picker: 'البحر',
  pickerTitle: 'اختر البحر',
  automatic: 'تلقائي',
  automaticHint: 'نختار البحر الأوفق لكلامك',
  scanVerse: 'زِن البيت',
  scanHemistich: 'زِن الشطر',

  introTitle: 'لا حاجة إلى التشكيل',
  introHint: 'اكتب كما تكتب عادةً، وما تضعه من حركات نلتزم به.',
  tryExample: 'جرّب هذا البيت',
  recents: 'آخر ما وزنت، ويُفتح مجانًا',
  recentVerdict: (meter: string, isSound: boolean) => `${meter} · ${isSound ? 'موزون' : 'مكسور'}`,

  stale: 'النتيجة أدناه لما قبل التعديل. زِن البيت من جديد لتحديثها.',
  suggestionApplied: 'وضعنا الاقتراح مكان الشطر. زِن البيت لتتحقّق منه.',
  textReplaced: 'وضعنا البيت مكان ما كتبت',
  undo: 'تراجع',
  sound: (confidence: number) => `موزون ${percent(confidence)}`,
  broken: (confidence: number) => `مكسور ${percent(confidence)}`,
  brokenFoot: 'كسر',
  footNeeds: (name: string, pattern: string) => `يطلب البحر هنا ${name}، وإيقاعها ${pattern}`,
  footIsWhole: (name: string) => `${name}: تفعيلة سالمة لم يدخلها تغيير.`,
  footChanged: (base: string, name: string) => `أصلها ${base} فصارت ${name}`,
  unrecognised: 'لم نتعرّف على البحر',
  nearest: (name: string) => `أقرب البحور إليه: ${name}. راجع كلماته، أو ضع حركات تبيّن نطقك.`,
  farFromPinned: (name: string) => `هذا الشطر بعيد عن وزن ${name}. جرّب بحرًا آخر، أو «تلقائي».`,
  syllables: ({ count, usual }: { count: number; usual: number }) =>
    `عدد مقاطعه ${arabicDigits(count)}، والمعتاد ${arabicDigits(usual)}.`,
  syllablesNote: 'يُعدّ هذا الفن بالمقاطع ويضبطه الغناء، فلا نحكم فيه بكسر.',
  notCharged: 'لا نخصم شيئًا عن شطر لم نعرف بحره.',

  tapHint: 'المس كلمة لتغيّر قراءتها، أو تفعيلة لتعرف ما دخلها.',
  unusual: (words: string[]) => `استقام الوزن على قراءة ${words.map((w) => `«${w}»`).join(' و')}.`,
  readingsTitle: (word: string) => `قراءات «${word}»`,
  readingsAreFree: 'اختر ما تنطقه لنعيد الوزن عليه مجانًا.',
  noOtherReadings: 'لا نعرف لهذه الكلمة قراءة أخرى تغيّر وزنها.',

  qafiya: (qafiya: string) => `القافية «${qafiya}»`,
  tasri: 'بيت مصرَّع',
  tadwir: 'بيت مدوَّر',
  alsoFits: 'يستقيم على غير هذا البحر أيضًا، والتبديل مجاني:',
  otherMode: { classical: 'يبدو أن هذا شعر فصيح.', vernacular: 'يبدو أن هذا شعر عامّي.' },
  switchMode: { classical: 'زِنه فصيحًا', vernacular: 'زِنه عامّيًا' },
  goToMode: { classical: 'انتقل إلى الفصيح', vernacular: 'انتقل إلى العامّي' },
  free: 'مجانًا',
  saveToPoem: 'احفظ في قصيدة',
  writeBack: 'اعتمد التعديل في القصيدة',
  writtenBack: 'عُدِّل البيت في القصيدة',
  verseMissing: 'لم نجد هذا البيت في القصيدة',
};
