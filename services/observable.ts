/** A value that React can follow with `useSyncExternalStore`. */
export interface Observable<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export function createObservable<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
