import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { clamp } from '../geometry';
import type { Stage } from '../stage';
import { flood, ovalGradient } from './shaders';
import { colorOf, pixelsOf, RGBA } from './skia';

const SIDE = 128;
const SWATCH = { width: SIDE, height: SIDE };

let clouds: SkImage | null = null;

/** Noise is slow to work out at every pixel of a screen, so one seamless swatch is made of it. */
function makeClouds() {
  const noise = Skia.Shader.MakeFractalNoise(1 / 32, 1 / 32, 5, 4, SIDE, SIDE);
  const pixels = pixelsOf(SWATCH, (canvas) => flood(canvas, SWATCH, noise));
  for (let alpha = 3; alpha < pixels.length; alpha += 4) {
    pixels[alpha] = clamp((pixels[alpha] - 80) * 2.2, 0, 255);
  }
  return Skia.Image.MakeImage({ ...SWATCH, ...RGBA }, Skia.Data.fromBytes(pixels), SIDE * 4);
}

export function drawAgeing(canvas: SkCanvas, { page, inks }: Stage, age: number) {
  const swatch = (clouds ??= makeClouds());
  if (!swatch) return;
  const color = inks.isDark ? inks.shade : inks.tint;
  const stain = (scale: number, opacity: number) => {
    // Set askew, so that the eye finds no rows in the repeat.
    const [along, across] = [scale * 0.92, scale * 0.39];
    const matrix = Skia.Matrix([along, -across, 0, across, along, 0, 0, 0, 1]);
    const mask = swatch.makeShaderOptions(
      TileMode.Repeat,
      TileMode.Repeat,
      FilterMode.Linear,
      MipmapMode.None,
      matrix,
    );
    const tint = Skia.Shader.MakeColor(colorOf(color));
    flood(canvas, page, Skia.Shader.MakeBlend(BlendMode.SrcIn, mask, tint), opacity);
  };
  stain(3.4, (inks.isDark ? 0.6 : 0.17) * age);
  stain(0.83, 0.06 * age);
  const edges = [0, 0.1 * age, 0.42 * age].map((opacity) => colorOf(color, opacity));
  flood(canvas, page, ovalGradient(page, Math.SQRT2, edges, [0.45, 0.72, 1]));
}
