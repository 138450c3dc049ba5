import { useState } from 'react';

import { useEngines } from '../../contexts/EnginesContext';
import { useServices } from '../../contexts/ServicesContext';
import type { VersifyProblem } from '../../engine/rewording/types';
import { findProseProblem } from '../../engine/rewording/versify/proseLimits';
import { usePaidAction } from '../../hooks/usePaidAction';
import { usePreload } from '../../hooks/usePreload';
import { useRecents } from '../../hooks/useRecents';
import { useSlicedWork } from '../../hooks/useSlicedWork';
import { GENERATION_COST, settleGeneration } from '../../services/rewording/generate';
import {
  commissionKey,
  type Commission,
  type Generation,
} from '../../services/rewording/generation';

export function useVersifying(onShown: () => void) {
  const engines = useEngines();
  const { crypto, haptics } = useServices();
  const { pay, isBusy, hasFailed } = usePaidAction('generate');
  const { run, cancel, progress } = useSlicedWork();
  const { recents, remember } = useRecents('generations', commissionKey);
  const [commission, setCommission] = useState<Commission>({ inputText: '', targetMeter: 'auto' });
  const [problem, setProblem] = useState<VersifyProblem | null>(null);
  const [shown, setShown] = useState<Generation | null>(null);
  usePreload(engines.versifier);

  const key = commissionKey(commission);
  const paidBefore = [shown, ...recents].find((each) => each && commissionKey(each) === key);
  const hasUnkeptText = !paidBefore && commission.inputText.trim() !== '';

  function edit(changes: Partial<Commission>) {
    setCommission({ ...commission, ...changes });
    setProblem(null);
  }

  function show(generation: Generation) {
    setProblem(null);
    setShown(generation);
    onShown();
  }

  function reopen(generation: Generation) {
    const { inputText, targetMeter } = generation;
    cancel();
    // Text that the user is still writing stays in the field.
    if (!hasUnkeptText) setCommission({ inputText, targetMeter });
    show(generation);
  }

  function refuse(cause: VersifyProblem) {
    haptics.warning();
    setProblem(cause);
    setShown(null);
  }

  async function versify() {
    if (paidBefore) return show(paidBefore);
    const { inputText, targetMeter } = commission;
    const cause = findProseProblem(inputText);
    if (cause) return refuse(cause);
    const outcome = await pay(GENERATION_COST, async () => {
      const work = (await engines.versifier())(inputText, targetMeter);
      return settleGeneration(await run(work), commission, crypto.randomId());
    });
    if (!outcome) return;
    if ('cause' in outcome) return refuse(outcome.cause);
    haptics.tap();
    show(outcome);
    await remember(outcome);
  }

  const isCurrent = shown !== null && paidBefore === shown;
  const isFree = Boolean(paidBefore) && !isCurrent;
  const state = {
    commission,
    problem,
    shown,
    recents,
    progress,
    isFree,
    isCurrent,
    isBusy,
    hasFailed,
    hasUnkeptText,
  };
  return { ...state, edit, versify, cancel, reopen };
}

export type Versifying = ReturnType<typeof useVersifying>;
