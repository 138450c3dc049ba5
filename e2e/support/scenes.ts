import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, resolve } from 'node:path';

const FOLDER = resolve('e2e/scenes');
const load = createRequire(`${FOLDER}/`);

/**
 * Every screen and state. Each file of e2e/scenes exports `scenes`: by name, a function that
 * brings a fresh page to that state.
 */
export const ALL_SCENES = readdirSync(FOLDER).flatMap((file) =>
  Object.entries(load(`./${file}`).scenes).map(([state, stage]) => ({
    name: `${basename(file, '.ts')}-${state}`,
    stage,
  })),
);

/** Waits for fonts, and for the fades that end. */
export function settle(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    const fades = document.getAnimations().filter((a) => a.effect.getTiming().iterations === 1);
    await Promise.allSettled(fades.map((animation) => animation.finished));
  });
}
