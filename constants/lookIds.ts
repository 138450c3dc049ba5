// Stored looks name these, so an id may be added but never renamed or removed.

export const FACE_IDS = [
  'amiri',
  'ruqaa',
  'kufi',
  'nastaliq',
  'scheherazade',
  'rakkas',
  'naskh',
  'lateef',
  'cairo',
  'tajawal',
  'plex',
] as const;
export const ORNAMENT_IDS = [
  'girih',
  'zellij',
  'arabesque',
  'mashrabiya',
  'shamsa',
  'sadu',
  'stars',
  'dunes',
  'waves',
  'laid',
  'vellum',
  'marbled',
] as const;
export const FRAME_IDS = [
  'ruled',
  'illuminated',
  'mihrab',
  'lobed',
  'cartouche',
  'corners',
  'pearls',
  'parapet',
] as const;
export const ARRANGEMENTS = ['stacked', 'staggered', 'columns'] as const;
export const DIRECTIONS = ['down', 'slant', 'across', 'radial'] as const;

export type FaceId = (typeof FACE_IDS)[number];
export type OrnamentId = (typeof ORNAMENT_IDS)[number];
export type FrameId = (typeof FRAME_IDS)[number];
export type Arrangement = (typeof ARRANGEMENTS)[number];
export type Direction = (typeof DIRECTIONS)[number];
