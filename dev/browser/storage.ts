import { del, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStore, Vault } from '../../services/ports';

/** IndexedDB, since AsyncStorage's own web store holds 5 MB: far less than a phone's. */
export const storage: KeyValueStore = {
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
  async multiGet(wanted) {
    const values = await getMany<string | undefined>([...wanted]);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
};

export const vault: Vault = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
