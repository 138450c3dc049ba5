import { useEffect, useEffectEvent, useState } from 'react';

/** Loads again whenever `key` changes. The last value stays meanwhile, so that nothing flickers. */
export function useLoaded<Value>(key: unknown, load: (signal: AbortSignal) => Promise<Value>) {
  const [attempt, setAttempt] = useState(0);
  const [last, setLast] = useState<{ key: unknown; value?: Value; hasFailed: boolean }>();
  const loadNow = useEffectEvent(load);

  useEffect(() => {
    const controller = new AbortController();
    const settle = (hasFailed: boolean, value?: Value) => {
      if (!controller.signal.aborted) setLast({ key, value, hasFailed });
    };
    loadNow(controller.signal).then(
      (value) => settle(false, value),
      () => settle(true),
    );
    return () => controller.abort();
  }, [key, attempt]);

  const isSettled = last !== undefined && last.key === key;
  return {
    value: last?.value,
    isReady: isSettled && !last.hasFailed,
    hasFailed: isSettled && last.hasFailed,
    retry: () => setAttempt(attempt + 1),
  };
}
