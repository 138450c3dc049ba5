import type { Meter } from '../meter/table';
import { KINDRED_METERS } from './table/kindred';
import { NAMED_METERS } from './table/named';

/** Keyed by their feet, since one name may cover several rhythms and one rhythm has several names. */
export const VERNACULAR_METERS: Meter[] = [...NAMED_METERS, ...KINDRED_METERS];
