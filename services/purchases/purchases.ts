import { Mutex } from 'async-mutex';

import { createObservable, type Observable } from '../observable';
import type { Services } from '../ports';
import type { Wallet } from '../wallet/wallet';
import type { Refusal } from './confirmation';
import type { Order } from './order';
import type { BillingError } from './ports';
import { createSettlement, type Settled, type Wait } from './settlement';

/** Why an order stopped before a payment. */
export type Interruption = BillingError | 'walletUnreadable';

export interface OrderProgress {
  step: 'paying' | 'confirming';
  /** From 1 to `payments`. */
  payment: number;
  payments: number;
}

export interface PurchaseState {
  progress: OrderProgress | null;
  /** Earlier payments are being tried again. */
  isResuming: boolean;
  waiting: { reason: Wait; paymentRef: string } | null;
  credited: number;
  /** The commands of the last order that were never paid for. */
  unpaid: number;
  interruption: Interruption | null;
  refused: { reason: Refusal; paymentRef: string } | null;
}

export interface Purchases {
  state: Observable<PurchaseState>;
  /** Takes each payment in turn and stops at the first that is not credited. */
  buy(order: Order): Promise<void>;
  /** Tries again every payment that is not settled. */
  resume(): Promise<void>;
  /** Clears the news once it has been seen. A waiting payment stays. */
  dismiss(): void;
}

const NO_NEWS = { credited: 0, unpaid: 0, interruption: null, refused: null };

/** Whether money has been taken for commands that have not arrived. */
export const isOwed = (wait?: Wait) => wait === 'unconfirmed' || wait === 'unsaved';

export function createPurchases(
  services: Pick<Services, 'billing' | 'network' | 'paymentServer' | 'vault'>,
  wallet: Wallet,
): Purchases {
  const { billing, network } = services;
  const { settleNew, settleEarlier } = createSettlement(services, wallet);
  const turns = new Mutex();
  const state = createObservable<PurchaseState>({
    progress: null,
    isResuming: false,
    waiting: null,
    ...NO_NEWS,
  });
  const update = (change: Partial<PurchaseState>) => state.set({ ...state.get(), ...change });

  function report(outcomes: Settled[], waiting: PurchaseState['waiting']) {
    let { credited, interruption, refused } = state.get();
    for (const { paymentRef, wait, refusal, ...outcome } of outcomes) {
      credited += outcome.credited;
      if (outcome.credited > 0) interruption = null;
      if (refusal) refused = { reason: refusal, paymentRef };
      if (wait && !isOwed(waiting?.reason)) waiting = { reason: wait, paymentRef };
    }
    update({ credited, interruption, refused, waiting });
  }

  async function payInTurn({ quantity, parts, payments }: Order): Promise<Interruption | null> {
    if (!(await network.isOnline())) return 'offline';
    const device = await wallet.open().catch(() => null);
    if (!device) return 'walletUnreadable';

    report(await settleEarlier(), null);
    // Someone whose earlier payment has only now arrived may not want to pay again.
    const { credited, refused, waiting } = state.get();
    if (credited > 0 || refused || isOwed(waiting?.reason)) return null;

    update({ unpaid: quantity });
    let payment = 0;
    for (const { pack, count } of parts) {
      for (let paid = 0; paid < count; paid++) {
        update({ progress: { step: 'paying', payment: ++payment, payments } });
        const result = await billing.buy(pack.quantity, device.deviceId);
        const unpaid = state.get().unpaid - pack.quantity;
        if ('error' in result) {
          if (result.error === 'deferred') update({ unpaid });
          return result.error;
        }

        update({ progress: { step: 'confirming', payment, payments }, unpaid });
        const settled = await settleNew({ paymentRef: result.paymentRef, quantity: pack.quantity });
        report([settled], state.get().waiting);
        if (settled.wait || settled.refusal) return null;
      }
    }
    return null;
  }

  return {
    state,
    async buy(order) {
      // Set before the first await, so that a double tap opens one payment sheet.
      if (state.get().progress) return;
      update({ ...NO_NEWS, progress: { step: 'paying', payment: 1, payments: order.payments } });
      const interruption = await turns
        .runExclusive(() => payInTurn(order))
        .catch(() => 'unavailable' as const);
      update({ progress: null, interruption });
    },
    async resume() {
      // Closing the payment sheet also counts as a return to the app.
      if (turns.isLocked()) return;
      update({ isResuming: true });
      await turns.runExclusive(async () => report(await settleEarlier(), null));
      update({ isResuming: false });
    },
    dismiss() {
      if (!state.get().progress) update(NO_NEWS);
    },
  };
}
