import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useState } from 'react';

import { dayName } from '../../constants/strings/dates';
import { LEDGER } from '../../constants/strings/wallet';
import { useWallet } from '../../contexts/WalletContext';
import { useBalance } from '../../hooks/useBalance';
import type { LedgerPage } from '../../services/wallet/ledger';
import type { LedgerEntry } from '../../services/wallet/walletSchema';

export type LedgerLine =
  | { kind: 'day'; title: string }
  | { kind: 'entry'; entry: LedgerEntry }
  | { kind: 'carriedOver'; amount: number };

interface Listing {
  lines: LedgerLine[];
  lastDate?: string;
  older: LedgerPage['older'];
}

function withPage(listing: Listing | null, { entries, carriedOver, older }: LedgerPage): Listing {
  const lines = [...(listing?.lines ?? [])];
  let lastDate = listing?.lastDate;
  for (const entry of entries) {
    if (!lastDate || !isSameDay(lastDate, entry.createdAt)) {
      lines.push({ kind: 'day', title: dayName(entry.createdAt) });
    }
    lines.push({ kind: 'entry', entry });
    lastDate = entry.createdAt;
  }
  if (!older && carriedOver !== 0) {
    lines.push(
      { kind: 'day', title: LEDGER.earlier },
      { kind: 'carriedOver', amount: carriedOver },
    );
  }
  return { lines, lastDate, older };
}

/** The ledger under day headings, newest first, read a page at a time as the list asks. */
export function useLedgerLines() {
  const wallet = useWallet();
  const balance = useBalance();
  const [listing, setListing] = useState<Listing | null>(null);
  const [hasFailed, setFailed] = useState(false);

  // A new balance means a new entry, as when a waiting payment is confirmed.
  useEffect(() => {
    if (hasFailed) return;
    wallet.ledger().then(
      (page) => setListing(withPage(null, page)),
      () => setFailed(true),
    );
  }, [wallet, balance, hasFailed]);

  function readOlder() {
    listing?.older?.().then(
      (page) => setListing((latest) => (latest === listing ? withPage(listing, page) : latest)),
      () => setFailed(true),
    );
  }

  return { lines: listing?.lines, hasFailed, readOlder, retry: () => setFailed(false) };
}
