import { Router, urlencoded, type RequestHandler, type Response } from 'express';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { STAND_IN_APP_ID, type FindPurchase, type StorePurchase } from './storePurchase';

const CLIENT_EMAIL = 'payments@watad.test';
const PLAY_STATES = { paid: 'PURCHASED', pending: 'PENDING', refunded: 'CANCELLED' };

const fail = (response: Response, code: number, reason: string) =>
  response.status(code).json({ error: { code, errors: [{ reason }] } });

function productPurchaseV2({ quantity = 1, refundedQuantity = 0, ...purchase }: StorePurchase) {
  return {
    kind: 'androidpublisher#productPurchaseV2',
    purchaseStateContext: { purchaseState: PLAY_STATES[purchase.state ?? 'paid'] },
    testPurchaseContext: purchase.isTest ? { fopType: 'TEST' } : undefined,
    obfuscatedExternalAccountId: purchase.deviceId,
    productLineItem: [
      {
        productId: purchase.productId,
        productOfferDetails: {
          quantity,
          refundableQuantity: quantity - refundedQuantity,
          consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED',
        },
      },
    ],
  };
}

/** Google's token exchange and the Play Developer API's purchases.productsv2. */
export function fakeGooglePlay(url: string, find: FindPurchase) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const tokenUri = `${url}/token`;
  const accessTokens = new Set<string>();

  const exchangeAssertion: RequestHandler = async ({ body }, response) => {
    const assertion = await jwtVerify(body.assertion, publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: tokenUri,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => undefined);
    if (
      body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      assertion?.payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    const token = randomUUID();
    accessTokens.add(token);
    return response.json({ access_token: token, expires_in: 3599, token_type: 'Bearer' });
  };

  const getPurchase: RequestHandler<{ app: string; token: string }> = async (request, response) => {
    const bearer = request.headers.authorization?.replace('Bearer ', '') ?? '';
    if (!accessTokens.has(bearer)) return fail(response, 401, 'authError');
    if (request.params.app !== STAND_IN_APP_ID) return fail(response, 404, 'applicationNotFound');
    const found = await find(request.params.token);
    if (!found) return fail(response, 400, 'invalid');
    if ('status' in found) return response.status(found.status).send(found.body);
    if (found.otherApp) return fail(response, 400, 'purchaseTokenDoesNotMatchPackageName');
    return response.json(productPurchaseV2(found));
  };

  return {
    accessTokens,
    routes: Router()
      .post('/token', urlencoded(), exchangeAssertion)
      .get(
        '/androidpublisher/v3/applications/:app/purchases/productsv2/tokens/:token',
        getPurchase,
      ),
    settings: {
      GOOGLE_PACKAGE_NAME: STAND_IN_APP_ID,
      GOOGLE_API_URL: url,
      GOOGLE_SERVICE_ACCOUNT: JSON.stringify({
        client_email: CLIENT_EMAIL,
        private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
        token_uri: tokenUri,
      }),
    },
  };
}
