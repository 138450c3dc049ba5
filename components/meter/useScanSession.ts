import { useState } from 'react';

import type { Mode } from '../../constants/meters';
import { COMMON } from '../../constants/strings/common';
import { METER } from '../../constants/strings/meter';
import { useEngines } from '../../contexts/EnginesContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { stripMarks } from '../../engine/text/marks';
import { usePaidAction } from '../../hooks/usePaidAction';
import { useRecents } from '../../hooks/useRecents';
import type { RecentScan, ScanQuery } from '../../services/scanning/scanSchema';
import {
  isSameQuery,
  recognisedCount,
  scanVerse,
  toRecent,
  type ScanOutcome,
} from '../../services/scanning/scanVerse';
import {
  checkVerse,
  filledHalves,
  HALVES,
  refillVerse,
  spreadVerse,
  type VerseProblems,
} from '../../services/scanning/typedVerse';

export interface ShownScan extends ScanOutcome {
  isPaid: boolean;
}

const identifyScan = ({ query }: RecentScan) => stripMarks(`${query.sadr}|${query.ajuz}`);

/** The Meter screen's form, the result under it, and what each change to them costs. */
export function useScanSession() {
  const engines = useEngines();
  const { haptics } = useServices();
  const toast = useToast();
  const { pay, isBusy, hasFailed } = usePaidAction('scan');
  const { recents, remember } = useRecents('scans', identifyScan);
  const [form, setForm] = useState<ScanQuery>({ sadr: '', ajuz: '', mode: 'classical' });
  const [problems, setProblems] = useState<VerseProblems>({});
  const [shown, setShown] = useState<ShownScan | null>(null);

  const typed = spreadVerse(form);
  const check = checkVerse(typed);
  const query = check.verse && { ...form, ...check.verse };
  const isCurrent = Boolean(shown && query && isSameQuery(shown.query, query));
  const isRecent = recents.some((recent) =>
    HALVES.every((half) => recent.query[half] === query?.[half]),
  );
  const cost = Math.max(1, filledHalves(query ?? typed).length);

  function edit(change: Partial<ScanQuery>) {
    setForm((last) => ({ ...last, ...change }));
    setProblems({});
  }

  function show(outcome: ShownScan) {
    setShown(outcome);
    if (outcome.scan.meter) void remember(toRecent(outcome));
  }

  async function scan(onScanned: (outcome: ShownScan) => void) {
    haptics.tap();
    edit(typed);
    if (!query) return setProblems(check.problems);
    const outcome = await pay(isRecent ? 0 : cost, async () => {
      const result = await scanVerse(engines, query);
      const charge = recognisedCount(result.scan);
      return { result: { ...result, isPaid: charge > 0 }, charge };
    });
    if (!outcome) return;
    show(outcome);
    if (outcome.scan.hemistichs.some(({ confidence }) => confidence < 1)) haptics.warning();
    onScanned(outcome);
  }

  function offerUndo(next: ScanQuery) {
    const refilled = refillVerse(form, next);
    const isAmongRecents = isCurrent && shown?.isPaid;
    if (isAmongRecents || filledHalves(form).every((half) => refilled[half] === form[half])) return;
    toast(METER.textReplaced, { label: METER.undo, onPress: () => setForm(form) });
  }

  /** Shows, without a charge, a verse that has been scanned before. */
  function reopen(known: ScanQuery, isPaid = true) {
    return scanVerse(engines, known).then(
      (outcome) => {
        offerUndo(known);
        setForm((last) => ({ ...known, ...refillVerse(last, known) }));
        setProblems({});
        show({ ...outcome, isPaid });
      },
      () => toast(COMMON.actionFailed),
    );
  }

  function rejudge(mode: Mode, meter?: string) {
    const change = { mode, meter, form: undefined };
    if (shown?.isPaid && isCurrent) void reopen({ ...shown.query, ...change });
    else edit(change);
  }

  return {
    form,
    problems,
    shown,
    recents,
    cost,
    isValid: query !== null,
    isCurrent,
    isRecent,
    isBusy,
    hasFailed,
    edit,
    scan,
    reopen,
    pinMeter: (meter: string | null) => rejudge(form.mode, meter ?? undefined),
    switchMode(mode: Mode) {
      if (mode !== form.mode) rejudge(mode);
    },
  };
}

export type ScanSession = ReturnType<typeof useScanSession>;
