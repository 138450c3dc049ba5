import type { Billing, Network, PaymentServer } from './purchases/ports';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Secure storage: small values that stay on this device. */
export interface Vault {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Crypto {
  randomId(): string;
  sha256(text: string): Promise<string>;
}

export interface Haptics {
  tap(): void;
  success(): void;
  warning(): void;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

/** The system's share sheet. Dismissing it is not a failure. */
export interface TextSharing {
  share(text: string): Promise<void>;
  shareFile(name: string, text: string): Promise<void>;
}

export interface TextFile {
  /** In bytes. */
  size: number;
  text(): Promise<string>;
}

/** Null if the user picks nothing. */
export type PickTextFile = () => Promise<TextFile | null>;

export type ReadAsset = (asset: number) => Promise<Uint8Array>;

/** Everything the app asks of a device. An entry point hands in real services or stand-ins. */
export interface Services {
  storage: KeyValueStore;
  vault: Vault;
  crypto: Crypto;
  billing: Billing;
  network: Network;
  paymentServer: PaymentServer;
  haptics: Haptics;
  clipboard: Clipboard;
  textSharing: TextSharing;
  pickTextFile: PickTextFile;
  readAsset: ReadAsset;
}
