import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const load = createRequire(import.meta.url);

/** Skia's API on CanvasKit, for vitest: real shaping and real pixels, without React Native. */
export async function headlessSkia() {
  const canvasKit = await load('canvaskit-wasm/bin/full/canvaskit')();
  const { JsiSkApi } = load('@shopify/react-native-skia/lib/commonjs/skia/web');
  return {
    ...load('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia: JsiSkApi(canvasKit),
  };
}

/** Under vitest an imported font stands for its path from the project's root. */
export const readFont = async (path) => new Uint8Array(readFileSync(`.${path}`));
