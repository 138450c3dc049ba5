import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Gallery } from '../../services/ports';
import { download } from './imageFiles';

/** To try a refusal, set `deny-gallery-read` or `deny-gallery-write` in localStorage. */
const isAllowed = async (access: 'read' | 'write') =>
  !localStorage.getItem(`deny-gallery-${access}`);

export const gallery: Gallery = {
  askToRead: () => isAllowed('read'),
  askToWrite: () => isAllowed('write'),
  async pickPhoto(longestSide) {
    const file = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0].file;
    if (!file) return null;
    const upright = await createImageBitmap(file);
    const scale = Math.min(1, longestSide / Math.max(upright.width, upright.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(upright.width * scale);
    canvas.height = Math.ceil(upright.height * scale);
    canvas.getContext('2d')?.drawImage(upright, 0, 0, canvas.width, canvas.height);
    upright.close();
    return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
  },
  add: (name) => download(name, 'gallery'),
};
