import { Skia, type SkPicture } from '@shopify/react-native-skia';

import { brightnessAt, decodeImage, drawImageIn, pixelsOf, type Draw } from '../looks/draw/skia';
import { times, type Size } from '../looks/geometry';
import { CARD_WIDTH } from './design';
import { looksAlike } from './likeness';

/** A canvas gives no sign that it has drawn, so each try waits longer than the last. */
const WAITS_MS = [60, 250, 700];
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
function showsPicture(png: string, picture: SkPicture, view: Size): boolean {
  const scale = GRID_WIDTH / view.width;
  const grid = { width: GRID_WIDTH, height: Math.round(view.height * scale) };
  const image = decodeImage(Skia.Data.fromBase64(png));
  const isSharp = image.width() >= CARD_WIDTH;
  const found = brightnessGrid(grid, (canvas) => drawImageIn(canvas, image, grid));
  image.dispose();
  const wanted = brightnessGrid(grid, (canvas) => {
    canvas.scale(scale, scale);
    canvas.drawPicture(picture);
  });
  return isSharp && found !== null && wanted !== null && looksAlike(wanted, found);
}

/** The view that shows this picture, as a PNG in base64, or null if no capture showed it. */
export async function captureCard(capture: () => Promise<string>, picture: SkPicture, view: Size) {
  for (const wait of WAITS_MS) {
    await new Promise((resume) => setTimeout(resume, wait));
    const png = await capture()
      .then((taken) => (showsPicture(taken, picture, view) ? taken : null))
      .catch(() => null);
    if (png) return png;
  }
  return null;
}
