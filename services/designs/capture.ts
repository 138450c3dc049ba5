import { Skia, type SkPicture } from '@shopify/react-native-skia';

import { brightnessAt, decodeImage, drawImageIn, pixelsOf, type Draw } from '../looks/draw/skia';
import { times, type Size } from '../looks/geometry';
import type { ImageStore } from '../looks/imageStore';
import { CARD_WIDTH } from './design';
import { looksAlike } from './likeness';

/** A canvas gives no sign that it has drawn, so each try waits longer than the last. */
const FRAMES_TO_WAIT = [5, 15, 40];
/** A capture and its picture are compared as copies this many pixels wide. */
const GRID_WIDTH = 144;
/** Pixels are averaged in squares, since fine lines never fall on quite the same ones. */
const CELL = 8;

/**
 * The size in points of a view whose capture has at least the card's pixels. Its width is a
 * multiple of 36, which keeps the height of every shape whole.
 */
export function captureSize(card: Size, pixelRatio: number): Size {
  const width = Math.ceil(card.width / pixelRatio / 36) * 36;
  return { width, height: (width * card.height) / card.width };
}

/** The mean brightness of each cell, or null if any part was left unpainted. */
function brightnessGrid(size: Size, draw: Draw): number[] | null {
  const pixels = pixelsOf(size, draw);
  const columns = size.width / CELL;
  const cells = times(columns * Math.floor(size.height / CELL), () => 0);
  for (let index = 0; index < cells.length * CELL * CELL; index++) {
    if (pixels[index * 4 + 3] === 0) return null;
    const cell =
      Math.floor(index / size.width / CELL) * columns + Math.floor((index % size.width) / CELL);
    cells[cell] += brightnessAt(pixels, index * 4) / CELL ** 2;
  }
  return cells;
}

/** view-shot can report success and return a blank image, so the pixels are checked. */
function showsPicture(png: Uint8Array, picture: SkPicture, view: Size): boolean {
  const scale = GRID_WIDTH / view.width;
  const grid = { width: GRID_WIDTH, height: Math.round(view.height * scale) };
  const image = decodeImage(Skia.Data.fromBytes(png));
  const isSharp = image.width() >= CARD_WIDTH;
  const found = brightnessGrid(grid, (canvas) => drawImageIn(canvas, image, grid));
  image.dispose();
  const wanted = brightnessGrid(grid, (canvas) => {
    canvas.scale(scale, scale);
    canvas.drawPicture(picture);
  });
  return isSharp && found !== null && wanted !== null && looksAlike(wanted, found);
}

interface Capture {
  /** Gives the view as a PNG in base64. */
  take(): Promise<string>;
  /** What the view should show, and its size. */
  picture: SkPicture;
  size: Size;
}

/** Stores a capture and checks the file itself. Gives its name, or null if none showed the card. */
export async function captureCard({ take, picture, size }: Capture, images: ImageStore) {
  for (const frames of FRAMES_TO_WAIT) {
    for (let frame = 0; frame < frames; frame++)
      await new Promise((resume) => requestAnimationFrame(resume));
    const png = await take().catch(() => null);
    if (!png) continue;
    const file = await images.add(png, 'png');
    const check = images.read(file).then((bytes) => showsPicture(bytes, picture, size));
    if (await check.catch(() => false)) return file;
    images.settle(file);
    await images.sweep();
  }
  return null;
}
