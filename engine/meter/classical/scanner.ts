import { createScanner } from '../scanner';
import type { Scanner } from '../types';
import { openWeights } from '../weights';
import { CLASSICAL_MODE } from './mode';

/** The scanner of fuṣḥā verse, from the bytes of assets/engine/classical.bin. */
export function createClassicalScanner(bytes: Uint8Array): Scanner {
  return createScanner(CLASSICAL_MODE, openWeights(bytes));
}
