import { findMeter } from '../../../constants/meters';
import type { Poem, VerseText } from '../poemSchema';
import {
  DIALECT_NAMES,
  FIELD_KEYS,
  FIELD_LINE,
  FIELD_NAMES,
  FILE_HEADING,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_POEMS,
  YES,
  type FieldKey,
} from './format';

/** It makes Windows editors open and save the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A character takes three bytes at most. */
const MAX_FILE_CHARACTERS = MAX_ARCHIVE_BYTES / 3;

const escaped = (half: string) => half.trim().replace(/[\\*]/g, '\\$&');

function verseLine({ sadr, ajuz }: VerseText): string {
  const line = ajuz?.trim() ? `${escaped(sadr)} * ${escaped(ajuz)}` : escaped(sadr);
  return FIELD_LINE.test(line) || line === FILE_HEADING ? `\\${line}` : line;
}

export function writeEntry(poem: Poem): string {
  const values: Record<FieldKey, string> = {
    ...poem,
    dialect: DIALECT_NAMES[poem.dialect],
    meter: poem.meter ? `${findMeter(poem.dialect, poem.meter)?.name ?? ''} (${poem.meter})` : '',
    isFavourite: poem.isFavourite ? YES : '',
  };
  const fields = FIELD_KEYS.filter((key) => values[key]).map(
    (key) => `${FIELD_NAMES[key]}: ${values[key].replace(/\s+/g, ' ')}`,
  );
  return ['', '', ...fields, '', ...poem.verses.map(verseLine), ''].join('\n');
}

/** One file, unless that would be too large to import. */
export function joinEntries(entries: readonly string[], most = MAX_FILE_CHARACTERS): string[] {
  const opening = `${BYTE_ORDER_MARK}${FILE_HEADING}\n`;
  const files: string[][] = [];
  let room = 0;
  for (const entry of entries) {
    if (entry.length > room || files[files.length - 1].length > MAX_ARCHIVE_POEMS) {
      files.push([opening]);
      room = most - opening.length;
    }
    files[files.length - 1].push(entry);
    room -= entry.length;
  }
  return files.map((parts) => parts.join(''));
}
