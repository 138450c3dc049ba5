import type { ConfirmReply, ConfirmRequest } from './confirmation';
import type { Payment } from './paymentSchema';

export interface Pack {
  quantity: number;
  /** In whole units of the currency, such as 4.99. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

/** `deferred`: someone else must approve, and the store has no reference to give yet. */
export type BillingError = 'cancelled' | 'declined' | 'deferred' | 'offline' | 'unavailable';

/** The app store's own billing. docs/releasing.md maps each call to StoreKit and Play Billing. */
export interface Billing {
  /** Empty where nothing can be bought. */
  listPacks(): Promise<Pack[]>;
  /** Opens the payment sheet for one pack, and ties the purchase to this device. */
  buy(
    quantity: number,
    deviceId: string,
  ): Promise<{ paymentRef: string } | { error: BillingError }>;
  /** A purchase that the store holds unfinished, other than those in `except`. */
  pendingRef(except: readonly string[]): Promise<Payment | null>;
  /** Tells the store that the purchase needs nothing more. Safe to repeat. */
  finish(paymentRef: string): Promise<void>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the way to stop listening. */
  onOnline(listener: () => void): () => void;
}

export interface PaymentServer {
  confirm(request: ConfirmRequest, signal: AbortSignal): Promise<ConfirmReply>;
}
