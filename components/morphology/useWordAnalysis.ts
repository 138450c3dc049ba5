import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useEngines } from '../../contexts/EnginesContext';
import { useServices } from '../../contexts/ServicesContext';
import type { AnalysisProblem } from '../../engine/words/analyser';
import { checkWord } from '../../engine/words/checkWord';
import { usePaidAction } from '../../hooks/usePaidAction';
import { useRecents } from '../../hooks/useRecents';
import { ANALYSIS_COST, analyseWord } from '../../services/morphology/analyseWord';
import type { MorphResult } from '../../services/morphology/morphResult';

export function useWordAnalysis() {
  const engines = useEngines();
  const { crypto, haptics } = useServices();
  const { pay, isBusy, hasFailed } = usePaidAction('morph');
  const { recents, remember } = useRecents('morphResults', ({ word }) => word);
  const [input, setInput] = useState('');
  const [problem, setProblem] = useState<AnalysisProblem | null>(null);
  const [result, setResult] = useState<MorphResult | null>(null);

  // The data loads while the user types. If that fails, Analyse tries again and says so.
  useEffect(() => void engines.wordAnalyser().catch(() => {}), [engines]);

  const checked = checkWord(input);
  const paidBefore =
    'word' in checked ? recents.find(({ word }) => word === checked.word) : undefined;

  function type(text: string) {
    setInput(text);
    setProblem(null);
  }

  function show(shown: MorphResult) {
    Keyboard.dismiss();
    setProblem(null);
    setResult(shown);
  }

  function reopen(recent: MorphResult) {
    setInput(recent.word);
    show(recent);
  }

  function refuse(reason: AnalysisProblem) {
    haptics.warning();
    setProblem(reason);
    setResult(null);
  }

  async function analyse() {
    if (paidBefore) return show(paidBefore);
    // An empty field goes on to `pay`, so that with no commands left Analyse opens the Store.
    if ('problem' in checked && checked.problem !== 'empty') return refuse(checked.problem);
    const outcome = await pay(ANALYSIS_COST, async () =>
      analyseWord(await engines.wordAnalyser(), input, crypto.randomId()),
    );
    if (!outcome) return;
    if ('problem' in outcome) return refuse(outcome.problem);
    haptics.tap();
    show(outcome);
    await remember(outcome);
  }

  // Beside the result just paid for, "free" would read as if it had cost nothing.
  const isFree = paidBefore !== undefined && paidBefore.id !== result?.id;
  return { input, problem, result, recents, isFree, isBusy, hasFailed, type, analyse, reopen };
}
