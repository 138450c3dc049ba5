import { createClassicalScanner } from '../../engine/meter/classical/scanner';
import type { Scanner, ScanRequest } from '../../engine/meter/types';
import { validateHemistich } from '../../engine/text/hemistich';
import { createVernacularScanner } from '../../engine/vernacular/scanner';
import { readAsset } from '../dataFiles';
import { lazy } from './protocol';

export const SCANNERS: Record<string, () => Scanner> = {
  classical: lazy(() => createClassicalScanner(readAsset('engine/classical.bin'))),
  vernacular: lazy(() => createVernacularScanner(readAsset('engine/vernacular.bin'))),
};

export function scanOp({ mode = 'classical', ...request }: ScanRequest & { mode?: string }) {
  if (!Object.hasOwn(SCANNERS, mode)) return { error: 'unknown mode' };
  for (const text of request.ajuz ? [request.sadr, request.ajuz] : [request.sadr]) {
    const check = validateHemistich(text);
    if (!check.ok) return { error: check.cause };
  }
  const scan = SCANNERS[mode]().scan(request);
  return { ...scan, meter: scan.meter?.id ?? null, form: scan.meter?.form ?? null };
}
