import { useEffect, useState } from 'react';

import { METER } from '../../constants/strings/meter';
import { useEngines } from '../../contexts/EnginesContext';
import type { ScanQuery } from '../../services/scanning/scanSchema';
import { inFitterMode } from '../../services/scanning/scanVerse';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Lets the verdict paint before the verse is scanned twice more. */
const AFTER_VERDICT_MS = 100;

interface Props {
  query: ScanQuery;
  onAccept(query: ScanQuery): void;
}

export function OtherModeOffer({ query, onAccept }: Props) {
  const engines = useEngines();
  const [offer, setOffer] = useState<{ from: ScanQuery; to: ScanQuery } | null>(null);

  useEffect(() => {
    const timer = setTimeout(async () => {
      const to = await inFitterMode(engines, query).catch(() => null);
      if (to) setOffer({ from: query, to });
    }, AFTER_VERDICT_MS);
    return () => clearTimeout(timer);
  }, [engines, query]);

  if (offer?.from !== query) return null;

  const { mode } = offer.to;
  return (
    <Notice icon="repeat" message={METER.otherMode[mode]}>
      <Button
        compact
        label={METER.switchMode[mode]}
        detail={METER.free}
        onPress={() => onAccept(offer.to)}
      />
    </Notice>
  );
}
