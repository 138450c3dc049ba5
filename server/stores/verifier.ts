import type { Reason } from '../../services/purchases/confirmation';

interface PaidPurchase {
  productId: string;
  quantity: number;
  /** The device id given to the store at purchase. A purchase made outside the app has none. */
  deviceId: string | undefined;
  isTest: boolean;
}

export type Verdict = PaidPurchase | { reason: Reason };

/** Asks one store about a purchase. Rejects whenever the store gave no clear answer. */
export type Verifier = (purchaseId: string) => Promise<Verdict>;

/** A store's unclear answer. The message is logged, so it must hold nothing from the request. */
export class StoreError extends Error {}
