import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ImageFiles } from '../ports';

const folder = () => new Directory(Paths.document, 'images');

export const imageFile = (name: string) => new File(folder(), name);

export const imageFiles: ImageFiles = {
  async write(name, base64) {
    folder().create({ idempotent: true });
    imageFile(name).write(base64, { encoding: 'base64' });
  },
  read: (name) => imageFile(name).bytes(),
  async list() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map((entry) => entry.name);
  },
  remove: async (name) => imageFile(name).delete(),
  share: (name) => shareAsync(imageFile(name).uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
