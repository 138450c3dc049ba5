import { sizeOfProduct } from '../services/purchases/catalogue';
import type { ConfirmReply, ConfirmRequest } from '../services/purchases/confirmation';
import type { Network, PaymentServer } from '../services/purchases/ports';
import { findTestPurchase } from './testCards';

async function answer({ paymentRef, deviceId }: ConfirmRequest): Promise<ConfirmReply> {
  const purchase = await findTestPurchase(paymentRef.replace('google:', ''));
  const credited = purchase && sizeOfProduct(purchase.productId);
  if (!credited) return { ok: false, reason: 'not_found' };
  if (purchase.deviceId !== deviceId) return { ok: false, reason: 'wrong_device' };
  if (purchase.state === 'refunded') return { ok: false, reason: 'refunded' };
  if (purchase.state === 'pending') return { ok: false, reason: 'payment_pending' };
  return { ok: true, credited };
}

/** `/payments/confirm` in memory. The test card decides whether it confirms, refuses or hangs. */
export const createFakePaymentServer = (network: Pick<Network, 'isOnline'>): PaymentServer => ({
  async confirm(request, signal) {
    if (!(await network.isOnline())) throw new Error('No connection');
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Timed out')));
      answer(request).then(resolve);
    });
  },
});
