import { Asset } from 'expo-asset';

import type { ReadAsset } from '../../services/ports';

export const readAsset: ReadAsset = async (asset) => {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`The asset server answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
};
