import { network } from '../services/device/network';
import { PAYMENT_SERVER_URL, paymentServerAt } from '../services/device/paymentServer';
import { createObservable } from '../services/observable';
import type { KeyValueStore, Services } from '../services/ports';
import type { Pack } from '../services/purchases/ports';
import { createFakeBilling, type SheetAnswer } from './billing.fake';
import { createFakePaymentServer } from './paymentServer.fake';

export interface SheetRequest {
  pack: Pack;
  answer(answer: SheetAnswer): void;
}

export const sheetRequest = createObservable<SheetRequest | null>(null);

const showSheet = (pack: Pack) =>
  new Promise<SheetAnswer>((answer) => sheetRequest.set({ pack, answer })).finally(() =>
    sheetRequest.set(null),
  );

/** Payment by test card, confirmed in memory unless a server's address is given. */
export function testPayments(
  storage: KeyValueStore,
  serverUrl = PAYMENT_SERVER_URL,
): Pick<Services, 'billing' | 'network' | 'paymentServer'> {
  return {
    network,
    billing: createFakeBilling(storage, showSheet),
    paymentServer: serverUrl ? paymentServerAt(serverUrl) : createFakePaymentServer(network),
  };
}
