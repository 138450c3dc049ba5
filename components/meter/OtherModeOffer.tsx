import { useEffect, useState } from 'react';

import type { Mode } from '../../constants/meters';
import { METER } from '../../constants/strings/meter';
import { useEngines } from '../../contexts/EnginesContext';
import type { ScanQuery } from '../../services/scanning/scanSchema';
import { fitterMode } from '../../services/scanning/scanVerse';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Lets the verdict paint before the verse is scanned twice more. */
const AFTER_VERDICT_MS = 100;

interface Props {
  query: ScanQuery;
  onAccept(mode: Mode): void;
}

export function OtherModeOffer({ query, onAccept }: Props) {
  const engines = useEngines();
  const [offer, setOffer] = useState<{ from: ScanQuery; mode: Mode } | null>(null);

  useEffect(() => {
    const timer = setTimeout(async () => {
      const mode = await fitterMode(engines, query).catch(() => null);
      if (mode) setOffer({ from: query, mode });
    }, AFTER_VERDICT_MS);
    return () => clearTimeout(timer);
  }, [engines, query]);

  if (offer?.from !== query) return null;

  const { mode } = offer;
  return (
    <Notice icon="repeat" message={METER.otherMode[mode]}>
      <Button
        compact
        label={METER.goToMode[mode]}
        detail={METER.free}
        onPress={() => onAccept(mode)}
      />
    </Notice>
  );
}
