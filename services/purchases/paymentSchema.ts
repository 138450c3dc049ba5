import { z } from 'zod';

export const paymentSchema = z.object({ paymentRef: z.string(), quantity: z.int().positive() });

export type Payment = z.infer<typeof paymentSchema>;
