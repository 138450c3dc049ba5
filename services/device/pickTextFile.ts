import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickTextFile } from '../ports';

export const pickTextFile: PickTextFile = async () => {
  const { assets } = await getDocumentAsync({ type: 'text/plain' });
  if (!assets) return null;
  // The picker's own `size` is missing for some providers; its copy in the cache always has one.
  const copy = new File(assets[0].uri);
  return { size: copy.size, text: () => copy.text() };
};
