import { z } from 'zod';

import { MODES } from '../../constants/meters';

const scanQuerySchema = z.object({
  sadr: z.string(),
  ajuz: z.string(),
  mode: z.enum(MODES),
  /** The meter, and perhaps the form, that the poet pinned. */
  meter: z.string().optional(),
  form: z.string().optional(),
});

/** Only the question and its verdict are kept: scanning again is quicker than reading the rest. */
export const recentScanSchema = z.object({
  query: scanQuerySchema,
  meterName: z.string(),
  isSound: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type ScanQuery = z.infer<typeof scanQuerySchema>;
export type RecentScan = z.infer<typeof recentScanSchema>;
