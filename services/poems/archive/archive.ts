import { format } from 'date-fns/format';

import type { TextFile, TextSharing } from '../../ports';
import { runInSlices } from '../../slices';
import { batches } from '../batches';
import type { Poems } from '../poems';
import { createDuplicateCheck, type Standing } from './duplicates';
import { MAX_ARCHIVE_BYTES } from './format';
import { readArchive, type ArchivedPoem, type ArchiveProblem } from './readArchive';
import { joinEntries, writeEntry } from './writeArchive';

export interface Supervision {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export type ImportReport = Record<Standing, number>;

const POEMS_PER_READ = 20;
const POEMS_PER_WRITE = 100;
const READING_SHARE = 0.15;

/** Hands every poem to the share sheet as a text file. Null if it was cancelled. */
export async function exportPoems(
  poems: Poems,
  sharing: TextSharing,
  { signal, onProgress }: Supervision,
): Promise<{ unreadable: number } | null> {
  const shelved = await poems.list();
  const entries: string[] = [];
  for (const batch of batches(shelved, POEMS_PER_READ)) {
    const read = await Promise.all(batch.map(({ id }) => poems.read(id)));
    if (signal.aborted) return null;
    entries.push(...read.filter((poem) => poem !== null).map(writeEntry));
    onProgress(entries.length / shelved.length);
  }
  const files = joinEntries(entries);
  const stem = `watad-diwan-${format(new Date(), 'yyyy-MM-dd')}`;
  for (const [index, text] of files.entries()) {
    await sharing.shareFile(files.length > 1 ? `${stem}-${index + 1}.txt` : `${stem}.txt`, text);
  }
  return { unreadable: shelved.length - entries.length };
}

/**
 * Adds the file's poems that are not here already, and replaces none. An import that is cancelled
 * or fails keeps what it has added, and importing the file again adds the rest.
 */
export async function importPoems(
  poems: Poems,
  file: TextFile,
  { signal, onProgress }: Supervision,
): Promise<ImportReport | ArchiveProblem | null> {
  if (file.size > MAX_ARCHIVE_BYTES) return { cause: 'tooLarge' };
  onProgress(0);
  // iOS refuses to read text in an encoding that it cannot tell.
  const text = await file.text().catch(() => null);
  if (text === null) return { cause: 'notUtf8' };
  const archived = await runInSlices(readArchive(text), {
    signal,
    onProgress: (fraction) => onProgress(fraction * READING_SHARE),
  });
  if (!Array.isArray(archived)) return archived;

  const standingOf = await createDuplicateCheck(poems);
  const report: ImportReport = { new: 0, held: 0, outdated: 0 };
  const parts = batches(archived, POEMS_PER_WRITE);
  for (const [index, batch] of parts.entries()) {
    const fresh: ArchivedPoem[] = [];
    for (const poem of batch) {
      const standing = await standingOf(poem);
      report[standing] += 1;
      if (standing === 'new') fresh.push(poem);
    }
    if (fresh.length > 0) await poems.createMany(fresh);
    if (signal.aborted) break;
    onProgress(READING_SHARE + ((1 - READING_SHARE) * (index + 1)) / parts.length);
  }
  return report;
}
