/** What a stand-in store knows about one purchase. */
export interface StorePurchase {
  productId: string;
  state?: 'pending' | 'refunded';
  quantity?: number;
  /** Units refunded while the purchase itself stands. Google Play only. */
  refundedQuantity?: number;
  deviceId?: string;
  /** The bundle id or package name, if it is not this app's. */
  otherApp?: string;
  isTest?: boolean;
}

/** An answer to send as it is. */
interface StoreFailure {
  status: number;
  body?: object;
}

type StoreEntry = StorePurchase | StoreFailure | undefined;

/** Finds a purchase by its transaction id or token. The store hangs while the promise does. */
export type FindPurchase = (id: string) => StoreEntry | Promise<StoreEntry>;

export const STAND_IN_APP_ID = 'test.watad';
