export const isDark = (r, g, b) => Math.max(r, g, b) < 130;
export const isPale = (r, g, b) => Math.min(r, g, b) > 215;
export const isRed = (r, g, b) => r > 150 && g < 70 && b < 70;
export const isGreen = (r, g, b) => g > r + 30 && g > b + 30;
export const isBlue = (r, g, b) => b > r + 50 && b > g + 25;

/** How much of a region passes a test. The region is left, top, right and bottom, from 0 to 1. */
export function shareOf(
  { width, height, data },
  passes,
  [left, top, right, bottom] = [0, 0, 1, 1],
) {
  let [found, all] = [0, 0];
  for (let y = Math.floor(top * height); y < bottom * height; y++) {
    for (let x = Math.floor(left * width); x < right * width; x++, all++) {
      const at = (y * width + x) * 4;
      if (passes(data[at], data[at + 1], data[at + 2])) found++;
    }
  }
  return found / all;
}
