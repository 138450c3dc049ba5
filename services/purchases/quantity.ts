import { westernDigits } from '../../constants/strings/numbers';

type ParsedQuantity =
  | { quantity: number; fault?: never }
  | { quantity?: never; fault: 'notNumber' | 'fraction' | 'belowOne' | 'tooLong' };

const LONGEST_TEXT = 64;
const GROUPED_IN_THOUSANDS = /^[1-9]\d{0,2}([,،٬ ]\d{3})+$/;

/** A number of commands as someone typed or pasted it. */
export function parseQuantity(typed: string): ParsedQuantity {
  if (typed.length > LONGEST_TEXT) return { fault: 'tooLong' };
  const text = westernDigits(typed.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .trim();
  const digits = GROUPED_IN_THOUSANDS.test(text) ? text.replace(/\D/g, '') : text;
  if (/^[-−]\d/.test(digits)) return { fault: 'belowOne' };
  if (/^\d*[.,،٫/⁄]\d*$/.test(digits)) return { fault: 'fraction' };
  if (!/^\d+$/.test(digits)) return { fault: 'notNumber' };

  const quantity = Number(digits);
  if (quantity === 0) return { fault: 'belowOne' };
  return Number.isSafeInteger(quantity) ? { quantity } : { fault: 'tooLong' };
}
