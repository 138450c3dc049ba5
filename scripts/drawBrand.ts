// Redraws the icon, splash and wordmark images in assets/images: `npm run brand`.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { PALETTES, type Scheme } from '../constants/theme';
import { chromiumOptions } from './chromium';

const RUQAA = readFileSync(
  require.resolve('@expo-google-fonts/aref-ruqaa/700Bold/ArefRuqaa_700Bold.ttf'),
).toString('base64');

const GOLD = PALETTES.light.gold;

/** The peg's own notation, read from the right: two moving letters, then a still one. */
function mark(scheme: Scheme, x: number, y: number, scale: number) {
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="none" stroke-linecap="round">
    <path d="M46 -29 L30 29 M19 -29 L3 29" stroke="${PALETTES[scheme].ink}" stroke-width="9" />
    <circle cx="-31" cy="15" r="14.5" stroke="${GOLD}" stroke-width="8" />
  </g>`;
}

function name(scheme: Scheme, x: number, y: number, size: number) {
  return `<text x="${x}" y="${y}" font-size="${size}" font-family="Ruqaa" text-anchor="middle"
    fill="${PALETTES[scheme].ink}">وَتَد</text>`;
}

const SQUARE = { width: 1024, height: 1024 };
const GROUND = `<rect width="100%" height="100%" fill="${PALETTES.dark.page}" />`;

const IMAGES = [
  { file: 'icon', ...SQUARE, body: GROUND + mark('dark', 512, 505, 6) },
  { file: 'icon-foreground', ...SQUARE, body: mark('dark', 512, 508, 4.2) },
  ...(['light', 'dark'] as const).flatMap((scheme) => [
    {
      file: `splash-${scheme}`,
      ...SQUARE,
      body: mark(scheme, 512, 300, 3.8) + name(scheme, 512, 790, 330),
    },
    {
      file: `wordmark-${scheme}`,
      width: 480,
      height: 240,
      body: mark(scheme, 382, 130, 1.85) + name(scheme, 135, 172, 170),
    },
  ]),
];

async function drawAll() {
  const browser = await chromium.launch(chromiumOptions);
  for (const { file, width, height, body } of IMAGES) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`
      <style>
        @font-face { font-family: Ruqaa; src: url(data:font/ttf;base64,${RUQAA}) }
        body { margin: 0 }
      </style>
      <svg width="${width}" height="${height}" display="block">${body}</svg>`);
    await page.evaluate('document.fonts.ready');
    await page.screenshot({ path: `assets/images/${file}.png`, omitBackground: file !== 'icon' });
  }
  await browser.close();
}

void drawAll();
