import type { Billing } from '../purchases/ports';

/** Until StoreKit and Play Billing are bound here (see docs/releasing.md), nothing is for sale. */
export const billing: Billing = {
  listPacks: async () => [],
  buy: async () => ({ error: 'unavailable' }),
  pendingRef: async () => null,
  finish: () => Promise.reject(new Error('Store billing is not bound')),
};
