import { createScanner } from '../meter/scanner';
import type { Scanner, ScanRequest, VerseScan } from '../meter/types';
import { openWeights } from '../meter/weights';
import { DARMI_MODE, isNorthern, NORTHERN_MODE } from './accent';
import { isPlainDarmi, mayBeDarmi, preferDarmi } from './darmi';
import { DIALECT_BYTES, dialectOdds } from './dialect';
import { VERNACULAR_MODE } from './mode';
import { createSyllableCounter, usualSyllables } from './syllables';

/** The scanner of vernacular verse, from the bytes of assets/engine/vernacular.bin. */
export function createVernacularScanner(bytes: Uint8Array): Scanner {
  const weights = openWeights(bytes);
  const dialectTable = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length).subarray(
    -DIALECT_BYTES,
  );
  const gulf = createScanner(VERNACULAR_MODE, weights);
  const northern = createScanner(NORTHERN_MODE, weights);
  const darmi = createScanner(DARMI_MODE, weights);
  const counted = createSyllableCounter(VERNACULAR_MODE, weights);

  function scannerFor(request: ScanRequest): Scanner {
    if (usualSyllables(request.meter)) return counted;
    if (request.meter === 'darmi') return darmi;
    return isNorthern(request) ? northern : gulf;
  }

  function scanMeter(request: ScanRequest): VerseScan {
    const scanner = scannerFor(request);
    const first = scanner.scan(request);
    if (request.meter || !mayBeDarmi(first, scanner === northern)) return first;
    const second = darmi.scan({ ...request, meter: 'darmi' });
    return isPlainDarmi(second) ? preferDarmi(second, first) : first;
  }

  return {
    ...gulf,
    scan(request) {
      const scan = scanMeter(request);
      const odds = scan.hemistichs.map(({ text }) => dialectOdds(dialectTable, text));
      return { ...scan, dialectOdds: odds.reduce((sum, each) => sum + each) };
    },
    otherReadings: (request, ...word) => scannerFor(request).otherReadings(request, ...word),
  };
}
