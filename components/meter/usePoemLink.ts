import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { COMMON } from '../../constants/strings/common';
import { METER } from '../../constants/strings/meter';
import { usePoems } from '../../contexts/PoemsContext';
import { useToast } from '../../contexts/ToastContext';
import {
  readPoemVerse,
  writePoemVerse,
  type PoemVerse,
  type VerseAddress,
} from '../../services/poems/poemVerse';
import { checkVerse, HALVES, type TypedVerse } from '../../services/scanning/typedVerse';
import type { ScanSession, ShownScan } from './useScanSession';

/** Ties the screen to the poem's verse that it was opened with, if any. */
export function usePoemLink(session: ScanSession) {
  const { poemId, verseId } = useLocalSearchParams<{ poemId?: string; verseId?: string }>();
  const poems = usePoems();
  const toast = useToast();
  const [link, setLink] = useState<{ address: VerseAddress; verse: TypedVerse } | null>(null);

  const open = useEffectEvent((address: VerseAddress, found: PoemVerse | null) => {
    if (!found) return toast(METER.verseMissing);
    const verse = { sadr: found.sadr, ajuz: found.ajuz ?? '' };
    const { dialect, meter, form, isPaid, isJudged } = found;
    setLink({ address, verse });
    const query = { ...verse, mode: dialect, meter: meter ?? undefined, form: form ?? undefined };
    session.edit(query);
    if (isPaid || isJudged) void session.reopen({ ...query, ...checkVerse(verse).verse }, isPaid);
  });

  useEffect(() => {
    if (!poemId || !verseId) return;
    const address = { poemId, verseId };
    readPoemVerse(poems, address)
      .catch(() => null)
      .then((found) => open(address, found));
  }, [poems, poemId, verseId]);

  if (!link) return null;

  const verse = { sadr: session.form.sadr, ajuz: session.form.ajuz };
  const isChanged = HALVES.some((half) => verse[half] !== link.verse[half]);

  const write = (outcome: ShownScan | null, onWritten?: () => void) =>
    writePoemVerse(
      poems,
      link.address,
      verse,
      outcome?.isPaid ? { dialect: outcome.query.mode, scan: outcome.scan } : undefined,
    ).then(onWritten, () => toast(COMMON.saveFailed));

  return {
    canWriteBack: isChanged && session.isValid,
    /** Tells the poem that its verse has been paid for, so that it is never charged again. */
    noteScan(outcome: ShownScan) {
      if (outcome.isPaid && !isChanged) void write(outcome);
    },
    writeBack: () =>
      write(session.isCurrent ? session.shown : null, () => {
        setLink({ ...link, verse });
        toast(METER.writtenBack);
      }),
  };
}
