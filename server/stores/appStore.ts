import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import type { Config } from '../config';
import { askStore, type StoreAnswer } from './request';
import { cacheToken } from './tokenCache';
import { StoreError, type Verdict, type Verifier } from './verifier';

const TOKEN_LIFETIME_SECONDS = 300;
const INVALID_TRANSACTION_ID = 4000006;
const TRANSACTION_NOT_FOUND = 4040010;

const successSchema = z.object({ signedTransactionInfo: z.string() });
const errorSchema = z.object({ errorCode: z.number() });
const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  environment: z.string(),
  type: z.string(),
  productId: z.string(),
  quantity: z.int().positive(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});

const errorCodeOf = ({ body }: StoreAnswer) => errorSchema.safeParse(body).data?.errorCode;
const summary = (answer: StoreAnswer) => errorCodeOf(answer) ?? answer.status;

/** Checks a transaction with the App Store Server API's Get Transaction Info. */
export function createAppStoreVerifier(config: Config): Verifier {
  const bearer = cacheToken(async () => ({
    lifetimeSeconds: TOKEN_LIFETIME_SECONDS,
    token: await new SignJWT({ bid: config.APPLE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID, typ: 'JWT' })
      .setIssuer(config.APPLE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime(`${TOKEN_LIFETIME_SECONDS}s`)
      .sign(config.APPLE_PRIVATE_KEY),
  }));

  function judge({ body }: StoreAnswer, id: string, asked: 'Production' | 'Sandbox'): Verdict {
    // The JWS comes straight from Apple over TLS, never from the client, so it is only decoded.
    const transaction = transactionSchema.parse(
      decodeJwt(successSchema.parse(body).signedTransactionInfo),
    );
    if (transaction.environment !== asked) {
      throw new StoreError(`App Store ${asked} answered for another environment`);
    }
    // Another spelling of an id, such as one with a leading zero, would be credited a second time.
    if (transaction.transactionId !== id) return { reason: 'not_found' };
    if (transaction.bundleId !== config.APPLE_BUNDLE_ID) return { reason: 'wrong_app' };
    if (transaction.revocationDate !== undefined) return { reason: 'refunded' };
    if (transaction.type !== 'Consumable') return { reason: 'unknown_product' };
    return {
      productId: transaction.productId,
      quantity: transaction.quantity,
      deviceId: transaction.appAccountToken,
      isTest: asked === 'Sandbox',
    };
  }

  return async (id) => {
    const path = `/inApps/v1/transactions/${id}`;
    const request = {
      headers: { authorization: `Bearer ${await bearer.get()}`, accept: 'application/json' },
      signal: AbortSignal.timeout(config.STORE_TIMEOUT_MS),
    };

    const production = await askStore(config.APPLE_API_URL + path, request);
    if (production.status === 200) return judge(production, id, 'Production');
    if (errorCodeOf(production) === INVALID_TRANSACTION_ID) return { reason: 'not_found' };
    const absentFromProduction = errorCodeOf(production) === TRANSACTION_NOT_FOUND;
    // App Review buys in the sandbox, and production answers 401 until the app is released.
    if (!absentFromProduction && production.status !== 401) {
      throw new StoreError(`App Store answered ${summary(production)}`);
    }

    const sandbox = await askStore(config.APPLE_SANDBOX_API_URL + path, request);
    if (sandbox.status === 200) return judge(sandbox, id, 'Sandbox');
    if (absentFromProduction && errorCodeOf(sandbox) === TRANSACTION_NOT_FOUND) {
      return { reason: 'not_found' };
    }
    throw new StoreError(`App Store answered ${summary(production)}, sandbox ${summary(sandbox)}`);
  };
}
