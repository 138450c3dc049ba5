import { hash } from 'node:crypto';

import { sizeOfProduct } from '../services/purchases/catalogue';
import type { ConfirmReply, ConfirmRequest } from '../services/purchases/confirmation';
import type { Database } from './db/database';
import type { PaymentRow } from './db/schema';
import type { Verifier } from './stores/verifier';

export interface Backends {
  database: Database;
  appStore: Verifier;
  googlePlay: Verifier;
}

/**
 * Decides what a payment earns. A recorded payment is answered from the database alone, so its
 * device gets the same answer whatever the store says later. Rejects if nothing could be decided.
 */
export async function confirmPayment(
  { paymentRef, deviceId }: ConfirmRequest,
  { database, appStore, googlePlay }: Backends,
): Promise<ConfirmReply> {
  const refHash = hash('sha256', paymentRef);
  const deviceHash = hash('sha256', deviceId);
  const replyFrom = (row: PaymentRow): ConfirmReply =>
    row.deviceHash === deviceHash
      ? { ok: true, credited: row.credited }
      : { ok: false, reason: 'wrong_device' };

  const recorded = await database.findPayment(refHash);
  if (recorded) return replyFrom(recorded);

  const verify = paymentRef.startsWith('apple:') ? appStore : googlePlay;
  const verdict = await verify(paymentRef.slice(paymentRef.indexOf(':') + 1));
  if ('reason' in verdict) return { ok: false, reason: verdict.reason };
  if (verdict.deviceId && verdict.deviceId.toLowerCase() !== deviceId) {
    return { ok: false, reason: 'wrong_device' };
  }
  const size = sizeOfProduct(verdict.productId);
  if (!size) return { ok: false, reason: 'unknown_product' };

  const credited = size * verdict.quantity;
  return replyFrom(
    await database.recordPayment({ refHash, deviceHash, credited, isTest: verdict.isTest }),
  );
}
