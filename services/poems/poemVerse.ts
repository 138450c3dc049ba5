import type { Mode } from '../../constants/meters';
import type { VerseScan } from '../../engine/meter/types';
import { verdictOf } from '../../engine/poem/verdict';
import { cleanHemistich } from '../../engine/text/hemistich';
import { cleanVerse, currentMark, currentSettlement } from './marks';
import { addVerses, changeVerse, isWritten, shownVerse } from './poem';
import { PoemMissingError, type Poems } from './poems';
import { MAX_HALF_LENGTH, type Mark, type Poem, type VerseText } from './poemSchema';
import { onOneLine } from './typing';

export interface VerseAddress {
  poemId: string;
  verseId: string;
}

/** One verse of a poem, with what the Meter screen needs to judge it as the poem does. */
export interface PoemVerse extends VerseText {
  dialect: Mode;
  meter: string | null;
  form: string | null;
  /** Whether this very text has been charged for, so that judging it in any way is free. */
  isPaid: boolean;
  /** Whether it has a verdict in this meter and form. An unrecognised one was not charged for. */
  isJudged: boolean;
}

interface PaidScan {
  dialect: Mode;
  scan: VerseScan;
}

export async function readPoemVerse(
  poems: Poems,
  { poemId, verseId }: VerseAddress,
): Promise<PoemVerse | null> {
  const poem = await poems.read(poemId);
  const verse = poem?.verses.find(({ id }) => id === verseId);
  if (!poem || !verse) return null;
  const settled = currentSettlement(poem);
  const mark = currentMark(poem, verse);
  return {
    ...shownVerse(verse),
    dialect: poem.dialect,
    meter: poem.meter,
    form: settled?.form ?? null,
    isPaid: Boolean(mark?.paid),
    isJudged: Boolean(settled && mark?.verdict),
  };
}

function markOf(poem: Poem, { dialect, scan }: PaidScan): Mark | null {
  const [sadr, ajuz = null] = scan.hemistichs.map(({ text }) => text);
  const text = cleanVerse({ sadr, ajuz });
  if (typeof text === 'string') return null;
  // A meter can be pinned by several ids, so its form's name is what tells it from others.
  const isInSettledForm =
    poem.settled?.dialect === dialect &&
    poem.settled.form === scan.nearest.form &&
    poem.settled.formName === scan.nearest.formName;
  return {
    of: text.fingerprint,
    // A paid verse is free in every meter, so it is paid whole whichever one it was left in.
    paid: text.halfCount,
    verdict: isInSettledForm ? verdictOf(scan) : null,
  };
}

/** Meter's fields allow line breaks and more tatweel than a poem's do. */
function fitted(verse: VerseText): VerseText {
  const fit = (half: string) =>
    half.length > MAX_HALF_LENGTH
      ? cleanHemistich(half).slice(0, MAX_HALF_LENGTH)
      : onOneLine(half);
  return shownVerse({ sadr: fit(verse.sadr), ajuz: fit(verse.ajuz ?? '') });
}

function withScan(poem: Poem, verseId: string, paidScan?: PaidScan): Poem {
  const mark = paidScan && markOf(poem, paidScan);
  return mark ? { ...poem, marks: { ...poem.marks, [verseId]: mark } } : poem;
}

/** Puts a fix in the verse's place. With the scan of that fix, the verse stays paid and marked. */
export function writePoemVerse(
  poems: Poems,
  { poemId, verseId }: VerseAddress,
  fix: VerseText,
  paidScan?: PaidScan,
): Promise<void> {
  return poems.update(poemId, (poem) => {
    if (!poem.verses.some(({ id }) => id === verseId)) throw new PoemMissingError();
    return changeVerse(withScan(poem, verseId, paidScan), verseId, fitted(fix));
  });
}

export interface VerseToSave {
  verse: VerseText;
  meter: string | null;
  dialect: Mode;
  /** The paid scan of this verse, so that its poem does not charge for it again. */
  scan?: VerseScan;
}

/** Adds a verse at the end of a poem, or starts a poem with it if there is no id. */
export async function saveVerse(poems: Poems, poemId: string | null, saved: VerseToSave) {
  const { verse, meter, dialect, scan } = saved;
  const append = (poem: Poem) => {
    const marked = withScan(poem, String(poem.nextVerseId), scan && { dialect, scan });
    const tuned = poem.verses.some(isWritten) ? marked : { ...marked, meter, dialect };
    return addVerses(tuned, [fitted(verse)]);
  };
  if (poemId === null) return (await poems.create({ verses: [] }, append)).id;
  await poems.update(poemId, append);
  return poemId;
}
