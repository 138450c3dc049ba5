import { CLASSICAL_METERS } from '../engine/meter/classical/meters';
import type { Meter } from '../engine/meter/table';
import { VERNACULAR_METERS } from '../engine/vernacular/meters';

export const MODES = ['classical', 'vernacular'] as const;

export type Mode = (typeof MODES)[number];

export const METERS: Record<Mode, readonly Meter[]> = {
  classical: CLASSICAL_METERS,
  vernacular: VERNACULAR_METERS,
};

export function findMeter(mode: Mode, id: string | null | undefined): Meter | undefined {
  return METERS[mode].find((meter) => id && (meter.id === id || meter.aliases?.includes(id)));
}
