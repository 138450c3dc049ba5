/**
 * Skia's web view ignores `colorSpace="srgb"` and marks its pixels as Display P3, so a captured
 * card comes out more vivid than the colors chosen. This keeps canvases in sRGB, as on a phone.
 */
export function keepCanvasesInSrgb() {
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
    get: () => 'srgb',
    set() {},
  });
}
