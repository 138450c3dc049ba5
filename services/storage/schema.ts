import { z } from 'zod';

import { THEME_CHOICES } from '../../constants/theme';
import { designSchema } from '../designs/design';
import { displaySettingsSchema } from '../display/displaySettings';
import { wardrobeSchema } from '../looks/wardrobe';
import { morphResultSchema } from '../morphology/morphResult';
import { POEM_RECORDS } from '../poems/poemSchema';
import { paymentSchema } from '../purchases/paymentSchema';
import { generationSchema } from '../rewording/generation';
import { recentScanSchema } from '../scanning/scanSchema';
import { ledgerEntrySchema, walletSchema } from '../wallet/walletSchema';

/** Raise this, with a migration and a fixture of the old format, when a released shape changes. */
const STORAGE_FORMAT = 1;

/** Every kind of record that the app stores, in AsyncStorage or in secure storage. */
const SCHEMA = {
  wallet: walletSchema,
  pendingPayment: paymentSchema,
  ledger: ledgerEntrySchema,
  purchaseRow: z.int().positive(),
  ...POEM_RECORDS,
  morphResults: z.array(morphResultSchema),
  generations: z.array(generationSchema),
  scans: z.array(recentScanSchema),
  theme: z.enum(THEME_CHOICES),
  display: displaySettingsSchema,
  wardrobe: wardrobeSchema,
  design: designSchema,
};

export type RecordKind = keyof typeof SCHEMA;
export type Stored<Kind extends RecordKind> = z.infer<(typeof SCHEMA)[Kind]>;

const envelopeSchema = z.object({ format: z.literal(STORAGE_FORMAT), value: z.unknown() });

/** Throws on a value that could not be read back. */
export function encodeRecord<Kind extends RecordKind>(kind: Kind, value: Stored<Kind>): string {
  return JSON.stringify({ format: STORAGE_FORMAT, value: SCHEMA[kind].parse(value) });
}

/** Throws on text that is not a whole record of this kind. */
export function decodeRecord<Kind extends RecordKind>(kind: Kind, text: string): Stored<Kind> {
  return SCHEMA[kind].parse(envelopeSchema.parse(JSON.parse(text)).value) as Stored<Kind>;
}
