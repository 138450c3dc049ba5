export const COMMON = {
  appName: 'وَتَد',
  back: 'رجوع',
  close: 'إغلاق',
  cancel: 'إلغاء',
  retry: 'أعد المحاولة',
  loading: 'جارٍ التحميل',
  copied: 'تمّ النسخ',
  copyFailed: 'تعذّر النسخ',
  increase: (what: string) => `زيادة ${what}`,
  decrease: (what: string) => `إنقاص ${what}`,
  actionFailed:
    'تعذّر إتمام العملية، ولم يُخصم من رصيدك شيء. تأكّد من وجود مساحة في جهازك ثم أعد المحاولة.',
  saveFailed: 'تعذّر الحفظ. أفرغ بعض المساحة في جهازك ثم أعد المحاولة.',
  recentNotKept: 'تعذّر حفظ النتيجة للرجوع إليها لاحقًا.',
};

export const SHELL = {
  crashTitle: 'حدث خطأ غير متوقّع',
  crashHint: 'قصائدك المحفوظة ورصيدك في أمان.',
  notFoundHeader: 'صفحة غير موجودة',
  notFoundTitle: 'لم نجد هذه الصفحة',
  notFoundHint: 'ربما تغيّر الرابط أو حُذف ما كان فيه.',
  goHome: 'إلى الرئيسية',
};

export const MODE_NAMES = { classical: 'فصيح', vernacular: 'عامّي' };

export const LEAVING = {
  title: 'أتترك ما كتبت؟',
  message: 'لم يُحفظ هذا النص، وسيضيع إن خرجت.',
  confirmLabel: 'اتركه واخرج',
};
