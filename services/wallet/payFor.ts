import { LowBalanceError, type Wallet } from './wallet';
import type { PaidAction } from './walletSchema';

/** What some work produced, and how many commands that earned: none for a failure. */
export interface Earned<Result> {
  result: Result;
  charge: number;
}

export type PaidWork<Result> = () => Earned<Result> | Promise<Earned<Result>>;

/** Checks the balance, does the work, and spends only what it earned, up to the stated cost. */
export async function payFor<Result>(
  wallet: Wallet,
  action: PaidAction,
  cost: number,
  work: PaidWork<Result>,
): Promise<Result> {
  if ((await wallet.open()).balance < cost) throw new LowBalanceError();
  const { result, charge } = await work();
  const amount = Math.min(charge, cost);
  if (amount > 0) await wallet.spend(action, amount);
  return result;
}
