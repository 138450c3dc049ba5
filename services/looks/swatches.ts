import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { Mutex } from 'async-mutex';

import type { FaceId } from '../../constants/lookIds';
import { LOOKS } from '../../constants/strings/looks';
import { drawBackdrop, drawFullLattice } from './draw/backdrop';
import { colorOf, rasterise, type Draw } from './draw/skia';
import type { Point, Size } from './geometry';
import { photoOf, type Look } from './look';
import { setStage } from './stage';
import { unjustified } from './type/justify';
import type { Type } from './type/typecase';

/** A small picture of a look, measured in pixels. */
export interface Swatch extends Size {
  look: Look;
  /** The size of a sample word, as a share of the width. */
  wordSize?: number;
  /** Shows one part of the page, enlarged: [0, 0] is its top left corner. */
  closeUp?: Point;
}

interface Sources {
  loadType(id: FaceId): Promise<Type>;
  loadPhoto(file: string): Promise<SkImage>;
}

const CLOSE_UP_ZOOM = 2.8;
const MAX_KEPT = 160;

async function prepare(
  { look, width, height, wordSize, closeUp }: Swatch,
  sources: Sources,
): Promise<Draw> {
  const type = wordSize ? await sources.loadType(look.fontId) : null;
  const file = photoOf(look)?.file;
  const photo = file ? await sources.loadPhoto(file).catch(() => null) : null;
  const zoom = closeUp ? CLOSE_UP_ZOOM : 1;
  const stage = setStage(look, { width: width * zoom, height: height * zoom });

  return (canvas) => {
    if (closeUp)
      canvas.translate(closeUp[0] * width * (1 - zoom), closeUp[1] * height * (1 - zoom));
    if (closeUp && stage.ornament?.lattice) {
      canvas.drawColor(colorOf(stage.inks.ground));
      canvas.scale(stage.scale, stage.scale);
      return drawFullLattice(canvas, stage.ornament.lattice, stage);
    }
    drawBackdrop(canvas, stage, photo);
    if (!type || !wordSize) return;
    const size = wordSize * width;
    const middle = (stage.textBox.y + stage.textBox.height / 2) * stage.scale;
    const word = unjustified(LOOKS.sampleWord, type.measure);
    type.write(
      canvas,
      { ...word, size, x: width / 2, baseline: middle + size * 0.28 },
      { color: colorOf(stage.inks.text) },
    );
  };
}

/**
 * Swatches are plain images, since a live canvas each would cost a GPU context each. They are
 * drawn one at a time, with a gap between them for the user's taps.
 */
export function createSwatches(sources: Sources) {
  const drawn = new Map<string, string>();
  const queue = new Mutex();
  const find = (swatch: Swatch) => drawn.get(JSON.stringify(swatch)) ?? null;

  async function draw(swatch: Swatch) {
    const picture = await prepare(swatch, sources);
    await new Promise((resume) => setTimeout(resume));
    const uri = `data:image/jpeg;base64,${rasterise(swatch, picture, (image) => image.encodeToBase64(ImageFormat.JPEG, 95))}`;
    if (drawn.size >= MAX_KEPT) drawn.delete([...drawn.keys()][0]);
    drawn.set(JSON.stringify(swatch), uri);
    return uri;
  }

  return {
    find,
    /** A data URI, or null if the swatch was no longer wanted when its turn came. */
    request: (swatch: Swatch, signal: AbortSignal) =>
      queue.runExclusive(() => (signal.aborted ? null : (find(swatch) ?? draw(swatch)))),
  };
}
