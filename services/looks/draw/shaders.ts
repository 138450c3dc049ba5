import {
  Skia,
  TileMode,
  type SkCanvas,
  type SkColor,
  type SkShader,
} from '@shopify/react-native-skia';

import { BLACK } from '../colors';
import type { Box, Size } from '../geometry';
import { paintOf, rectOf } from './skia';

export function flood(canvas: SkCanvas, page: Size, shader: SkShader, opacity = 1) {
  const paint = paintOf(BLACK, opacity);
  paint.setShader(shader);
  paint.setDither(true);
  paint.setAntiAlias(false);
  canvas.drawRect(rectOf(page), paint);
  paint.dispose();
  shader.dispose();
}

/** A gradient from the middle of a box out to the oval that it holds, enlarged by `reach`. */
export function ovalGradient(
  box: Size & Partial<Box>,
  reach: number,
  colors: SkColor[],
  stops: number[],
) {
  const { x = 0, y = 0, width, height } = box;
  const oval = Skia.Matrix([width / 2, 0, x + width / 2, 0, height / 2, y + height / 2, 0, 0, 1]);
  return Skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, reach, colors, stops, TileMode.Clamp, oval);
}
