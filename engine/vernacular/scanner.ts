import { createScanner } from '../meter/scanner';
import type { Scanner, ScanRequest, VerseScan } from '../meter/types';
import { openWeights } from '../meter/weights';
import { mayBeDarmi } from './darmi';
import { VERNACULAR_METERS } from './meters';
import { VERNACULAR_MODE } from './mode';
import { countSyllables } from './syllables';

/** The scanner of vernacular verse, from the bytes of assets/engine/vernacular.bin. */
export function createVernacularScanner(bytes: Uint8Array): Scanner {
  const scanner = createScanner(VERNACULAR_MODE, openWeights(bytes));

  function scan(request: ScanRequest): VerseScan {
    const found = scanner.scan(request);
    if (!request.meter && found.nearest.id === 'mashub' && mayBeDarmi(found)) {
      const darmi = scanner.scan({ ...request, meter: 'darmi' });
      if (darmi.hemistichs.every(({ breaks }) => !breaks.length))
        return { ...darmi, alternatives: [found.nearest] };
    }
    const usual = VERNACULAR_METERS.find(({ id }) => id === found.nearest.id)?.syllables;
    return usual ? countSyllables(found, usual) : found;
  }

  return { ...scanner, scan };
}
