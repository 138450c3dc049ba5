import type { View } from 'react-native';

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

/** Pictures kept in the app's own storage, by name. */
export interface ImageFiles {
  write(name: string, base64: string): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
  /** Opens the system's share sheet on a PNG. */
  share(name: string): Promise<void>;
}

/** The user's own photos. */
export interface Gallery {
  askToRead(): Promise<boolean>;
  askToWrite(): Promise<boolean>;
  /** An upright JPEG in base64, no longer on either side than this. Null if none was chosen. */
  pickPhoto(longestSide: number): Promise<string | null>;
  /** Adds one of the app's image files. */
  add(name: string): Promise<void>;
}

/** A PNG in base64 of a mounted view, at the screen's density. */
export type CaptureView = (view: View) => Promise<string>;

/** Keeps the screen on until the function that it returns is called. */
export type KeepAwake = () => () => void;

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
  imageFiles: ImageFiles;
  gallery: Gallery;
  captureView: CaptureView;
  keepAwake: KeepAwake;
}
