import type { Arrangement, Direction, FaceId, FrameId, OrnamentId } from '../lookIds';
import { percent } from './numbers';

export const LOOKS = {
  tools: 'أدوات التنسيق',
  tabs: {
    looks: 'المظهر',
    font: 'الخط',
    color: 'اللون',
    background: 'الخلفية',
    ornament: 'الزخرفة',
  },
  sampleWord: 'قَصِيد',
  percent,
  unreadableTitle: 'تعذّرت قراءة اختياراتك',
  unreadableHint: 'لم يُحذف شيء منها. أعد المحاولة بعد قليل.',
  faceFailed: 'تعذّر تحميل هذا الخط. اختر خطًّا آخر.',
  photoLost: 'تعذّر فتح صورة الخلفية. اختر صورة أو خلفية أخرى.',

  ready: 'مظاهر جاهزة',
  own: 'مظاهري',
  saveOwn: 'احفظ مظهري',
  save: 'حفظ',
  saved: 'حُفظ في «مظاهري»',
  name: 'اسم المظهر',
  nameFaults: {
    empty: 'اكتب اسمًا للمظهر.',
    tooLong: 'الاسم طويل. اختصره إلى ٢٤ حرفًا.',
    taken: 'عندك مظهر بهذا الاسم.',
  },
  rename: 'غيّر الاسم',
  remove: 'احذف المظهر',
  removeTitle: (name: string) => `حذف «${name}»؟`,
  removeMessage: 'يُحذف من مظاهرك، ويبقى ما نسّقته به كما هو.',
  confirmRemove: 'احذف',
  reset: 'استعد المظهر الأصلي',
  wasReset: 'عاد المظهر الأصلي',
  wasReplaced: 'تغيّر المظهر',
  undo: 'تراجع',

  face: 'نوع الخط',
  size: 'حجم الخط',
  marks: 'التشكيل',
  marksShown: 'ظاهر',
  marksHidden: 'مخفيّ',
  arrangement: 'ترتيب الشطرين',

  textColor: 'لون النص',
  automatic: 'تلقائي',
  automaticHint: 'يتبدّل مع الخلفية ليبقى النص واضحًا.',
  hardToRead: 'لون النص لا يتّضح على هذه الخلفية.',
  mend: 'أصلح اللون',
  mix: 'لون آخر',
  recentColors: 'ألوانك الأخيرة',
  colorCode: (hex: string) => `اللون ${hex.slice(1)}`,
  hue: 'الدرجة',
  saturation: 'التشبّع',
  lightness: 'الإضاءة',
  hex: 'الرمز',
  badHex: 'اكتب ستّ خانات من الأرقام والحروف A إلى F، مثل C9A02A.',

  backgroundKind: 'نوع الخلفية',
  backgroundKinds: { color: 'لون', gradient: 'تدرّج', photo: 'صورة' },
  groundColor: 'لون الخلفية',
  readyGradients: 'تدرّجات جاهزة',
  ownGradient: 'تدرّج من لونين',
  gradientEnds: { from: 'اللون الأول', to: 'اللون الثاني' },
  direction: 'اتجاه التدرّج',

  pickPhoto: 'اختر من صورك',
  changePhoto: 'غيّر الصورة',
  photoHint: 'تُحفظ نسخة منها داخل وَتَد، فتبقى وإن حذفت الأصل.',
  dragHint: 'اسحب الصورة في المعاينة لتحريكها.',
  photosDenied: 'لم تأذن بفتح صورك، فالمتاح ألوان وتدرّجات. يمكنك منح الإذن من إعدادات الجهاز.',
  photoFailed: 'تعذّرت إضافة الصورة. جرّب صورة أخرى، وتأكّد من وجود مساحة في جهازك.',
  photoControls: { zoom: 'التكبير', dim: 'التعتيم', blur: 'التمويه', x: 'أفقيًّا', y: 'رأسيًّا' },

  ornamentParts: { ornament: 'النقش', frame: 'الإطار', tint: 'لونهما' },
  noOrnament: 'بلا نقش',
  noFrame: 'بلا إطار',
  tint: 'لون الزخرفة',
};

export const FACE_NAMES: Record<FaceId, string> = {
  amiri: 'أميري',
  ruqaa: 'رقعة',
  kufi: 'كوفي',
  nastaliq: 'نستعليق',
  scheherazade: 'شهرزاد',
  rakkas: 'رقّاص',
  naskh: 'نسخ',
  lateef: 'لطيف',
  cairo: 'القاهرة',
  tajawal: 'تجوال',
  plex: 'بلكس',
};

export const ORNAMENT_NAMES: Record<OrnamentId, string> = {
  girih: 'طبق نجمي',
  zellij: 'زليج',
  arabesque: 'توريق',
  mashrabiya: 'مشربية',
  shamsa: 'شمسة',
  sadu: 'سدو',
  stars: 'نجوم',
  dunes: 'رمال',
  waves: 'موج',
  laid: 'ورق',
  vellum: 'رَقّ',
  marbled: 'مجزَّع',
};

export const FRAME_NAMES: Record<FrameId, string> = {
  ruled: 'جدول',
  illuminated: 'مذهَّب',
  mihrab: 'محراب',
  lobed: 'قوس',
  cartouche: 'لوح',
  corners: 'أركان',
  pearls: 'لآلئ',
  parapet: 'شُرَف',
};

export const ARRANGEMENT_NAMES: Record<Arrangement, string> = {
  stacked: 'متتاليان',
  staggered: 'متدرّجان',
  columns: 'متقابلان',
};

export const DIRECTION_NAMES: Record<Direction, string> = {
  down: 'رأسي',
  slant: 'مائل',
  across: 'أفقي',
  radial: 'دائري',
};
