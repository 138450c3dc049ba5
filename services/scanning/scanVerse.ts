import type { ScanRequest, VerseScan } from '../../engine/meter/types';
import { belongsToOtherMode } from '../../engine/vernacular/otherMode';
import type { Engines } from '../engines';
import type { RecentScan, ScanQuery } from './scanSchema';
import { filledHalves, type Half } from './typedVerse';

export interface ScanOutcome {
  query: ScanQuery;
  scan: VerseScan;
}

/** A lone hemistich goes to the engine as a ṣadr, whichever field it was typed in. */
export function toRequest(query: ScanQuery): ScanRequest {
  const [sadr, ajuz] = filledHalves(query).map((half) => query[half]);
  return { sadr, ajuz, meter: query.meter, form: query.form };
}

export async function scanVerse(engines: Engines, query: ScanQuery): Promise<ScanOutcome> {
  const scanner = await engines.scanners[query.mode]();
  return { query, scan: scanner.scan(toRequest(query)) };
}

/** The other mode, if that is plainly where the verse belongs. */
export async function fitterMode(engines: Engines, { sadr, ajuz, mode }: ScanQuery) {
  const classical = await scanVerse(engines, { sadr, ajuz, mode: 'classical' });
  const vernacular = await scanVerse(engines, { sadr, ajuz, mode: 'vernacular' });
  const other = mode === 'classical' ? vernacular : classical;
  const scans = { classical: classical.scan, vernacular: vernacular.scan };
  return belongsToOtherMode(mode, scans) ? other.query.mode : null;
}

const QUERY_FIELDS = ['sadr', 'ajuz', 'mode', 'meter', 'form'] as const;

export const isSameQuery = (one: ScanQuery, other: ScanQuery) =>
  QUERY_FIELDS.every((field) => one[field] === other[field]);

export function withSpelling(query: ScanQuery, half: Half, wordIndex: number, spelling: string) {
  const words = query[half].split(' ');
  words[wordIndex] = spelling;
  return { ...query, [half]: words.join(' ') };
}

export const recognisedCount = ({ hemistichs }: VerseScan) =>
  hemistichs.filter(({ isRecognised }) => isRecognised).length;

export function toRecent({ query, scan }: ScanOutcome): RecentScan {
  return {
    query,
    meterName: scan.nearest.formName,
    isSound: scan.hemistichs.every(({ confidence }) => confidence === 1),
    createdAt: new Date().toISOString(),
  };
}
