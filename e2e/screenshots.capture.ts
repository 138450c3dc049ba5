import { test } from './support/app';
import { ALL_SCENES, settle } from './support/scenes';

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

const VIEWS = [
  ...Object.entries(SIZES).flatMap(([size, viewport]) =>
    ['light', 'dark'].map((colorScheme) => ({
      view: `${size}-${colorScheme}`,
      viewport,
      colorScheme,
    })),
  ),
  { view: 'large-text', viewport: SIZES.phone, colorScheme: 'light', textScale: 1.5 },
  { view: 'whole', viewport: { width: 390, height: 1600 }, colorScheme: 'light' },
];

/** A browser has no system text size, so this does to each text what a phone would. */
function enlargeText(scale) {
  const texts = [...document.querySelectorAll('[dir=auto]:not([aria-hidden]), input, textarea')];
  const sizes = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    };
  });
  texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
}

for (const { view, viewport, colorScheme, textScale } of VIEWS) {
  test.describe(view, () => {
    test.use({ viewport, colorScheme });
    for (const { name, stage } of ALL_SCENES) {
      test(name, async ({ page }) => {
        await stage(page);
        await settle(page);
        if (textScale) await page.evaluate(enlargeText, textScale);
        await page.screenshot({ path: `screenshots/${view}/${name}.png` });
      });
    }
  });
}
