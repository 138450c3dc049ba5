import type { Services } from '../ports';
import { decodeRecord, encodeRecord } from '../storage/schema';
import type { Wallet } from '../wallet/wallet';
import { isRefusal, type ConfirmReply, type ConfirmRequest, type Refusal } from './confirmation';
import type { Payment } from './paymentSchema';

const CONFIRM_TIMEOUT_MS = 10_000;

const VAULT_KEY = 'pendingPayment';

/** Why a payment is kept for another try. `payment_pending` alone has not been charged yet. */
export type Wait = 'payment_pending' | 'unconfirmed' | 'unsaved';

export interface Settled {
  paymentRef: string;
  /** Zero as well for a payment that had been credited before. */
  credited: number;
  wait?: Wait;
  refusal?: Refusal;
}

/**
 * Turns payments into commands: save the reference, confirm, credit, finish, forget. Each step
 * can be repeated, so a payment cut short anywhere is simply settled again from the start.
 */
export function createSettlement(
  { billing, paymentServer, vault }: Pick<Services, 'billing' | 'paymentServer' | 'vault'>,
  wallet: Wallet,
) {
  // The store holds every unfinished payment too, so losing our own note of one loses nothing.
  const remember = (payment: Payment) =>
    vault.write(VAULT_KEY, encodeRecord('pendingPayment', payment)).catch(() => {});
  const recall = () =>
    vault
      .read(VAULT_KEY)
      .then((text) => (text === null ? null : decodeRecord('pendingPayment', text)))
      .catch(() => null);

  async function confirm(request: ConfirmRequest): Promise<ConfirmReply> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), CONFIRM_TIMEOUT_MS);
    try {
      return await paymentServer.confirm(request, timeout.signal);
    } catch {
      return { ok: false, reason: 'unavailable' };
    } finally {
      clearTimeout(timer);
    }
  }

  async function confirmAndCredit(payment: Payment): Promise<Partial<Settled>> {
    const { deviceId } = await wallet.open();
    const reply = await confirm({ ...payment, deviceId });
    if (reply.ok) {
      // The wallet takes calls in order, so no spend can come between these three.
      const [before, , after] = await Promise.all([
        wallet.open(),
        wallet.credit(payment.paymentRef, reply.credited),
        wallet.open(),
      ]);
      return { credited: after.balance - before.balance };
    }
    if (isRefusal(reply.reason)) return { refusal: reply.reason };
    return { wait: reply.reason === 'payment_pending' ? reply.reason : 'unconfirmed' };
  }

  async function close({ paymentRef, refusal }: Settled) {
    // A refused payment that took money stays unfinished: it is tried again, its own device can
    // still claim it, and Play refunds it if nobody does.
    if (!refusal || refusal === 'refunded') await billing.finish(paymentRef);
    if ((await recall())?.paymentRef === paymentRef) await vault.remove(VAULT_KEY);
  }

  async function settle(payment: Payment): Promise<Settled> {
    const outcome = await confirmAndCredit(payment).catch(() => ({ wait: 'unsaved' as const }));
    const settled: Settled = { paymentRef: payment.paymentRef, credited: 0, ...outcome };
    if (!settled.wait) await close(settled).catch(() => {});
    return settled;
  }

  return {
    async settleNew(payment: Payment): Promise<Settled> {
      await remember(payment);
      return settle(payment);
    },

    /** Settles the saved payment, then every other that the store holds unfinished. */
    async settleEarlier(): Promise<Settled[]> {
      const saved = await recall();
      const all = saved ? [await settle(saved)] : [];
      for (;;) {
        const tried = all.map(({ paymentRef }) => paymentRef);
        const payment = await billing.pendingRef(tried).catch(() => null);
        if (!payment) return all;
        // Its refusal has been shown once already, or it is another device's purchase.
        all.push({ ...(await settle(payment)), refusal: undefined });
      }
    },
  };
}
