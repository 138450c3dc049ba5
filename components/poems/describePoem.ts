import { findMeter } from '../../constants/meters';
import { counted, VERSES } from '../../constants/strings/numbers';
import { POEMS_TEXT } from '../../constants/strings/poems';
import type { PoemSummary } from '../../services/poems/poemSchema';

/** Parted by commas, since a dot beside an Arabic-Indic number reads as a zero. */
export function describePoem({ poet, dialect, meter, verseCount }: PoemSummary): string {
  const length = verseCount > 0 ? counted(verseCount, VERSES) : POEMS_TEXT.noVerses;
  return [poet, findMeter(dialect, meter)?.name, length].filter(Boolean).join('، ');
}
