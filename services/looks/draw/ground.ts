import { Skia, TileMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { BLACK } from '../colors';
import type { Size } from '../geometry';
import type { Gradient, Photo } from '../look';
import { placePhoto } from '../photoPlacement';
import type { Stage } from '../stage';
import { flood, ovalGradient } from './shaders';
import { colorOf, drawImageIn, paintOf, rectOf, sizeOf } from './skia';

/** In page units, at full blur. */
const BLUR_SIGMA = 14;

function gradientShader({ from, to, direction }: Gradient, page: Size) {
  const colors = [colorOf(from), colorOf(to)];
  if (direction === 'radial') return ovalGradient(page, Math.SQRT2, colors, [0, 1]);
  // From the top right, where reading starts.
  const start = { x: page.width, y: 0 };
  const end = {
    x: direction === 'down' ? page.width : 0,
    y: direction === 'across' ? 0 : page.height,
  };
  return Skia.Shader.MakeLinearGradient(start, end, colors, null, TileMode.Clamp);
}

function drawPhoto(canvas: SkCanvas, photo: Photo, image: SkImage, page: Size) {
  const paint = Skia.Paint();
  const sigma = photo.blur * BLUR_SIGMA;
  if (sigma > 0)
    paint.setImageFilter(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null));
  drawImageIn(canvas, image, placePhoto(photo, sizeOf(image), page), paint);
  canvas.drawRect(rectOf(page), paintOf(BLACK, photo.dim));
}

/** A photo that is still loading, or is lost, leaves its own middle tone. */
export function drawGround(canvas: SkCanvas, { look, page, inks }: Stage, image: SkImage | null) {
  const { background } = look;
  canvas.drawColor(colorOf(inks.ground));
  if (background.type === 'gradient') flood(canvas, page, gradientShader(background, page));
  if (background.type === 'photo' && image) drawPhoto(canvas, background, image, page);
}
