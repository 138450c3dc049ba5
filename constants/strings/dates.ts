import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { ar } from 'date-fns/locale/ar';

import { arabicDigits } from './numbers';

const inArabic = (date: string, pattern: string) =>
  arabicDigits(format(date, pattern, { locale: ar }));

export function dayName(isoDate: string): string {
  if (isToday(isoDate)) return 'اليوم';
  if (isYesterday(isoDate)) return 'أمس';
  return inArabic(isoDate, isThisYear(isoDate) ? 'd MMMM' : 'd MMMM yyyy');
}

export const clockTime = (isoDate: string) => inArabic(isoDate, 'h:mm a');
