import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { COMPOSER } from '../constants/strings/composer';
import { DISPLAY } from '../constants/strings/display';
import { LOOKS } from '../constants/strings/looks';
import { finished, newPoem } from '../services/poems/poem';
import { encodeRecord } from '../services/storage/schema';
import { memoryImageFiles } from './support/memoryImages';
import { memoryStorage } from './support/memoryServices';
import { openApp } from './support/openApp';

// Imruʾ al-Qays.
const VERSES = [
  { sadr: 'قفا نبك من ذكرى حبيب ومنزل', ajuz: 'بسقط اللوى بين الدخول فحومل' },
  { sadr: 'مكر مفر مقبل مدبر معا', ajuz: 'كجلمود صخر حطه السيل من عل' },
];
const AMIRI = require.resolve('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf');

beforeAll(async () => {
  // Skia's mock draws on CanvasKit if it finds it. That needs Node's own TextDecoder to start.
  const { TextDecoder } = global;
  global.TextDecoder = jest.requireActual('node:util').TextDecoder;
  const wasmBinary = readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));
  global.CanvasKit = await jest.requireActual('canvaskit-wasm/bin/full/canvaskit')({ wasmBinary });
  global.TextDecoder = TextDecoder;
});

function openWithPoem(url, overrides) {
  const poem = encodeRecord('poem', finished(newPoem('p', { verses: VERSES })));
  return openApp(url, {
    storage: memoryStorage(new Map([['poem:p', poem]])),
    imageFiles: memoryImageFiles(),
    readAsset: async () => new Uint8Array(readFileSync(AMIRI)),
    ...overrides,
  });
}

const verse = (index) => screen.findByLabelText(new RegExp(VERSES[index].sadr));

test('the Display turns its verses, and holds the screen on until it is left', async () => {
  const release = jest.fn();
  const keepAwake = jest.fn(() => release);
  openWithPoem('/display-setup', { keepAwake });
  await verse(0);
  fireEvent.press(screen.getByText(DISPLAY.start));
  await screen.findByLabelText(DISPLAY.pause);
  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));
  await verse(1);
  expect(keepAwake).toHaveBeenCalledTimes(1);
  expect(release).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText(DISPLAY.pause));
  fireEvent.press(screen.getByText(DISPLAY.exit));
  await screen.findByText(DISPLAY.start);
  expect(release).toHaveBeenCalledTimes(1);
});

test('the composer offers every tool, and its slider answers a screen reader', async () => {
  openWithPoem('/compose/p');
  await verse(1);
  for (const name of [...Object.values(LOOKS.tabs), COMPOSER.tabs.draw]) {
    fireEvent.press(screen.getByRole('tab', { name }));
  }
  const width = () => screen.getByRole('slider', { name: COMPOSER.brushWidth });
  fireEvent(width(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(await screen.findByText('٥')).toBeTruthy();
});
