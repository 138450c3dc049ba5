import type { Direction } from './lookIds';

export interface NamedColor {
  name: string;
  color: string;
}

const named = (colors: Record<string, string>): NamedColor[] =>
  Object.entries(colors).map(([color, name]) => ({ name, color }));

/** For text, ornaments and the brush: pale ones for dark grounds, then deep ones for paper. */
export const INK_COLORS = named({
  '#FFFFFF': 'أبيض',
  '#F6EBD8': 'عاجي',
  '#DDB962': 'ذهبي',
  '#E09A45': 'زعفراني',
  '#F2B8C0': 'وردي',
  '#9BE3DC': 'فيروزي',
  '#1A1A1A': 'أسود',
  '#5A3A1A': 'بنّي',
  '#B3261E': 'قرمزي',
  '#14523F': 'زمرّدي',
  '#1B3A78': 'نيلي',
  '#5B2A6B': 'أرجواني',
});

export const GROUND_COLORS = named({
  '#FBFAF7': 'لؤلؤي',
  '#F3E6C8': 'ورقي',
  '#E4C9A0': 'رملي',
  '#F6DEDC': 'وردي فاتح',
  '#DCE6D5': 'فستقي',
  '#D9E7EE': 'سماوي',
  '#0E0D0C': 'فحمي',
  '#10243F': 'كحلي',
  '#0B4A55': 'أزرق بحري',
  '#0F3D30': 'أخضر داكن',
  '#4A4A22': 'زيتوني',
  '#7A4527': 'طيني',
  '#33200F': 'لون القهوة',
  '#6E1716': 'عنّابي',
  '#3F1533': 'باذنجاني',
  '#2A2457': 'بنفسجي',
  '#1D4E89': 'أزرق',
  '#34383F': 'رمادي',
});

const gradient = (name: string, from: string, to: string, direction: Direction) => ({
  name,
  gradient: { type: 'gradient' as const, from, to, direction },
});

export const READY_GRADIENTS = [
  gradient('ليل', '#16304F', '#081324', 'radial'),
  gradient('سَحَر', '#060A22', '#33295F', 'down'),
  gradient('شفق', '#2A1B4D', '#9A3B3B', 'down'),
  gradient('واحة', '#0F4435', '#06231C', 'down'),
  gradient('خليج', '#0B525E', '#06263C', 'slant'),
  gradient('جمر', '#7A1E14', '#1F0806', 'radial'),
  gradient('عود', '#3D2515', '#1C0F08', 'radial'),
  gradient('كُحل', '#33363D', '#0C0D10', 'slant'),
  gradient('ضحى', '#FCEFD9', '#F3C08D', 'down'),
  gradient('فجر', '#CFE0F2', '#FBE3D2', 'down'),
  gradient('ورد', '#FDF1EE', '#F3D2D2', 'radial'),
  gradient('ندى', '#F4F7EA', '#BFDCCB', 'slant'),
];
