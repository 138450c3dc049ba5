import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { Billing, Network, Pack } from '../../services/purchases/ports';

export interface Shelf {
  status: 'loading' | 'ready' | 'offline' | 'unavailable' | 'notOnSale';
  packs: Pack[];
}

const empty = (status: Shelf['status']): Shelf => ({ status, packs: [] });

async function readShelf(billing: Billing, network: Network): Promise<Shelf> {
  if (!(await network.isOnline())) return empty('offline');
  const packs = await billing.listPacks();
  if (packs.length === 0) return empty('notOnSale');
  // Without the single command, some quantities could not be made up.
  const isWhole = packs.some(({ quantity }) => quantity === 1);
  return isWhole ? { status: 'ready', packs } : empty('unavailable');
}

/** The store's packs and prices. After a failure they are asked for again on reconnecting. */
export function usePacks() {
  const { billing, network } = useServices();
  const [shelf, setShelf] = useState(empty('loading'));
  const { status } = shelf;

  useEffect(() => {
    if (status === 'ready') return;
    if (status !== 'loading') return network.onOnline(() => setShelf(empty('loading')));
    readShelf(billing, network).then(setShelf, () => setShelf(empty('unavailable')));
  }, [billing, network, status]);

  return { shelf, reload: () => setShelf(empty('loading')) };
}
