import { json, Router, type ErrorRequestHandler, type Response } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Logger } from 'pino';

import {
  CONFIRM_PATH,
  confirmRequestSchema,
  type ConfirmReply,
  type Reason,
} from '../services/purchases/confirmation';
import { confirmPayment, type Backends } from './confirmPayment';

const STATUS: Record<Reason, number> = {
  payment_pending: 202,
  invalid_request: 400,
  not_found: 422,
  refunded: 422,
  wrong_app: 422,
  wrong_device: 422,
  unknown_product: 422,
  rate_limited: 429,
  unavailable: 503,
};

export function createRoutes(backends: Backends, requestsPerMinute: number, logger: Logger) {
  function answer(response: Response, reply: ConfirmReply) {
    logger.info(reply, 'answered');
    response.status(reply.ok ? 200 : STATUS[reply.reason]).json(reply);
  }

  const limitRate = rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // This check would print the address that it finds fault with.
    validate: { ip: false },
    handler: (_request, response) => answer(response, { ok: false, reason: 'rate_limited' }),
  });

  const answerError: ErrorRequestHandler = (err, _request, response, _next) => {
    // The body parser sets `expose` on the client's own faults: bad JSON, or too much of it.
    if (err.expose) return answer(response, { ok: false, reason: 'invalid_request' });
    logger.error({ err }, 'could not check');
    answer(response, { ok: false, reason: 'unavailable' });
  };

  return Router()
    .post(CONFIRM_PATH, limitRate, json({ limit: '4kb' }), async (request, response) => {
      const { data } = confirmRequestSchema.safeParse(request.body);
      if (!data) return answer(response, { ok: false, reason: 'invalid_request' });
      answer(response, await confirmPayment(data, backends));
    })
    .get('/healthz', async (_request, response) => {
      await backends.database.ping();
      response.json({ ok: true });
    })
    .use(answerError);
}
