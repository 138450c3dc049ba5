import type { Pack } from './ports';

export interface Order {
  quantity: number;
  /** Largest first. Each pack is paid for `count` times. */
  parts: { pack: Pack; count: number }[];
  payments: number;
  price: number;
  currency: string;
}

/** Splits a quantity over the store's packs. Null if they cannot add up to it. */
export function planOrder(quantity: number, packs: Pack[]): Order | null {
  const parts: Order['parts'] = [];
  let rest = quantity;
  for (const pack of [...packs].sort((a, b) => b.quantity - a.quantity)) {
    const remainder = rest % pack.quantity;
    if (remainder < rest) parts.push({ pack, count: (rest - remainder) / pack.quantity });
    rest = remainder;
  }
  if (rest > 0) return null;
  return {
    quantity,
    parts,
    payments: parts.reduce((sum, { count }) => sum + count, 0),
    price: parts.reduce((sum, { pack, count }) => sum + pack.price * count, 0),
    currency: parts[0].pack.currency,
  };
}
