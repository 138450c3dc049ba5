const RENEW_EARLY_SECONDS = 60;

/** Keeps a bearer token until shortly before it expires. Callers share one renewal. */
export function cacheToken(issue: () => Promise<{ token: string; lifetimeSeconds: number }>) {
  let current: Promise<string> | undefined;
  let renewAt = Infinity;

  async function renew() {
    renewAt = Infinity;
    try {
      const { token, lifetimeSeconds } = await issue();
      renewAt = Date.now() + (lifetimeSeconds - RENEW_EARLY_SECONDS) * 1000;
      return token;
    } catch (error) {
      renewAt = 0;
      throw error;
    }
  }

  return {
    get() {
      if (!current || Date.now() >= renewAt) current = renew();
      return current;
    },
    discard() {
      current = undefined;
    },
  };
}
