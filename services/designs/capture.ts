import { Skia, type SkPicture } from '@shopify/react-native-skia';

import { brightnessAt, decodeImage, drawImageIn, pixelsOf, type Draw } from '../looks/draw/skia';
import { times, type Size } from '../looks/geometry';
import { looksAlike } from './likeness';

/** A canvas gives no sign that it has drawn, so each try waits longer than the last. */
const WAITS_MS = [60, 250, 700];
/** Card units to one pixel of the small copies that are compared. */
const SHRINK = 15;

/**
 * The size in points of a view whose capture has at least the card's pixels. Its width is a
 * multiple of 36, which keeps the height of every shape whole.
 */
export function captureSize(card: Size, pixelRatio: number): Size {
  const width = Math.ceil(card.width / pixelRatio / 36) * 36;
  return { width, height: (width * card.height) / card.width };
}

/** view-shot can report success and return a blank image, so the pixels are checked. */
export function showsCard(png: string, picture: SkPicture, card: Size): boolean {
  const image = decodeImage(Skia.Data.fromBase64(png));
  const small = { width: card.width / SHRINK, height: card.height / SHRINK };
  const brightness = (draw: Draw) => {
    const pixels = pixelsOf(small, draw);
    const isOpaque = times(pixels.length / 4, (index) => pixels[index * 4 + 3]).every(Boolean);
    return isOpaque ? times(pixels.length / 4, (index) => brightnessAt(pixels, index * 4)) : null;
  };
  const found =
    image.width() >= card.width ? brightness((canvas) => drawImageIn(canvas, image, small)) : null;
  image.dispose();
  const wanted = brightness((canvas) => {
    canvas.scale(1 / SHRINK, 1 / SHRINK);
    canvas.drawPicture(picture);
  });
  return found !== null && wanted !== null && looksAlike(wanted, found);
}

/** The card as a PNG in base64, or null if no capture showed it. */
export async function captureCard(capture: () => Promise<string>, picture: SkPicture, card: Size) {
  for (const wait of WAITS_MS) {
    await new Promise((resume) => setTimeout(resume, wait));
    const png = await capture()
      .then((taken) => (showsCard(taken, picture, card) ? taken : null))
      .catch(() => null);
    if (png) return png;
  }
  return null;
}
