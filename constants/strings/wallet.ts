import { COMMANDS, counted } from './numbers';

export const WALLET = {
  badge: (balance: number) => `رصيدك: ${counted(balance, COMMANDS)}. افتح المتجر`,
  badgeUnknown: 'افتح المتجر',
  empty: 'صفر',
  unreadable: 'تعذّرت قراءة رصيدك، ولم نغيّر فيه شيئًا.',
};

export const ACTION_NAMES = {
  scan: 'وزن الشعر',
  morph: 'تحليل كلمة',
  generate: 'نظم النثر',
  render: 'إنشاء صورة',
};

export const LEDGER = {
  title: 'سجلّ الأوامر',
  grant: 'هدية البداية',
  purchase: 'شراء أوامر',
  reference: 'رقم العملية',
  earlier: 'قبل ذلك',
  carriedOver: 'رصيد مُرحَّل',
  carriedOverHint: 'من عمليات لم تعد في السجلّ',
  failedTitle: 'تعذّر فتح السجلّ',
  failedHint: 'رصيدك لم يتغيّر.',
};
