import { useState } from 'react';

import { METER } from '../../constants/strings/meter';
import type { TypedVerse } from '../../services/scanning/typedVerse';
import { SaveToPoemSheet } from '../poems/SaveToPoemSheet';
import { Button } from '../ui/Button';
import type { ShownScan } from './useScanSession';

/** Saves the verse as it was typed, punctuation and all. */
export function SaveToPoem({ verse, outcome }: { verse: TypedVerse; outcome: ShownScan }) {
  const [isOpen, setOpen] = useState(false);
  const { query, scan, isPaid } = outcome;
  return (
    <>
      <Button icon="bookmark" label={METER.saveToPoem} onPress={() => setOpen(true)} />
      {isOpen && (
        <SaveToPoemSheet
          verse={{ sadr: verse.sadr, ajuz: verse.ajuz || null }}
          meter={scan.meter?.id ?? null}
          dialect={query.mode}
          scan={isPaid ? scan : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
