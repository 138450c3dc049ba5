import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

import { westernDigits } from '../../constants/strings/numbers';
import type { Background, Gradient, Look } from './look';

extend([a11y]);

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
const LAPIS = '#0B1C4D';

/** WCAG contrast ratios. */
const READABLE = 4.5;
const CRISP = 9;
const VISIBLE = 2;

/** What a look paints with, once its automatic choices are made. */
export interface Inks {
  text: string;
  tint: string;
  /** The background's middle tone. */
  ground: string;
  isDark: boolean;
  /** A pale color that shows on `shade`. */
  light: string;
  /** Darker than all of them: black wool, shadow, and the lapis behind gilding. */
  shade: string;
  /** A soft wash behind the text, where the background is too varied for any one color. */
  veil: { color: string; opacity: number } | null;
}

export const toHex = (color: Parameters<typeof colord>[0]) => colord(color).toHex().toUpperCase();

/** A color code as typed or pasted: three or six digits of either kind, with or without its #. */
export function parseHex(typed: string): string | null {
  if (typed.length > 40) return null;
  const digits = westernDigits(typed).replace(/[#\s\p{Cf}]/gu, '');
  return /^([0-9a-f]{3}){1,2}$/i.test(digits) ? toHex(`#${digits}`) : null;
}

/** Mixes in sRGB, as Skia does in a gradient or under a translucent layer. */
export function blend(under: string, over: string, share: number): string {
  const [from, to] = [colord(under).toRgb(), colord(over).toRgb()];
  const mixed = (channel: 'r' | 'g' | 'b') => from[channel] + (to[channel] - from[channel]) * share;
  return toHex({ r: mixed('r'), g: mixed('g'), b: mixed('b') });
}

const span = (from: string, to: string) => [0, 0.25, 0.5, 0.75, 1].map((at) => blend(from, to, at));

/** The range of colors that text may meet on this background. */
export function tonesOf(background: Background): string[] {
  if (background.type === 'color') return [background.color];
  if (background.type === 'gradient') return span(background.from, background.to);
  const { shadow, highlight, dim } = background;
  return span(blend(shadow, BLACK, dim), blend(highlight, BLACK, dim));
}

export function groundOf(background: Background): string {
  const tones = tonesOf(background);
  return tones[Math.floor(tones.length / 2)];
}

/** The background itself if it is a gradient, or else one to start from that resembles it. */
export function asGradient(background: Background): Gradient {
  if (background.type === 'gradient') return background;
  const from = groundOf(background);
  return { type: 'gradient', from, to: blend(from, BLACK, 0.25), direction: 'down' };
}

export const worstContrast = (color: string, tones: string[]) =>
  Math.min(...tones.map((tone) => colord(color).contrast(tone)));

/** Black or white, whichever stands out more from these tones. */
export const poleAgainst = (tones: string[]) =>
  worstContrast(WHITE, tones) >= worstContrast(BLACK, tones) ? WHITE : BLACK;

/** The nearest lighter or darker shade of a color that reaches this contrast, or its limit. */
function shadeAgainst(color: string, tones: string[], contrast: number): string {
  if (worstContrast(color, tones) >= contrast) return color;
  const pole = poleAgainst(tones);
  const step = pole === WHITE ? 3 : -3;
  const { h, s, l: start } = colord(color).toHsl();
  for (let l = start + step; l > 0 && l < 100; l += step) {
    const shade = toHex({ h, s, l });
    if (worstContrast(shade, tones) >= contrast) return shade;
  }
  return pole;
}

/** How opaque a wash of this color must be for the text to read through it. */
export function washNeeded(text: string, wash: string, tones: string[]): number {
  const readsAt = (share: number) =>
    worstContrast(
      text,
      tones.map((tone) => blend(tone, wash, share)),
    ) >= READABLE;
  let twentieths = 0;
  while (twentieths < 20 && !readsAt(twentieths / 20)) twentieths++;
  return twentieths / 20;
}

export function inksOf({ background, textColor, tint }: Look): Inks {
  const tones = tonesOf(background);
  const text = textColor ?? shadeAgainst(tint, tones, CRISP);
  const color = poleAgainst([text]);
  const opacity = textColor === null ? washNeeded(text, color, tones) : 0;
  const ground = groundOf(background);
  const isDark = poleAgainst([ground]) === WHITE;
  return {
    text,
    tint: shadeAgainst(tint, [ground], VISIBLE),
    ground,
    isDark,
    light: isDark ? blend(tint, WHITE, 0.8) : ground,
    shade: isDark ? blend(ground, BLACK, 0.72) : blend(LAPIS, tint, 0.08),
    veil: opacity > 0 ? { color, opacity } : null,
  };
}

export const isHardToRead = ({ textColor, background }: Look) =>
  textColor !== null && worstContrast(textColor, tonesOf(background)) < READABLE;

/** A shade of the user's own color that reads; where none does, null for automatic. */
export function mendedTextColor({ textColor, tint, background }: Look): string | null {
  const tones = tonesOf(background);
  const shade = shadeAgainst(textColor ?? tint, tones, READABLE + 1.5);
  return worstContrast(shade, tones) >= READABLE ? shade : null;
}
