import { createScanner } from '../meter/scanner';
import type { Scanner, ScanRequest, VerseScan } from '../meter/types';
import { openWeights } from '../meter/weights';
import { isNorthern, northernLetterChoices } from './accent';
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
  const northernMode = { ...VERNACULAR_MODE, letterChoices: northernLetterChoices };
  const gulf = createScanner(VERNACULAR_MODE, weights);
  const northern = createScanner(northernMode, weights);
  const counted = createSyllableCounter(VERNACULAR_MODE, weights);

  function scannerFor(request: ScanRequest): Scanner {
    if (usualSyllables(request.meter)) return counted;
    return isNorthern(request) ? northern : gulf;
  }

  function scanMeter(request: ScanRequest): VerseScan {
    const scanner = scannerFor(request);
    const first = scanner.scan(request);
    if (request.meter || !mayBeDarmi(first, scanner === northern)) return first;
    const darmi = northern.scan({ ...request, meter: 'darmi' });
    return isPlainDarmi(darmi) ? preferDarmi(darmi, first) : first;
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
