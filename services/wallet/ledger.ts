import type { Records } from '../storage/records';
import { balanceChange, type LedgerEntry, type WalletState } from './walletSchema';

const PAGE_SIZE = 200;

export const ledgerRowId = (deviceId: string, seq: number) => `${deviceId}:${seq}`;

export interface LedgerPage {
  /** Newest first. */
  entries: LedgerEntry[];
  /** The part of the balance that this page and the newer ones do not explain. */
  carriedOver: number;
  older: (() => Promise<LedgerPage>) | null;
}

/** The newest page of this device's ledger. Rows restored from another device never count. */
export async function readLedger(records: Records, wallet: WalletState): Promise<LedgerPage> {
  const rowIds = (await records.ids('ledger'))
    .map((id) => id.split(':'))
    .filter(([deviceId, seq]) => deviceId === wallet.deviceId && Number(seq) < wallet.seq)
    .map(([, seq]) => Number(seq))
    .sort((a, b) => b - a)
    .map((seq) => ledgerRowId(wallet.deviceId, seq));

  async function readPage(start: number, balance: number): Promise<LedgerPage> {
    const end = start + PAGE_SIZE;
    const rows = await records.readMany('ledger', rowIds.slice(start, end));
    // The newest entry comes from the wallet, since its row may not have been written yet.
    const entries = start === 0 ? [wallet.lastEntry, ...rows] : rows;
    const carriedOver = entries.reduce((rest, entry) => rest - balanceChange(entry), balance);
    const older = end < rowIds.length ? () => readPage(end, carriedOver) : null;
    return { entries, carriedOver, older };
  }

  return readPage(0, wallet.balance);
}
