import type { OrnamentId } from '../../../constants/lookIds';
import type { Size } from '../geometry';
import type { Ornament } from './figure';
import { arabesque, mashrabiya } from './lattices';
import { laid, marbled, vellum } from './papers';
import { sadu } from './sadu';
import { dunes, stars, waves } from './scenery';
import { shamsa } from './shamsa';
import { girih, zellij } from './strapwork';

export const ORNAMENTS: Record<OrnamentId, (page: Size) => Ornament> = {
  girih,
  zellij,
  arabesque,
  mashrabiya,
  shamsa,
  sadu,
  stars,
  dunes,
  waves,
  laid,
  vellum,
  marbled,
};
