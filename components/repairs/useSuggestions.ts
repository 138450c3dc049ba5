import { useEffect, useState } from 'react';

import { useEngines } from '../../contexts/EnginesContext';
import type { Suggestion } from '../../engine/rewording/types';
import { suggest } from '../../services/rewording/suggest';
import type { ScanOutcome } from '../../services/scanning/scanVerse';

/** Null while the search runs. It starts once the verdict has painted. */
export function useSuggestions(outcome: ScanOutcome, index: number): Suggestion[] | null {
  const engines = useEngines();
  const [found, setFound] = useState<{ outcome: ScanOutcome; list: Suggestion[] } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const frame = requestAnimationFrame(async () => {
      // Without its data the search finds nothing, and the needed rhythm is shown instead.
      const list = await suggest(engines, outcome, index, controller.signal).catch(() => []);
      if (list && !controller.signal.aborted) setFound({ outcome, list });
    });
    return () => {
      cancelAnimationFrame(frame);
      controller.abort();
    };
  }, [engines, outcome, index]);

  return found?.outcome === outcome ? found.list : null;
}
