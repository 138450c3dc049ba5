import { use, type Context } from 'react';

/** A context's value, for contexts that have no meaning without their provider. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A context was used outside its provider');
  return value;
}
