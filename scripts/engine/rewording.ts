import { CLASSICAL_METERS } from '../../engine/meter/classical/meters';
import type { ScanRequest } from '../../engine/meter/types';
import { createLanguage } from '../../engine/rewording/lexicon/language';
import type { Register } from '../../engine/rewording/register';
import { createRepairer } from '../../engine/rewording/repair/repairer';
import { textOf } from '../../engine/rewording/search/transcript';
import { createVersifier } from '../../engine/rewording/versify/versifier';
import { finish, remembering } from '../../engine/rewording/work';
import { readAsset } from '../dataFiles';
import { lazy } from './protocol';
import { SCANNERS, scanOp } from './scan';
import { loadMorphology } from './words';

export const loadRegister = remembering((mode: string): Register => {
  const isClassical = mode === 'classical';
  const sets = readAsset(
    isClassical ? 'lexicon/thesaurus.txt' : 'lexicon/thesaurus-vernacular.txt',
  );
  const language = createLanguage(loadMorphology(), readAsset('engine/rewording.bin'), sets);
  return { isClassical, scanner: SCANNERS[mode](), language };
});

const repairerOf = remembering((mode: string) => createRepairer(loadRegister(mode)));
const versifier = lazy(() => createVersifier(loadRegister('classical')));

/** The suggestions for each hemistich of a verse. */
export function repairs(request: ScanRequest, mode = 'classical') {
  const scan = loadRegister(mode).scanner.scan(request);
  return scan.hemistichs.map((_, index) => finish(repairerOf(mode)(request, scan, index)));
}

export const versify = (text: string, meter = 'auto') => finish(versifier()(text, meter));

export function suggestingScanOp({
  suggest,
  mode,
  ...request
}: ScanRequest & { mode?: string; suggest?: boolean }) {
  const reply = scanOp({ mode, ...request });
  if (!suggest || !('hemistichs' in reply)) return reply;
  const lists = repairs(request, mode);
  const hemistichs = reply.hemistichs.map((hemistich, index) => ({
    ...hemistich,
    suggestions: lists[index].map(({ text }) => text),
  }));
  return { ...reply, hemistichs };
}

export function versifyOp({ text, meter = 'auto' }: { text: string; meter?: string }) {
  if (meter !== 'auto' && !CLASSICAL_METERS.some(({ id }) => id === meter))
    return { error: 'unknown meter' };
  const outcome = versify(text, meter);
  if (!outcome.ok) return { error: outcome.cause };
  const [{ hemistichs, changes, meter: chosen }] = outcome.versions;
  return {
    hemistichs: hemistichs.map(({ words }) => ({ text: textOf(words), meter: chosen })),
    changes,
  };
}
