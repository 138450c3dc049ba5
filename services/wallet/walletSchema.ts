import { z } from 'zod';

export const PAID_ACTIONS = ['scan', 'morph', 'generate', 'render'] as const;

export const ledgerEntrySchema = z.object({
  id: z.string(),
  type: z.enum(['grant', 'spend', 'purchase']),
  amount: z.int().positive(),
  action: z.enum(PAID_ACTIONS).nullable(),
  paymentRef: z.string().nullable(),
  /** Tells payments apart even where `paymentRef` had to be cut short. */
  paymentHash: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export const walletSchema = z.object({
  deviceId: z.string(),
  initialGrantDone: z.literal(true),
  balance: z.int().nonnegative(),
  /** The number of `lastEntry`'s row in the ledger. */
  seq: z.int().positive(),
  lastEntry: ledgerEntrySchema,
  recentRefs: z.array(z.string()),
});

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export type PaidAction = (typeof PAID_ACTIONS)[number];
export type WalletState = z.infer<typeof walletSchema>;

export function balanceChange({ type, amount }: LedgerEntry): number {
  return type === 'spend' ? -amount : amount;
}
