import type { ReadAsset } from './ports';

/** The engine's parts, each built from its bundled data when it is first needed. */
export function createEngines(readAsset: ReadAsset) {
  return {};
}

export type Engines = ReturnType<typeof createEngines>;
