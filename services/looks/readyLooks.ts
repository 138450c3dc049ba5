import type { Direction } from '../../constants/lookIds';
import type { Background, Look } from './look';

export interface NamedLook {
  name: string;
  look: Look;
}

const solid = (color: string): Background => ({ type: 'color', color });
const fade = (from: string, to: string, direction: Direction): Background => ({
  type: 'gradient',
  from,
  to,
  direction,
});

export function plainLook(background: Background, tint: string): Look {
  const type = {
    fontId: 'amiri',
    fontSize: 100,
    showsMarks: true,
    arrangement: 'stacked',
  } as const;
  return { ...type, textColor: null, tint, background, ornament: null, frame: null };
}

function ready(
  name: string,
  choices: Pick<Look, 'tint' | 'background'> & Partial<Look>,
): NamedLook {
  return { name, look: { ...plainLook(choices.background, choices.tint), ...choices } };
}

/** Their text color is automatic, so each stays readable when its background is changed. */
export const READY_LOOKS = [
  ready('لازَوَرد', {
    fontId: 'amiri',
    tint: '#DDB962',
    background: fade('#16304F', '#081324', 'radial'),
    ornament: 'girih',
  }),
  ready('مخطوطة', {
    fontId: 'scheherazade',
    tint: '#A9702B',
    background: solid('#F3E6C8'),
    ornament: 'vellum',
    frame: 'ruled',
  }),
  ready('محراب', {
    fontId: 'amiri',
    tint: '#D9BE78',
    background: fade('#0F4435', '#06231C', 'down'),
    ornament: 'arabesque',
    frame: 'mihrab',
  }),
  ready('سَدو', {
    fontId: 'rakkas',
    tint: '#E09A45',
    background: fade('#861F1B', '#681412', 'radial'),
    ornament: 'sadu',
  }),
  ready('أندلس', {
    fontId: 'kufi',
    tint: '#1D6C93',
    background: solid('#FAF6EC'),
    ornament: 'zellij',
    frame: 'lobed',
  }),
  ready('سَمَر', {
    fontId: 'nastaliq',
    tint: '#E3E1FA',
    background: fade('#060A22', '#33295F', 'down'),
    ornament: 'stars',
  }),
  ready('كثبان', {
    fontId: 'ruqaa',
    tint: '#B9582B',
    background: fade('#FCEFD9', '#F3C08D', 'down'),
    ornament: 'dunes',
    arrangement: 'staggered',
  }),
  ready('تذهيب', {
    fontId: 'naskh',
    tint: '#C79F45',
    background: solid('#FBF4E2'),
    ornament: 'laid',
    frame: 'illuminated',
  }),
  ready('مشربية', {
    fontId: 'ruqaa',
    tint: '#E2A866',
    background: fade('#3D2515', '#1C0F08', 'radial'),
    ornament: 'mashrabiya',
    frame: 'cartouche',
  }),
  ready('بحر', {
    fontId: 'tajawal',
    tint: '#9BE3DC',
    background: fade('#0B525E', '#06263C', 'slant'),
    ornament: 'waves',
    arrangement: 'staggered',
  }),
  ready('ورد دمشقي', {
    fontId: 'lateef',
    tint: '#A8455E',
    background: fade('#FDF1EE', '#F3D2D2', 'radial'),
    frame: 'corners',
  }),
  ready('شمسة', {
    fontId: 'kufi',
    tint: '#CFA850',
    background: solid('#0E0D0C'),
    ornament: 'shamsa',
  }),
  ready('إبرو', {
    fontId: 'nastaliq',
    tint: '#3C7268',
    background: solid('#F1EEDF'),
    ornament: 'marbled',
    frame: 'cartouche',
  }),
  ready('نجد', {
    fontId: 'cairo',
    tint: '#F6EBD8',
    background: fade('#87502E', '#63361D', 'down'),
    frame: 'parapet',
  }),
  ready('دانة', {
    fontId: 'scheherazade',
    tint: '#EBD5DA',
    background: fade('#521A3D', '#260A1E', 'radial'),
    frame: 'pearls',
  }),
  ready('صفاء', {
    fontId: 'plex',
    tint: '#77716A',
    background: solid('#FBFAF7'),
    showsMarks: false,
  }),
];

export const DEFAULT_LOOK = READY_LOOKS[0].look;
