import { CONFIRM_PATH, confirmReplySchema } from '../purchases/confirmation';
import type { PaymentServer } from '../purchases/ports';

/** Set when the app is bundled. */
export const PAYMENT_SERVER_URL = process.env.EXPO_PUBLIC_PAYMENT_SERVER_URL;

export function paymentServerAt(url: string | undefined): PaymentServer {
  return {
    async confirm(request, signal) {
      if (!url) throw new Error('EXPO_PUBLIC_PAYMENT_SERVER_URL was not set');
      const response = await fetch(url.replace(/\/$/, '') + CONFIRM_PATH, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(request),
        credentials: 'omit',
        signal,
      });
      // The body decides, not the status: a proxy's error page must never read as a refusal.
      return confirmReplySchema.parse(await response.json());
    },
  };
}
