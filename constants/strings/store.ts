import { arabicDigits, COMMANDS, counted, countedOblique, type CountedNoun } from './numbers';

const PAYMENTS: CountedNoun = {
  one: 'دفعة واحدة',
  two: 'دفعتان',
  few: 'دفعات',
  many: 'دفعة',
  other: 'دفعة',
};

const commandsAsObject = (count: number) =>
  countedOblique(count, { ...COMMANDS, one: 'أمرًا واحدًا' });

export const formatPrice = ({ price, currency }: { price: number; currency: string }) =>
  arabicDigits(price.toLocaleString('ar-EG', { style: 'currency', currency }));

export const STORE = {
  title: 'المتجر',
  balance: 'رصيدك',
  needed: (count: number) => `رصيدك لا يكفي: هذه العملية تكلّف ${commandsAsObject(count)}.`,
  packs: 'الباقات',
  custom: 'أو اكتب العدد الذي تريد',
  customExample: 'مثلًا ٣٧',
  terms: 'الأوامر المشتراة لا تُستردّ، ولا تنتقل إلى جهاز آخر، وقد يضيع رصيدك إن حذفت التطبيق.',
  buy: (count?: number) => (count ? `اشترِ ${commandsAsObject(count)}` : 'اشترِ'),
  notOnSale: 'الشراء غير متاح في هذه النسخة',
  notOnSaleHint: 'رصيدك باقٍ، وحفظ القصائد وعرضها لا يكلّفان شيئًا.',
};

export const QUANTITY_FAULTS = {
  notNumber: 'اكتب العدد بالأرقام فقط.',
  fraction: 'اكتب عددًا صحيحًا بلا كسور.',
  belowOne: 'أقلّ ما يُشترى أمر واحد.',
  tooLong: 'هذا العدد أطول من أن يُحسب.',
};

export const REVIEW = {
  title: 'مراجعة الطلب',
  part: (quantity: number, times: number) =>
    counted(quantity, COMMANDS) + (times > 1 ? ` × ${arabicDigits(times)}` : ''),
  total: 'المجموع',
  split: (payments: number) => `يُدفع على ${countedOblique(payments, PAYMENTS)}`,
  splitHint: 'متجر التطبيقات يبيع باقات ثابتة، ولكلّ باقة دفعتها. إن توقّفت بقي لك ما دفعت ثمنه.',
  pay: 'تابع إلى الدفع',
};

export const PROGRESS = {
  paying: { title: 'في انتظار الدفع', hint: 'أكمل الدفع في نافذة متجر التطبيقات.' },
  confirming: { title: 'نتحقّق من دفعتك', hint: 'لحظات وتُضاف الأوامر إلى رصيدك.' },
  payment: (payment: number, payments: number) => arabicDigits(`الدفعة ${payment} من ${payments}`),
};

export const INTERRUPTIONS = {
  offline: 'يلزم الاتصال بالإنترنت لشراء الأوامر.',
  cancelled: 'ألغيت الدفعة، ولم يُخصم ثمنها.',
  declined: 'رفض متجر التطبيقات وسيلة الدفع. جرّب وسيلة أخرى.',
  deferred: 'طلبك ينتظر الموافقة، وستُضاف الأوامر حين يكتمل الدفع.',
  unavailable: 'تعذّر الوصول إلى متجر التطبيقات. أعد المحاولة بعد قليل.',
  walletUnreadable: 'تعذّرت قراءة رصيدك، فلم نبدأ الدفع. أعد المحاولة.',
};

export const WAITS = {
  unconfirmed: {
    title: 'دفعتك في انتظار التأكيد',
    hint: 'لم يصلنا التأكيد بعد. دفعتك محفوظة، وسنعيد المحاولة كلّما فتحت التطبيق، فلا تدفع مرة أخرى.',
  },
  unsaved: {
    title: 'تعذّر حفظ رصيدك الجديد',
    hint: 'دفعتك محفوظة ولن تضيع. أفرغ بعض المساحة في جهازك ثم تحقّق من جديد.',
  },
  payment_pending: {
    title: 'لديك دفعة لم تكتمل',
    hint: 'أكملها في متجر التطبيقات، وستُضاف أوامرها إلى رصيدك.',
  },
};

export const REFUSALS = {
  not_found: 'لم يجد متجر التطبيقات هذه الدفعة.',
  refunded: 'أُلغيت هذه الدفعة أو رُدّ ثمنها.',
  wrong_app: 'هذه الدفعة تخصّ تطبيقًا آخر.',
  wrong_device: 'هذه الدفعة تخصّ جهازًا آخر.',
  unknown_product: 'هذه الدفعة لباقة غير معروفة.',
  invalid_request: 'بيانات هذه الدفعة غير صالحة.',
};

export const OUTCOME = {
  credited: (count: number) => `أضفنا ${commandsAsObject(count)} إلى رصيدك`,
  success: 'تمّ الشراء',
  partial: 'تمّ جزء من طلبك',
  newBalance: 'رصيدك الآن',
  buyRest: (count: number) => `اشترِ الباقي: ${counted(count, COMMANDS)}`,
  done: 'تمّ',
  checkNow: 'تحقّق الآن',
  stillWaiting: 'لا جديد بعد، ودفعتك محفوظة',
  refused: 'لم تُقبل الدفعة',
  refusedAdvice: 'إن خُصم منك ثمنها ولم يُردّ، فاطلب استرداده من متجر التطبيقات.',
  copyReference: 'انسخ رقم العملية',
  backToStore: 'العودة إلى المتجر',
};
