import type { Mode } from '../../../constants/meters';

// These words are the file's format, so they stay as they are whatever the screens come to say.

export const FILE_HEADING = '# ديوان من تطبيق وتد';

export const FIELD_NAMES = {
  title: 'قصيدة',
  poet: 'الشاعر',
  dialect: 'النوع',
  meter: 'البحر',
  isFavourite: 'مفضلة',
  createdAt: 'كتبت',
  updatedAt: 'عدلت',
} as const;

export type FieldKey = keyof typeof FIELD_NAMES;

export const FIELD_KEYS = Object.keys(FIELD_NAMES) as FieldKey[];

export const FIELD_LINE = new RegExp(`^(${Object.values(FIELD_NAMES).join('|')})\\s?:(.*)`);

export const DIALECT_NAMES: Record<Mode, string> = { classical: 'فصيح', vernacular: 'عامي' };

export const YES = 'نعم';

export const MAX_ARCHIVE_MEGABYTES = 50;
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_MEGABYTES * 1_000_000;
export const MAX_ARCHIVE_POEMS = 10_000;
