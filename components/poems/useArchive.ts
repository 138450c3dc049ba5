import { useRef, useState } from 'react';

import { ARCHIVE } from '../../constants/strings/archive';
import { usePoems } from '../../contexts/PoemsContext';
import { useServices } from '../../contexts/ServicesContext';
import {
  exportPoems,
  importPoems,
  type ImportReport,
  type Supervision,
} from '../../services/poems/archive/archive';
import { MAX_ARCHIVE_MEGABYTES, MAX_ARCHIVE_POEMS } from '../../services/poems/archive/format';
import type { ArchiveProblem } from '../../services/poems/archive/readArchive';

interface Outcome {
  tone: 'success' | 'info' | 'error';
  message: string;
}

type Job = (supervision: Supervision) => Promise<Outcome | null>;

const failure = (message: string): Outcome => ({ tone: 'error', message });

function describeProblem(problem: ArchiveProblem): string {
  if ('line' in problem) return ARCHIVE[problem.cause](problem.line);
  if (problem.cause !== 'tooLarge') return ARCHIVE[problem.cause];
  return ARCHIVE.tooLarge(MAX_ARCHIVE_MEGABYTES, MAX_ARCHIVE_POEMS);
}

function describeImport(report: ImportReport): Outcome {
  const skipped = (['held', 'outdated'] as const)
    .filter((standing) => report[standing] > 0)
    .map((standing) => ARCHIVE[standing](report[standing]));
  const message = [ARCHIVE.added(report.new), ...skipped].join(' ');
  return { tone: report.new > 0 ? 'success' : 'info', message };
}

/** Runs one export or import at a time, and puts its outcome into words. */
export function useArchive() {
  const poems = usePoems();
  const { textSharing, pickTextFile } = useServices();
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const running = useRef<AbortController | null>(null);

  async function supervise(label: string, failureMessage: string, job: Job) {
    if (running.current) return;
    running.current = new AbortController();
    setOutcome(null);
    const onProgress = (fraction: number) => setProgress({ label, fraction });
    const done = job({ signal: running.current.signal, onProgress });
    setOutcome(await done.catch(() => failure(failureMessage)));
    setProgress(null);
    running.current = null;
  }

  const exportAll = () =>
    supervise(ARCHIVE.exporting, ARCHIVE.exportFailed, async (supervision) => {
      const report = await exportPoems(poems, textSharing, supervision);
      return report?.unreadable ? failure(ARCHIVE.leftOut(report.unreadable)) : null;
    });

  const importFile = () =>
    supervise(ARCHIVE.importing, ARCHIVE.importFailed, async (supervision) => {
      const file = await pickTextFile();
      const result = file && (await importPoems(poems, file, supervision));
      if (!result) return null;
      return 'cause' in result ? failure(describeProblem(result)) : describeImport(result);
    });

  return { exportAll, importFile, cancel: () => running.current?.abort(), progress, outcome };
}
