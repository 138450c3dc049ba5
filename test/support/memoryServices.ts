import { createHash, randomUUID } from 'node:crypto';

export function memoryStorage(rows = new Map()) {
  return {
    rows,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    getAllKeys: async () => [...rows.keys()],
  };
}

export function memoryVault(values = new Map()) {
  return {
    values,
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

/** The services that storage and the wallet need, in memory. */
export function memoryServices() {
  return {
    storage: memoryStorage(),
    vault: memoryVault(),
    crypto: {
      randomId: () => randomUUID(),
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
  };
}
