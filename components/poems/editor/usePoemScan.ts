import { useEffect, useState } from 'react';

import type { Mode } from '../../../constants/meters';
import { POEM_SCAN } from '../../../constants/strings/poemScan';
import { useEngines } from '../../../contexts/EnginesContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { isInOtherMode } from '../../../engine/poem/otherMode';
import { soundShare, type PoemScan } from '../../../engine/poem/scanPoem';
import { usePaidAction } from '../../../hooks/usePaidAction';
import { useSlicedWork } from '../../../hooks/useSlicedWork';
import type { Draft } from '../../../services/poems/draft';
import { inDialect } from '../../../services/poems/poem';
import {
  chargeFor,
  foundNoMeter,
  linesOf,
  planScan,
  runPlan,
  withMarks,
  type ScanPlan,
} from '../../../services/poems/scanPlan';

/** Scanning the whole poem: its cost is agreed first, and a cancelled scan costs nothing. */
export function usePoemScan(draft: Draft, onSettled: () => void) {
  const { scanners } = useEngines();
  const { haptics } = useServices();
  const toast = useToast();
  const { pay, isBusy, hasFailed } = usePaidAction('scan');
  const { run, cancel, progress } = useSlicedWork();
  const [offered, setOffered] = useState<ScanPlan | null>(null);
  const [isUnrecognised, setUnrecognised] = useState(false);
  const [likelierMode, setLikelierMode] = useState<Mode | null>(null);

  useEffect(
    () =>
      draft.poem.subscribe(() => {
        setUnrecognised(false);
        setLikelierMode(null);
      }),
    [draft],
  );

  function mark(plan: ScanPlan, scan: PoemScan) {
    draft.change((poem) => withMarks(poem, plan, scan));
    void draft.save();
    if (soundShare(scan) === 1) haptics.success();
    else haptics.warning();
    if (plan.meter && plan.meter !== scan.settled.meter) {
      toast(POEM_SCAN.meterChanged(scan.settled.formName));
    }
    if (!plan.kept) onSettled();
  }

  async function weighOtherMode(plan: ScanPlan) {
    const both = { classical: await scanners.classical(), vernacular: await scanners.vernacular() };
    if (await run(isInOtherMode(both, plan.dialect, linesOf(plan)))) {
      setUnrecognised(false);
      setLikelierMode(plan.dialect === 'classical' ? 'vernacular' : 'classical');
    }
  }

  async function carryOut(plan: ScanPlan) {
    setOffered(null);
    const scan = await pay(plan.cost, async () => {
      const result = await run(runPlan(await scanners[plan.dialect](), plan));
      if (!result) toast(POEM_SCAN.cancelled);
      return { result, charge: result ? chargeFor(plan, result) : 0 };
    });
    if (!scan) return;
    if (foundNoMeter(plan, scan)) setUnrecognised(true);
    else mark(plan, scan);
    // The marks stand even if the other mode's weights cannot be read.
    if (!plan.kept && soundShare(scan) <= 0.5) await weighOtherMode(plan).catch(() => {});
  }

  function start() {
    const plan = planScan(draft.poem.get());
    if (plan.verses.length === 0) {
      toast(plan.kept ? POEM_SCAN.nothingChanged : POEM_SCAN.nothingWritten);
    } else if (plan.cost > 0) setOffered(plan);
    else void carryOut(plan);
  }

  function startIn(mode: Mode) {
    draft.change((poem) => inDialect(poem, mode));
    start();
  }

  return {
    start,
    startIn,
    offered,
    accept: carryOut,
    decline: () => setOffered(null),
    isBusy,
    progress,
    cancel,
    hasFailed,
    isUnrecognised,
    likelierMode,
  };
}
