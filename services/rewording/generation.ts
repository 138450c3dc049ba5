import { z } from 'zod';

import { CHANGE_KINDS, HALVES } from '../../engine/rewording/types';

const hemistichSchema = z.object({
  words: z.array(z.object({ text: z.string(), isChanged: z.boolean() })),
  half: z.enum(HALVES),
  formName: z.string(),
});

const versionSchema = z.object({
  meter: z.string(),
  hemistichs: z.array(hemistichSchema).min(1),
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
