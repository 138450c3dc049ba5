import { useEffect, useState } from 'react';

import { COMMON } from '../../../constants/strings/common';
import { POEM_SCAN } from '../../../constants/strings/poemScan';
import { useEngines } from '../../../contexts/EnginesContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { isSound } from '../../../engine/poem/verdict';
import { usePaidAction } from '../../../hooks/usePaidAction';
import { useSlicedWork } from '../../../hooks/useSlicedWork';
import type { Draft } from '../../../services/poems/draft';
import {
  chargeFor,
  foundNoMeter,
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

  useEffect(() => draft.poem.subscribe(() => setUnrecognised(false)), [draft]);

  async function carryOut(plan: ScanPlan) {
    setOffered(null);
    const scan = await pay(plan.cost, async () => {
      const result = await run(runPlan(await scanners[plan.dialect](), plan));
      if (!result) toast(POEM_SCAN.cancelled);
      return { result, charge: result ? chargeFor(plan, result) : 0 };
    });
    if (!scan) return;
    if (foundNoMeter(plan, scan)) return setUnrecognised(true);

    draft.change((poem) => withMarks(poem, plan, scan));
    void draft.save();
    if (scan.verdicts.every(isSound)) haptics.success();
    else haptics.warning();
    if (plan.meter && plan.meter !== scan.settled.meter) {
      toast(POEM_SCAN.meterChanged(scan.settled.formName));
    }
    if (!plan.kept) onSettled();
  }

  function start() {
    setUnrecognised(false);
    const plan = planScan(draft.poem.get());
    if (plan.verses.length === 0) {
      toast(plan.kept ? POEM_SCAN.nothingChanged : POEM_SCAN.nothingWritten);
    } else if (plan.cost > 0) setOffered(plan);
    else void carryOut(plan);
  }

  return {
    start,
    offered,
    accept: carryOut,
    decline: () => setOffered(null),
    isBusy,
    progress,
    cancel,
    failure: hasFailed ? COMMON.actionFailed : isUnrecognised ? POEM_SCAN.unrecognised : null,
  };
}
