import { Mutex } from 'async-mutex';

import { createObservable, type Observable } from '../observable';
import type { Services } from '../ports';
import type { Records } from '../storage/records';
import { decodeRecord, encodeRecord } from '../storage/schema';
import { ledgerRowId, readLedger, type LedgerPage } from './ledger';
import { balanceChange, type LedgerEntry, type PaidAction, type WalletState } from './walletSchema';

export const INITIAL_GRANT = 80;

const VAULT_KEY = 'wallet';
// These three keep the wallet under the 2,048 bytes that some iOS keychains accept.
const RECENT_REFS = 20;
const HASH_LENGTH = 20;
const MAX_REF_LENGTH = 512;

export class LowBalanceError extends Error {}

export type WalletStatus = { phase: 'opening' | 'unreadable' } | { phase: 'open'; balance: number };

/** The one place where commands are granted, spent and credited. docs/storage.md has the protocol. */
export interface Wallet {
  status: Observable<WalletStatus>;
  /** Reads the wallet, making the first grant if there is none. May be retried after a failure. */
  open(): Promise<Pick<WalletState, 'balance' | 'deviceId'>>;
  spend(action: PaidAction, amount: number): Promise<void>;
  /** Credits a confirmed payment once, however often it is called. */
  credit(paymentRef: string, amount: number): Promise<void>;
  ledger(): Promise<LedgerPage>;
}

const purchaseId = (deviceId: string, paymentHash: string) => `${deviceId}:${paymentHash}`;

function withEntry(state: WalletState, entry: LedgerEntry): WalletState {
  const refs = entry.paymentHash ? [...state.recentRefs, entry.paymentHash] : state.recentRefs;
  return {
    ...state,
    balance: state.balance + balanceChange(entry),
    seq: state.seq + 1,
    lastEntry: entry,
    recentRefs: refs.slice(-RECENT_REFS),
  };
}

export function createWallet(
  { vault, crypto }: Pick<Services, 'vault' | 'crypto'>,
  records: Records,
): Wallet {
  const status = createObservable<WalletStatus>({ phase: 'opening' });
  const changes = new Mutex();
  let current: WalletState | null = null;

  const newEntry = (fields: Pick<LedgerEntry, 'type' | 'amount'> & Partial<LedgerEntry>) => ({
    id: crypto.randomId(),
    action: null,
    paymentRef: null,
    paymentHash: null,
    createdAt: new Date().toISOString(),
    ...fields,
  });

  async function writeLastRow({ lastEntry, deviceId, seq }: WalletState) {
    await records.write('ledger', lastEntry, ledgerRowId(deviceId, seq));
    if (lastEntry.paymentHash) {
      await records.write('purchaseRow', seq, purchaseId(deviceId, lastEntry.paymentHash));
    }
  }

  async function adopt(state: WalletState) {
    current = state;
    status.set({ phase: 'open', balance: state.balance });
    // The wallet holds this entry, so a row that fails here is written before the next change.
    await writeLastRow(state).catch(() => {});
    return state;
  }

  async function commit(state: WalletState) {
    await vault.write(VAULT_KEY, encodeRecord('wallet', state));
    return adopt(state);
  }

  async function append(state: WalletState, entry: LedgerEntry) {
    await writeLastRow(state);
    await commit(withEntry(state, entry));
  }

  /** Android can lose a secure write silently; the rows written after it bring it back. */
  async function withLaterRows(state: WalletState): Promise<WalletState> {
    const next = await records.read('ledger', ledgerRowId(state.deviceId, state.seq + 1));
    return next ? withLaterRows(withEntry(state, next)) : state;
  }

  async function load() {
    const text = await vault.read(VAULT_KEY);
    if (text === null) {
      return commit({
        deviceId: crypto.randomId(),
        initialGrantDone: true,
        balance: INITIAL_GRANT,
        seq: 1,
        lastEntry: newEntry({ type: 'grant', amount: INITIAL_GRANT }),
        recentRefs: [],
      });
    }
    const stored = decodeRecord('wallet', text);
    const mended = await withLaterRows(stored);
    return mended === stored ? adopt(stored) : commit(mended);
  }

  function inTurn<Result>(task: (state: WalletState) => Promise<Result> | Result) {
    return changes.runExclusive(async () => {
      try {
        current ??= await load();
      } catch (error) {
        status.set({ phase: 'unreadable' });
        throw error;
      }
      return task(current);
    });
  }

  return {
    status,
    open: () => inTurn(({ balance, deviceId }) => ({ balance, deviceId })),
    ledger: () => inTurn((state) => readLedger(records, state)),
    spend: (action, amount) =>
      inTurn((state) => {
        if (amount > state.balance) throw new LowBalanceError();
        return append(state, newEntry({ type: 'spend', amount, action }));
      }),
    credit: (ref, amount) =>
      inTurn(async (state) => {
        const paymentHash = (await crypto.sha256(ref)).slice(0, HASH_LENGTH);
        if (state.recentRefs.includes(paymentHash)) return;
        if (await records.read('purchaseRow', purchaseId(state.deviceId, paymentHash))) return;
        const paymentRef = ref.slice(0, MAX_REF_LENGTH);
        await append(state, newEntry({ type: 'purchase', amount, paymentRef, paymentHash }));
      }),
  };
}
