import { Router, type RequestHandler } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { STAND_IN_APP_ID, type FindPurchase } from './storePurchase';

const KEY_ID = 'STANDIN123';

/** The App Store Server API's Get Transaction Info, for production and the sandbox. */
export function fakeAppStore(url: string, find: FindPurchase) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const issuer = randomUUID();

  const isAuthorised = (header = '') =>
    jwtVerify(header.replace('Bearer ', ''), publicKey, {
      algorithms: ['ES256'],
      typ: 'JWT',
      issuer,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    }).then(
      (token) => token.protectedHeader.kid === KEY_ID && token.payload.bid === STAND_IN_APP_ID,
      () => false,
    );

  const transactionInfo =
    (environment: 'Production' | 'Sandbox'): RequestHandler<{ id: string }> =>
    async (request, response) => {
      if (!(await isAuthorised(request.headers.authorization))) return response.sendStatus(401);
      const transactionId = BigInt(request.params.id).toString();
      const found = await find(transactionId);
      if (found && 'status' in found) return response.status(found.status).send(found.body);
      if (!found || Boolean(found.isTest) !== (environment === 'Sandbox')) {
        return response.status(404).json({ errorCode: 4040010 });
      }
      const signedTransactionInfo = await new SignJWT({
        transactionId,
        environment,
        bundleId: found.otherApp ?? STAND_IN_APP_ID,
        type: 'Consumable',
        productId: found.productId,
        quantity: found.quantity ?? 1,
        appAccountToken: found.deviceId,
        revocationDate: found.state === 'refunded' ? Date.now() : undefined,
      })
        .setProtectedHeader({ alg: 'ES256' })
        .sign(privateKey);
      return response.json({ signedTransactionInfo });
    };

  return {
    routes: Router()
      .get('/production/inApps/v1/transactions/:id', transactionInfo('Production'))
      .get('/sandbox/inApps/v1/transactions/:id', transactionInfo('Sandbox'))
      // Production as it answers for an app that has not been released.
      .use('/unreleased', (_request, response) => response.sendStatus(401)),
    settings: {
      APPLE_BUNDLE_ID: STAND_IN_APP_ID,
      APPLE_ISSUER_ID: issuer,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      APPLE_API_URL: `${url}/production`,
      APPLE_SANDBOX_API_URL: `${url}/sandbox`,
    },
  };
}
