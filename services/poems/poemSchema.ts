import { z } from 'zod';

import { MODES } from '../../constants/meters';

export const MAX_TITLE_LENGTH = 120;
export const MAX_POET_LENGTH = 80;
/** Room for 80 letters with all their marks, tatweel and punctuation. */
export const MAX_HALF_LENGTH = 400;
// These two keep a poem and its marks within one record.
export const MAX_VERSES = 2000;
export const MAX_POEM_CHARACTERS = 300_000;

const dialectSchema = z.enum(MODES);

const verseTextSchema = z.object({ sadr: z.string(), ajuz: z.string().nullable() });

const verdictSchema = z.object({
  halves: z.array(z.enum(['sound', 'broken', 'unrecognised'])),
  brokenWord: z.string().nullable(),
  qafiya: z.string().nullable(),
  syllables: z.array(z.int()).optional(),
});

const markSchema = z.object({
  /** The fingerprint of the text that was scanned. The mark says nothing about any other text. */
  of: z.int(),
  /** How many of that text's hemistichs have been charged for. */
  paid: z.int().nonnegative(),
  /** Null if the text was not judged in the poem's settled meter. */
  verdict: verdictSchema.nullable(),
});

const headingSchema = z.object({
  id: z.string(),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  poet: z.string(),
  meter: z.string().nullable(),
  dialect: dialectSchema,
  isFavourite: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const poemSchema = headingSchema.extend({
  /** In their order. */
  verses: z.array(verseTextSchema.extend({ id: z.string() })),
  /** Verse ids are never used twice, because marks and image designs refer to them. */
  nextVerseId: z.int(),
  /** What the last scan of the whole poem judged it in. */
  settled: z
    .object({ dialect: dialectSchema, meter: z.string(), form: z.string(), formName: z.string() })
    .nullable(),
  /** By verse id. */
  marks: z.record(z.string(), markSchema),
});

const summarySchema = headingSchema.extend({
  firstVerse: verseTextSchema.nullable(),
  verseCount: z.int(),
});

/** Only `poem` holds anything that cannot be worked out again. */
export const POEM_RECORDS = {
  poem: poemSchema,
  poemIndex: z.array(summarySchema),
  poemWords: z.object({ id: z.string(), words: z.string() }),
  poemChanged: z.literal(true),
};

export type Poem = z.infer<typeof poemSchema>;
export type PoemSummary = z.infer<typeof summarySchema>;
export type Verse = Poem['verses'][number];
export type VerseText = z.infer<typeof verseTextSchema>;
export type Mark = z.infer<typeof markSchema>;
