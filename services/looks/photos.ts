import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { Gallery } from '../ports';
import { BLACK, toHex, washNeeded, WHITE } from './colors';
import { brightnessAt, decodeImage, drawImageIn, pixelsOf } from './draw/skia';
import { clamp, times } from './geometry';
import type { ImageStore } from './imageStore';
import type { Photo } from './look';

/** Enough to fill a phone's screen or a story card without being enlarged. */
const LONGEST_SIDE = 2560;
const SAMPLE = { width: 24, height: 24 };
const FIRST_DIM = { min: 0.15, max: 0.6 };

/** The colors a tenth of the way in from the photo's darkest and lightest parts. */
function extremesOf(image: SkImage) {
  const pixels = pixelsOf(SAMPLE, (canvas) => drawImageIn(canvas, image, SAMPLE));
  const darkestFirst = times(pixels.length / 4, (index) => index * 4).sort(
    (a, b) => brightnessAt(pixels, a) - brightnessAt(pixels, b),
  );
  const [shadow, highlight] = [0.1, 0.9].map((share) => {
    const at = darkestFirst[Math.floor(darkestFirst.length * share)];
    return toHex({ r: pixels[at], g: pixels[at + 1], b: pixels[at + 2] });
  });
  return { shadow, highlight };
}

export function createPhotos(gallery: Gallery, images: ImageStore) {
  // A decoded photo takes some 20 MB, so only the last one asked for is held.
  let held: { file: string; image: SkImage } | null = null;

  return {
    async load(file: string): Promise<SkImage> {
      if (held?.file === file) return held.image;
      const image = decodeImage(Skia.Data.fromBytes(await images.read(file)));
      held = { file, image };
      return image;
    },
    /** Copies the chosen photo into the app, dimmed enough for pale text, and hands it to `adopt`. */
    async pick(adopt: (photo: Photo) => void): Promise<'done' | 'denied'> {
      if (!(await gallery.askToRead())) return 'denied';
      const base64 = await gallery.pickPhoto(LONGEST_SIDE);
      if (base64 === null) return 'done';
      const image = decodeImage(Skia.Data.fromBase64(base64));
      const tones = extremesOf(image);
      const dim = clamp(washNeeded(WHITE, BLACK, [tones.highlight]), FIRST_DIM.min, FIRST_DIM.max);
      const file = await images.add(base64, 'jpg');
      held = { file, image };
      adopt({ type: 'photo', file, ...tones, x: 0.5, y: 0.5, zoom: 1, dim, blur: 0 });
      images.settle(file);
      return 'done';
    },
  };
}
