import { createStore, del, get, keys, set } from 'idb-keyval';

import type { ImageFiles } from '../../services/ports';

const folder = createStore('image-files', 'files');

async function readBlob(name: string): Promise<Blob> {
  const blob = await get<Blob>(name, folder);
  if (!blob) throw new Error(`There is no image file named ${name}`);
  return blob;
}

/** A download stands in for both the gallery and the share sheet. */
export async function download(name: string, destination: 'gallery' | 'shared') {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(name));
  link.download = `${destination}-${name}`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const imageFiles: ImageFiles = {
  async write(name, base64) {
    const decoded = await fetch(`data:application/octet-stream;base64,${base64}`);
    await set(name, await decoded.blob(), folder);
  },
  read: async (name) => new Uint8Array(await (await readBlob(name)).arrayBuffer()),
  list: () => keys<string>(folder),
  remove: (name) => del(name, folder),
  share: (name) => download(name, 'shared'),
};
