import { Mutex } from 'async-mutex';

import { createObservable, type Observable } from '../observable';
import type { Services } from '../ports';
import { decodeRecord, encodeRecord, type RecordKind, type Stored } from './schema';

/** Android writes a row of over 2 MB but cannot read it back; a character takes up to 3 bytes. */
const MAX_RECORD_CHARACTERS = 650_000;

export class RecordTooLargeError extends Error {}

/** Typed records over AsyncStorage. A kind with many records takes an id; a single one does not. */
export interface Records {
  /** Keys of the records met since launch that would not parse. */
  unreadableKeys: Observable<readonly string[]>;
  ids(kind: RecordKind): Promise<string[]>;
  read<Kind extends RecordKind>(kind: Kind, id?: string): Promise<Stored<Kind> | null>;
  /** The records that exist and parse, in the order of their ids. */
  readMany<Kind extends RecordKind>(kind: Kind, ids: readonly string[]): Promise<Stored<Kind>[]>;
  write<Kind extends RecordKind>(kind: Kind, value: Stored<Kind>, id?: string): Promise<void>;
  remove(kind: RecordKind, id?: string): Promise<void>;
}

const keyOf = (kind: RecordKind, id?: string) => (id === undefined ? kind : `${kind}:${id}`);

export function createRecords({ storage, crypto }: Pick<Services, 'storage' | 'crypto'>): Records {
  const unreadableKeys = createObservable<readonly string[]>([]);
  const replaceableKeys = new Set<string>();
  const writes = new Mutex();

  function decode<Kind extends RecordKind>(kind: Kind, key: string, text: string | null) {
    try {
      const value = text === null ? null : decodeRecord(kind, text);
      replaceableKeys.add(key);
      return value;
    } catch {
      replaceableKeys.delete(key);
      if (!unreadableKeys.get().includes(key)) unreadableKeys.set([...unreadableKeys.get(), key]);
      return null;
    }
  }

  async function readKeys<Kind extends RecordKind>(kind: Kind, keys: string[]) {
    await writes.waitForUnlock();
    const texts = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
    return keys.map((key) => decode(kind, key, texts.get(key) ?? null));
  }

  /** An unreadable record is copied aside, whole, before its key is used again. */
  function replace(kind: RecordKind, key: string, change: () => Promise<void>) {
    return writes.runExclusive(async () => {
      if (!replaceableKeys.has(key)) {
        const [[, text]] = await storage.multiGet([key]);
        if (text !== null && decode(kind, key, text) === null) {
          await storage.setItem(`unreadable:${key}:${crypto.randomId()}`, text);
          replaceableKeys.add(key);
        }
      }
      await change();
    });
  }

  return {
    unreadableKeys,
    async ids(kind) {
      const prefix = keyOf(kind, '');
      await writes.waitForUnlock();
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    read: async (kind, id) => (await readKeys(kind, [keyOf(kind, id)]))[0],
    async readMany(kind, ids) {
      const keys = ids.map((id) => keyOf(kind, id));
      return (await readKeys(kind, keys)).filter((value) => value !== null);
    },
    async write(kind, value, id) {
      const key = keyOf(kind, id);
      const text = encodeRecord(kind, value);
      if (text.length > MAX_RECORD_CHARACTERS) throw new RecordTooLargeError(kind);
      await replace(kind, key, () => storage.setItem(key, text));
    },
    remove: (kind, id) => replace(kind, keyOf(kind, id), () => storage.removeItem(keyOf(kind, id))),
  };
}
