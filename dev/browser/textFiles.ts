import { getDocumentAsync } from 'expo-document-picker';

import type { PickTextFile, TextSharing } from '../../services/ports';

async function download(name: string, text: string) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A download stands in for the share sheet. */
export const textSharing: TextSharing = {
  share: (text) => download('shared.txt', text),
  shareFile: download,
};

export const pickTextFile: PickTextFile = async () => {
  const { assets } = await getDocumentAsync({ type: 'text/plain', base64: false });
  return assets?.[0].file ?? null;
};
