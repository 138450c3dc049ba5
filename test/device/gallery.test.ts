import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { gallery } from '../../services/device/gallery';
import { imageFiles } from '../../services/device/imageFiles';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function offerPhoto(uprightSize) {
  const [picked, copy] = ['picked.heic', 'copy.jpg'].map((name) => new File(Paths.cache, name));
  picked.write('original');
  copy.write('AQID', { encoding: 'base64' });
  const image = { ...uprightSize, release() {}, saveAsync: async () => ({ uri: copy.uri }) };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image, release() {} };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: picked.uri }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { resize: context.resize, copy };
}

test.each([
  [{ width: 8000, height: 6000 }, [[{ width: 2560 }]]],
  [{ width: 6000, height: 8000 }, [[{ height: 2560 }]]],
  [{ width: 800, height: 600 }, []],
])('a photo of %j is scaled down by its longer side, never up', async (size, resizes) => {
  const { resize, copy } = offerPhoto(size);
  expect(await gallery.pickPhoto(2560)).toBe('AQID');
  expect(resize.mock.calls).toEqual(resizes);
  expect(copy.exists).toBe(false);
});

test('closing the picker gives no photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await gallery.pickPhoto(2560)).toBeNull();
});

test('saving asks to write only', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await gallery.askToWrite()).toBe(false);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('an image file is kept by name, saved, shared and removed', async () => {
  expect(await imageFiles.list()).toEqual([]);
  await imageFiles.write('card.png', 'AQID');
  expect(await imageFiles.list()).toEqual(['card.png']);
  expect([...(await imageFiles.read('card.png'))]).toEqual([1, 2, 3]);

  const { uri } = new File(Paths.document, 'images', 'card.png');
  await gallery.add('card.png');
  expect(Asset.create).toHaveBeenCalledWith(uri);
  await imageFiles.share('card.png');
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'image/png', UTI: 'public.png' });

  await imageFiles.remove('card.png');
  expect(await imageFiles.list()).toEqual([]);
});
