import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { ReadAsset } from '../ports';

export const readAsset: ReadAsset = async (asset) => {
  // In a release build this only copies the file out of the app's own package.
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).bytes();
};
