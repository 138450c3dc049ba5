import { z } from 'zod';

const letters = z.array(z.string());
const affixes = { prefixes: letters, augments: letters, suffixes: letters };

const analysisSchema = z.object({
  label: z.string(),
  pieces: z.array(
    z.object({ text: z.string(), part: z.enum(['prefix', 'stem', 'augment', 'suffix']) }),
  ),
  root: z.string(),
  pattern: z.string(),
  pos: z.string(),
  ...affixes,
  roles: z.object(affixes),
  meaning: z.string(),
  isApproximate: z.boolean(),
  derivation: z.string(),
});

export const morphResultSchema = z.object({
  id: z.string(),
  word: z.string(),
  analyses: z.array(analysisSchema).min(1),
  createdAt: z.iso.datetime(),
});

export type MorphResult = z.infer<typeof morphResultSchema>;
