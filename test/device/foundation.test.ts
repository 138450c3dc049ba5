import { Asset } from 'expo-asset';
import * as Clipboard from 'expo-clipboard';
import * as Crypto from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';

import { clipboard } from '../../services/device/clipboard';
import { crypto } from '../../services/device/crypto';
import { haptics } from '../../services/device/haptics';
import { readAsset } from '../../services/device/readAsset';
import { vault } from '../../services/device/vault';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async () => 'kept'),
  setItemAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('the vault keeps its values on this device', async () => {
  await vault.write('wallet', 'kept');
  expect(await vault.read('wallet')).toBe('kept');
  const options = { keychainAccessible: 'this device only' };
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('wallet', 'kept', options);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('wallet', options);
});

test('an asset is read from its local copy', async () => {
  const file = new File(Paths.cache, 'weights.bin');
  file.write(new Uint8Array([1, 2, 3]));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({
    downloadAsync: async () => ({ localUri: file.uri }),
  });
  expect([...(await readAsset(7))]).toEqual([1, 2, 3]);
});

test('hashes are SHA-256', async () => {
  const digest = jest.spyOn(Crypto, 'digestStringAsync').mockResolvedValue('abc');
  expect(await crypto.sha256('apple:1')).toBe('abc');
  expect(digest).toHaveBeenCalledWith('SHA-256', 'apple:1');
});

test('a refused copy is an error', async () => {
  jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(false);
  await expect(clipboard.copy('بيت')).rejects.toThrow();
});

test('a tap is light, and its failure goes no further', () => {
  const impact = jest.spyOn(Haptics, 'impactAsync').mockRejectedValue(new Error('no motor'));
  haptics.tap();
  expect(impact).toHaveBeenCalledWith('light');
});
