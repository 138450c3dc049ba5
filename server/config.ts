import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

/** A setting whose text `parse` must accept. The message never repeats the secret. */
const parsedWith = <T>(parse: (text: string) => T, expected: string) =>
  z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(`must be ${expected}`);
      return z.NEVER;
    }
  });

const name = z.string().min(1);
const httpUrl = z.url({ protocol: /^https?$/ });
const wholeNumber = z.coerce.number().int().nonnegative();
const privateKey = (type: 'ec' | 'rsa') =>
  parsedWith(createPrivateKey, 'a private key in PEM form').refine(
    (key) => key.asymmetricKeyType === type,
    `must be an ${type.toUpperCase()} key`,
  );

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: name.default('0.0.0.0'),
  PORT: wholeNumber.max(65_535).default(3000),
  TRUSTED_PROXIES: wholeNumber.default(0),
  RATE_LIMIT_PER_MINUTE: wholeNumber.positive().default(120),
  STORE_TIMEOUT_MS: wholeNumber.positive().default(7000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),

  APPLE_BUNDLE_ID: name,
  APPLE_ISSUER_ID: name,
  APPLE_KEY_ID: name,
  APPLE_PRIVATE_KEY: privateKey('ec'),
  APPLE_API_URL: httpUrl.default('https://api.storekit.apple.com'),
  APPLE_SANDBOX_API_URL: httpUrl.default('https://api.storekit-sandbox.apple.com'),

  GOOGLE_PACKAGE_NAME: name,
  GOOGLE_SERVICE_ACCOUNT: parsedWith<unknown>(JSON.parse, 'the JSON of a key file').pipe(
    z.object({ client_email: name, private_key: privateKey('rsa'), token_uri: httpUrl }),
  ),
  GOOGLE_API_URL: httpUrl.default('https://androidpublisher.googleapis.com'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid setting. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(env, {
    error: (issue) => (issue.input === undefined || issue.input === '' ? 'is missing' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['Fix these settings (see docs/server.md):', ...faults].join('\n'));
}
