import { z } from 'zod';

import { CHANGE_KINDS } from '../../engine/rewording/types';

const versionSchema = z.object({
  meter: z.string(),
  formName: z.string(),
  hemistichs: z.array(z.array(z.object({ text: z.string(), isChanged: z.boolean() }))).min(1),
  changes: z.array(z.object({ kind: z.enum(CHANGE_KINDS), from: z.string(), to: z.string() })),
});

export const generationSchema = z.object({
  id: z.string(),
  inputText: z.string(),
  /** A meter's id, or `auto`. */
  targetMeter: z.string(),
  /** The hemistichs of the first version. */
  outputVerses: z.array(z.string()).min(1),
  versions: z.array(versionSchema).min(1),
  createdAt: z.iso.datetime(),
});

export type Generation = z.infer<typeof generationSchema>;
export type Commission = Pick<Generation, 'inputText' | 'targetMeter'>;

/** The same text in the same meter is paid for once. */
export const commissionKey = ({ inputText, targetMeter }: Commission) =>
  `${targetMeter} ${inputText.trim()}`;
