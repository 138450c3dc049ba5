import type { KeyValueStore } from '../services/ports';
import { PACK_SIZES } from '../services/purchases/catalogue';
import type { Payment } from '../services/purchases/paymentSchema';
import type { Billing, BillingError, Pack } from '../services/purchases/ports';
import { testPaymentRef, type TestCard } from './testCards';

const STORAGE_KEY = 'fakeBilling:unfinished';

/** What the buyer does at the payment sheet. */
export type SheetAnswer = { card: TestCard } | { error: BillingError };

/** Made-up prices in riyals, with a floor and a discount for size as real ones would have. */
const packOf = (quantity: number): Pack => ({
  quantity,
  price: Math.ceil(0.2 * quantity ** 0.8) - 0.01,
  currency: 'SAR',
});

/** Like a real store, it remembers unfinished purchases across restarts of the app. */
export function createFakeBilling(
  storage: Pick<KeyValueStore, 'multiGet' | 'setItem'>,
  showSheet: (pack: Pack) => Promise<SheetAnswer>,
): Billing {
  async function unfinishedExcept(refs: readonly string[]) {
    const [[, text]] = await storage.multiGet([STORAGE_KEY]);
    const payments: Payment[] = JSON.parse(text ?? '[]');
    return payments.filter(({ paymentRef }) => !refs.includes(paymentRef));
  }
  const keep = (payments: Payment[]) => storage.setItem(STORAGE_KEY, JSON.stringify(payments));

  return {
    listPacks: async () => PACK_SIZES.map(packOf),
    async buy(quantity, deviceId) {
      const answer = await showSheet(packOf(quantity));
      if ('error' in answer) return answer;
      const paymentRef = testPaymentRef(answer.card, quantity, deviceId);
      await keep([...(await unfinishedExcept([])), { paymentRef, quantity }]);
      return { paymentRef };
    },
    pendingRef: async (except) => (await unfinishedExcept(except))[0] ?? null,
    finish: async (paymentRef) => keep(await unfinishedExcept([paymentRef])),
  };
}
