import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkData,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';

import type { Box, Size } from '../geometry';

export type Draw = (canvas: SkCanvas) => void;

export const rectOf = ({ x = 0, y = 0, width, height }: Size & Partial<Box>) =>
  Skia.XYWHRect(x, y, width, height);

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

export function colorOf(hex: string, opacity = 1) {
  const color = Skia.Color(hex);
  color[3] = opacity;
  return color;
}

/** A fill or, given a line width, a round-ended outline. */
export function paintOf(hex: string, opacity = 1, line?: number): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(colorOf(hex, opacity));
  if (line !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(line);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
}

export function pathOf(data: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(data);
  if (!path) throw new Error('Malformed path data');
  return path;
}

/** Wider than any page, so that no part of a picture is culled. */
export const ANYWHERE = { x: -4000, y: -4000, width: 8000, height: 8000 };

export function record(bounds: Size & Partial<Box>, draw: Draw): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(rectOf(bounds)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function drawImageIn(
  canvas: SkCanvas,
  image: SkImage,
  box: Size & Partial<Box>,
  paint = Skia.Paint(),
) {
  canvas.drawImageRectOptions(
    image,
    rectOf(sizeOf(image)),
    rectOf(box),
    FilterMode.Linear,
    MipmapMode.Linear,
    paint,
  );
}

/** Draws in memory, without the GPU, and hands the result to `read` before freeing it. */
export function rasterise<Result>(
  size: Size,
  draw: Draw,
  read: (image: SkImage) => Result,
): Result {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('No memory for a drawing surface');
  try {
    surface.getCanvas().clear(Skia.Color('transparent'));
    draw(surface.getCanvas());
    const image = surface.makeImageSnapshot();
    const result = read(image);
    image.dispose();
    return result;
  } finally {
    surface.dispose();
  }
}

export const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** Four bytes a pixel: red, green, blue and alpha. */
export function pixelsOf(size: Size, draw: Draw): Uint8Array {
  const pixels = rasterise(size, draw, (image) => image.readPixels(0, 0, { ...size, ...RGBA }));
  if (!pixels) throw new Error('The pixels could not be read');
  return pixels as Uint8Array;
}

/** From 0 to 255, for the pixel whose bytes start here. */
export const brightnessAt = (pixels: Uint8Array, at: number) =>
  0.299 * pixels[at] + 0.587 * pixels[at + 1] + 0.114 * pixels[at + 2];

export function decodeImage(data: SkData): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error('The image could not be decoded');
  return image;
}
