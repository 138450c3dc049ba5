import type { FrameId } from '../../../constants/lookIds';
import type { Size } from '../geometry';
import { cartouche, lobed, mihrab } from './arches';
import { corners, illuminated, parapet, pearls, ruled } from './borders';
import type { Frame } from './figure';

export const FRAMES: Record<FrameId, (page: Size) => Frame> = {
  ruled,
  illuminated,
  mihrab,
  lobed,
  cartouche,
  corners,
  pearls,
  parapet,
};
