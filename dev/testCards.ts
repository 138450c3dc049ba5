import { productIdOf } from '../services/purchases/catalogue';
import type { StorePurchase } from './server/storePurchase';

/** How the confirmation of a test payment goes. */
export type TestCard = 'confirms' | 'refuses' | 'stalls' | 'pends';

/** Just under the app's timeout: the first confirmation hangs and the retry succeeds. */
const STALL_MS = 9000;
export const PENDING_MS = 30_000;

/**
 * A test payment's token describes the purchase. The stand-in stores then need no memory, and
 * agree with the app across reloads and restarts.
 */
export function testPaymentRef(card: TestCard, quantity: number, deviceId: string): string {
  const nonce = Math.random().toString(36).slice(2);
  return `google:${['test', card, productIdOf(quantity), deviceId, Date.now(), nonce].join('.')}`;
}

export async function findTestPurchase(token: string): Promise<StorePurchase | undefined> {
  const [prefix, card, productId, deviceId, paidAt] = token.split('.');
  if (prefix !== 'test') return undefined;
  const age = Date.now() - Number(paidAt);
  const purchase = { productId, deviceId, isTest: true };
  if (card === 'refuses') return { ...purchase, state: 'refunded' };
  if (card === 'pends' && age < PENDING_MS) return { ...purchase, state: 'pending' };
  if (card === 'stalls' && age < STALL_MS) return new Promise(() => {});
  return purchase;
}
