import { z } from 'zod';

export const CONFIRM_PATH = '/payments/confirm';

/** A Play token is opaque, but dots alone would change the meaning of the URL it is put in. */
const PAYMENT_REF = /^(apple:\d{1,32}|google:(?!\.+$)[!-~]{1,1900})$/;

export const confirmRequestSchema = z.object({
  paymentRef: z.string().regex(PAYMENT_REF),
  /** What the app believes it bought. It never affects the credit. */
  quantity: z.int().positive(),
  deviceId: z.guid().toLowerCase(),
});

/** The payment was examined and earns nothing. */
const refusalSchema = z.enum([
  'not_found',
  'refunded',
  'wrong_app',
  'wrong_device',
  'unknown_product',
  'invalid_request',
]);

/** Nothing is decided yet: the same request may succeed later. */
const delaySchema = z.enum(['payment_pending', 'unavailable', 'rate_limited']);

export const confirmReplySchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), credited: z.int().positive() }),
  z.object({ ok: z.literal(false), reason: z.union([refusalSchema, delaySchema]) }),
]);

export type ConfirmRequest = z.infer<typeof confirmRequestSchema>;
export type ConfirmReply = z.infer<typeof confirmReplySchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type Reason = Refusal | z.infer<typeof delaySchema>;

export const isRefusal = (reason: Reason): reason is Refusal =>
  refusalSchema.safeParse(reason).success;
