import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { Gallery } from '../ports';
import { imageFile } from './imageFiles';

/** Loading turns the photo upright, so only then is it known which side is the longer. */
async function scaledCopy(uri: string, longestSide: number): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > longestSide) {
      const fullSize = image;
      image = await context
        .resize(width > height ? { width: longestSide } : { height: longestSide })
        .renderAsync();
      fullSize.release();
    }
    return new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri);
  } finally {
    image.release();
    context.release();
  }
}

export const gallery: Gallery = {
  askToRead: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  askToWrite: async () => (await requestPermissionsAsync(true)).granted,
  async pickPhoto(longestSide) {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!assets) return null;
    const copy = await scaledCopy(assets[0].uri, longestSide);
    const base64 = await copy.base64();
    // Both are in the app's cache: the picker hands over a copy, never the original.
    [copy, new File(assets[0].uri)].forEach((file) => file.delete());
    return base64;
  },
  async add(name) {
    await Asset.create(imageFile(name).uri);
  },
};
