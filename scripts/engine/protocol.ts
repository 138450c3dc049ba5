/** Answers one parsed request line. Each op declares the fields that it reads. */
export type Op = (request: never) => unknown;

/** Defers loading an engine's data until a request needs it. */
export function lazy<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
