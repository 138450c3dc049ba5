const DEVICE_ID = '00000000-0000-4000-8000-000000000001';

const encode = (value) => JSON.stringify({ format: 1, value });

/** Writes raw text into the browser's stand-ins for AsyncStorage and secure storage. */
export async function seedRaw(page, { storage = {}, vault = {} }) {
  // A page of the app's origin on which the app itself is not running.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(async (json) => {
    const { storage, vault } = JSON.parse(json);
    Object.assign(localStorage, vault);
    const opening = indexedDB.open('keyval-store');
    opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction('keyval', 'readwrite');
    for (const key in storage) transaction.objectStore('keyval').put(storage[key], key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, JSON.stringify({ storage, vault }));
}

/** Stores records, given by key, before the app opens. */
export function seedRecords(page, records) {
  const entries = Object.entries(records).map(([key, value]) => [key, encode(value)]);
  return seedRaw(page, { storage: Object.fromEntries(entries) });
}

/** A wallet that holds the first grant and then these entries, oldest first. */
export async function seedLedger(page, changes) {
  const createdAt = changes[0]?.createdAt;
  const entries = [{ type: 'grant', amount: 80, createdAt }, ...changes].map((change, index) => ({
    id: `entry-${index}`,
    action: null,
    paymentRef: null,
    paymentHash: null,
    ...change,
    createdAt: change.createdAt ?? new Date().toISOString(),
  }));
  const rows = entries.map((entry, index) => [`ledger:${DEVICE_ID}:${index + 1}`, entry]);
  await seedRecords(page, Object.fromEntries(rows));
  const wallet = {
    deviceId: DEVICE_ID,
    initialGrantDone: true,
    balance: entries.reduce((sum, e) => sum + (e.type === 'spend' ? -e.amount : e.amount), 0),
    seq: entries.length,
    lastEntry: entries.at(-1),
    recentRefs: [],
  };
  await seedRaw(page, { vault: { wallet: encode(wallet) } });
}

export function seedBalance(page, balance) {
  if (balance === 80) return seedLedger(page, []);
  return seedLedger(page, [
    balance < 80
      ? { type: 'spend', action: 'scan', amount: 80 - balance }
      : { type: 'purchase', amount: balance - 80, paymentRef: 'apple:1' },
  ]);
}

export function seedLongLedger(page, spends) {
  return seedLedger(page, [
    { type: 'purchase', amount: spends, paymentRef: 'apple:1' },
    ...Array(spends).fill({ type: 'spend', action: 'scan', amount: 1 }),
  ]);
}
