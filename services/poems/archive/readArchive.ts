import { parseISO } from 'date-fns/parseISO';

import { findMeter, METERS, type Mode } from '../../../constants/meters';
import { westernDigits } from '../../../constants/strings/numbers';
import { stripMarks } from '../../../engine/text/marks';
import type { SlicedWork } from '../../slices';
import { INVISIBLE, LINE_END } from '../paste/lines';
import { fitsOnePoem, isWritten } from '../poem';
import { MAX_POET_LENGTH, type Poem, type VerseText } from '../poemSchema';
import { hasOverlongHalf } from '../poemText';
import {
  DIALECT_NAMES,
  FIELD_KEYS,
  FIELD_LINE,
  FIELD_NAMES,
  FILE_HEADING,
  MAX_ARCHIVE_POEMS,
  YES,
  type FieldKey,
} from './format';

export interface ArchivedPoem extends Pick<Poem, FieldKey> {
  verses: VerseText[];
}

export type ArchiveProblem =
  | { cause: 'tooLarge' | 'notUtf8' | 'noPoems' }
  | { cause: 'poemTooLong' | 'lineTooLong'; line: number };

interface Entry {
  line: number;
  fields: Partial<Record<FieldKey, string>>;
  verses: VerseText[];
}

const FIRST_DIVIDER = /^((?:[^\\*]|\\.)*)\*+(.*)$/;
/** Longer than two halves of nothing but escapes. */
const MAX_LINE_LENGTH = 2000;
const LINES_PER_STEP = 500;

const unescaped = (half: string) => half.trim().replace(/\\(.)/g, '$1');

function readVerse(line: string): VerseText {
  const [, sadr, ajuz] = FIRST_DIVIDER.exec(line) ?? [line, line, ''];
  return { sadr: unescaped(sadr), ajuz: unescaped(ajuz) || null };
}

function readMeter(dialect: Mode, value: string): string | null {
  const id = /\((\w+)\)/.exec(value)?.[1];
  if (id && findMeter(dialect, id)) return id;
  return METERS[dialect].find(({ name }) => stripMarks(name) === stripMarks(value))?.id ?? null;
}

/** A date that is missing, garbled or yet to come is taken as now. */
function readDate(value = '', now: Date): string {
  const date = parseISO(westernDigits(value));
  return (date.getTime() >= 0 && date < now ? date : now).toISOString();
}

function toPoem({ fields, verses }: Entry, now: Date): ArchivedPoem {
  const isVernacular = stripMarks(fields.dialect ?? '') === DIALECT_NAMES.vernacular;
  const dialect = isVernacular ? 'vernacular' : 'classical';
  return {
    title: fields.title ?? '',
    poet: (fields.poet ?? '').slice(0, MAX_POET_LENGTH),
    dialect,
    meter: readMeter(dialect, fields.meter ?? ''),
    isFavourite: fields.isFavourite === YES,
    createdAt: readDate(fields.createdAt, now),
    updatedAt: readDate(fields.updatedAt, now),
    verses,
  };
}

/** Undoes what editors do unasked: direction marks, no-break spaces and decomposed letters. */
export const asSaved = (text: string) =>
  text
    .replace(INVISIBLE, '')
    .replace(/\u00A0/g, ' ')
    .normalize('NFC')
    .trim();

/** Every poem of the file, or the first reason to take none of them. */
export function* readArchive(text: string): SlicedWork<ArchivedPoem[] | ArchiveProblem> {
  const entries: Entry[] = [];
  const lines = text.split(LINE_END);
  for (let index = 0; index < lines.length; index++) {
    if (index % LINES_PER_STEP === 0) yield index / lines.length;
    const line = asSaved(lines[index]);
    const [, name, value] = FIELD_LINE.exec(line) ?? [];
    const key = name ? FIELD_KEYS.find((known) => FIELD_NAMES[known] === name) : undefined;
    if (key === 'title') entries.push({ line: index + 1, fields: {}, verses: [] });
    if (entries.length > MAX_ARCHIVE_POEMS) return { cause: 'tooLarge' };
    const entry = entries.at(-1);
    if (!entry || line === FILE_HEADING) continue;
    if (key) {
      entry.fields[key] = value.trim();
      continue;
    }
    const verse = line.length <= MAX_LINE_LENGTH && readVerse(line);
    if (!verse || hasOverlongHalf(verse)) return { cause: 'lineTooLong', line: index + 1 };
    if (isWritten(verse)) entry.verses.push(verse);
  }

  if (entries.length === 0) return { cause: /[\0\uFFFD]/.test(text) ? 'notUtf8' : 'noPoems' };
  const overfull = entries.find(({ verses }) => !fitsOnePoem(verses));
  if (overfull) return { cause: 'poemTooLong', line: overfull.line };
  const now = new Date();
  return entries.map((entry) => toPoem(entry, now));
}
