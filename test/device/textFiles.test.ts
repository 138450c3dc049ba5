import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { pickTextFile } from '../../services/device/pickTextFile';
import { textSharing } from '../../services/device/textSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('text goes to the share sheet as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await textSharing.share('قفا نبك');
  expect(share).toHaveBeenCalledWith({ message: 'قفا نبك' });
});

test('a shared file replaces an earlier one of its name', async () => {
  await textSharing.shareFile('diwan.txt', 'نسخة قديمة طويلة');
  await textSharing.shareFile('diwan.txt', 'قفا نبك');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('قفا نبك');
  expect(options).toMatchObject({ mimeType: 'text/plain' });
});

test('a picked file has a size even where the picker gives none', async () => {
  const copy = new File(Paths.cache, 'picked.txt');
  copy.write('قفا');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  const file = await pickTextFile();
  expect([file.size, await file.text()]).toEqual([6, 'قفا']);
});

test('a dismissed picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickTextFile()).toBeNull();
});
