import { expect, test, vi } from 'vitest';

import { EXAMPLE_VERSES } from '../../constants/exampleVerses';
import { readFont } from '../../test/support/headlessSkia';
import { memoryImageFiles } from '../../test/support/memoryImages';
import { memoryServices } from '../../test/support/memoryServices';
import { backdropPicture, versePicture } from '../looks/draw/pictures';
import { colorOf, pixelsOf, rasterise } from '../looks/draw/skia';
import { createImageStore } from '../looks/imageStore';
import { READY_LOOKS } from '../looks/readyLooks';
import { setStage } from '../looks/stage';
import { createTypecase } from '../looks/type/typecase';
import { createAutosaves } from '../storage/autosaves';
import { createRecords } from '../storage/records';
import { captureCard, captureSize } from './capture';
import { CARD_SIZES } from './design';
import { cardPicture } from './drawCard';

vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../test/support/headlessSkia')).headlessSkia(),
);

const { square } = CARD_SIZES;
const loadType = createTypecase(readFont);
const PLAINEST = READY_LOOKS.at(-1).look;
// JPEG, which encodes far faster: the check reads either.
const shot = (draw, size = square) => rasterise(size, draw, (image) => image.encodeToBase64(3, 90));
const shotOf = (picture, size) => shot((canvas) => canvas.drawPicture(picture), size);

async function cardIn(look, verse = EXAMPLE_VERSES[0]) {
  const stage = setStage(look, square);
  const words = versePicture(stage, verse, await loadType(look.fontId));
  return cardPicture([backdropPicture(stage, null), words], [], square);
}

async function captured(take, picture) {
  const services = { ...memoryServices(), imageFiles: memoryImageFiles() };
  const records = createRecords(services);
  const images = createImageStore(services, records, createAutosaves(records));
  const file = await captureCard({ take, picture, size: square }, images);
  expect(await services.imageFiles.list()).toEqual(file ? [file] : []);
  return file;
}

vi.stubGlobal('requestAnimationFrame', setImmediate);

test.each([1, 1.5, 2, 2.625, 2.75, 3, 3.5])(
  'at density %d every shape is captured at 1080 or more',
  (density) => {
    for (const card of Object.values(CARD_SIZES)) {
      const { width, height } = captureSize(card, density);
      expect(width * density).toBeGreaterThanOrEqual(1080);
      expect(Number.isInteger(height)).toBe(true);
    }
  },
);

// The looks with no ornament differ least from a blank.
test.each(READY_LOOKS.filter(({ look }) => look.ornament === null))(
  'a true capture of $name is accepted, and its bare ground is not',
  async ({ look }) => {
    const picture = await cardIn({ ...look, fontSize: 50 }, { sadr: 'قفا نبك', ajuz: null });
    const bare = shot((canvas) => canvas.drawColor(colorOf(setStage(look, square).inks.ground)));
    expect(await captured(async () => shotOf(picture), picture)).not.toBeNull();
    expect(await captured(async () => bare, picture)).toBeNull();
  },
);

test('a capture that is clear, small, undecodable or refused gives nothing', async () => {
  const picture = await cardIn(PLAINEST);
  const half = { width: 540, height: 540 };
  const clear = rasterise(
    square,
    () => {},
    (image) => image.encodeToBase64(),
  );
  for (const png of [clear, shotOf(cardPicture([picture], [], half), half), 'AAAA']) {
    expect(await captured(async () => png, picture)).toBeNull();
  }
  expect(await captured(() => Promise.reject(new Error('no view')), picture)).toBeNull();
});

test('a canvas that had not drawn yet is captured again', async () => {
  const picture = await cardIn(PLAINEST);
  const capture = vi
    .fn()
    .mockResolvedValueOnce(shot(() => {}))
    .mockResolvedValue(shotOf(picture));
  expect(await captured(capture, picture)).not.toBeNull();
  expect(capture).toHaveBeenCalledTimes(2);
});

test('the nib is broad one way and fine the other, and a tap leaves a dot', () => {
  const size = { width: 108, height: 108 };
  const inkOf = (pen, ...points) => {
    const picture = cardPicture([], [{ pen, color: '#000000', width: 20, points }], size);
    return (
      pixelsOf(size, (canvas) => canvas.drawPicture(picture)).reduce((sum, byte) => sum + byte, 0) /
      255
    );
  };
  const [falling, rising] = [
    [
      [200, 200],
      [800, 800],
    ],
    [
      [200, 800],
      [800, 200],
    ],
  ];
  expect(inkOf('nib', ...falling) / inkOf('nib', ...rising)).toBeGreaterThan(2.5);
  expect(inkOf('round', ...falling) / inkOf('round', ...rising)).toBeCloseTo(1, 1);
  expect(inkOf('round', [500, 500])).toBeGreaterThan(20);
});
