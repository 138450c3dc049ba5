import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Refusal } from '../../services/purchases/confirmation';
import type { Config } from '../config';
import { askStore } from './request';
import { cacheToken } from './tokenCache';
import { StoreError, type Verdict, type Verifier } from './verifier';

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});
const stateSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
});
const purchaseSchema = z.object({
  productLineItem: z.tuple([
    z.object({
      productId: z.string(),
      productOfferDetails: z
        .object({ quantity: z.int().positive(), refundableQuantity: z.int().nonnegative() })
        .partial()
        .optional(),
    }),
  ]),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});

/**
 * The errors that are about the token. The status alone cannot tell: Play also answers 400 and
 * 404 when our own package name or account is at fault.
 */
const REFUSAL_BY_ERROR = new Map<string | undefined, Refusal>([
  ['invalid', 'not_found'],
  ['purchaseTokenNotFound', 'not_found'],
  ['purchaseTokenNoLongerValid', 'not_found'],
  ['purchaseTokenDoesNotMatchPackageName', 'wrong_app'],
]);

function judge(body: unknown): Verdict {
  const { purchaseState } = stateSchema.parse(body).purchaseStateContext;
  if (purchaseState === 'PENDING') return { reason: 'payment_pending' };
  if (purchaseState === 'CANCELLED') return { reason: 'refunded' };

  const purchase = purchaseSchema.parse(body);
  const [{ productId, productOfferDetails: offer }] = purchase.productLineItem;
  const notRefunded = offer?.refundableQuantity ?? offer?.quantity ?? 1;
  if (notRefunded === 0) return { reason: 'refunded' };
  return {
    productId,
    quantity: notRefunded,
    deviceId: purchase.obfuscatedExternalAccountId,
    isTest: purchase.testPurchaseContext !== undefined,
  };
}

async function signIn({ GOOGLE_SERVICE_ACCOUNT: account, STORE_TIMEOUT_MS }: Config) {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(account.private_key);
  const { status, body } = await askStore(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  if (status !== 200) throw new StoreError(`Google sign-in answered ${status}`);
  const granted = tokenSchema.parse(body);
  return { token: granted.access_token, lifetimeSeconds: granted.expires_in };
}

/** Checks a purchase token with the Play Developer API's purchases.productsv2. */
export function createGooglePlayVerifier(config: Config): Verifier {
  const bearer = cacheToken(() => signIn(config));
  const app = `${config.GOOGLE_API_URL}/androidpublisher/v3/applications/${config.GOOGLE_PACKAGE_NAME}`;

  return async (token) => {
    const signal = AbortSignal.timeout(config.STORE_TIMEOUT_MS);
    const { status, body } = await askStore(
      `${app}/purchases/productsv2/tokens/${encodeURIComponent(token)}`,
      { headers: { authorization: `Bearer ${await bearer.get()}` }, signal },
    );
    if (status === 200) return judge(body);
    if (status === 401) bearer.discard();

    const error = errorSchema.safeParse(body).data?.error.errors.at(0)?.reason;
    const reason = [400, 404, 410].includes(status) && REFUSAL_BY_ERROR.get(error);
    if (reason) return { reason };
    throw new StoreError(`Google Play answered ${status} (${error ?? 'no reason'})`);
  };
}
