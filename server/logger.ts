import { pino } from 'pino';

import type { Config } from './config';
import { StoreError } from './stores/verifier';

/**
 * Libraries put URLs, query parameters and request bodies in their messages, so an error is
 * logged as its class and code. Only our own store errors keep their text.
 */
function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.name === 'Error' ? error.constructor.name : error.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof StoreError ? error.message : undefined,
    cause: describeError(error.cause),
  };
}

export const createLogger = (level: Config['LOG_LEVEL']) =>
  pino({ level, serializers: { err: describeError } });
