import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { dragPhoto, placePhoto } from './photoPlacement';

const side = fc.integer({ min: 1, max: 4000 });
const size = fc.record({ width: side, height: side });
const drag = fc.integer({ min: -5000, max: 5000 });

test('a photo covers the page however it is zoomed and dragged', () => {
  const covers = (image, page, zoom, by) => {
    const box = placePhoto(dragPhoto({ x: 0.5, y: 0.5, zoom }, by, image, page), image, page);
    return (
      box.x < 0.01 &&
      box.y < 0.01 &&
      box.x + box.width > page.width - 0.01 &&
      box.y + box.height > page.height - 0.01
    );
  };
  fc.assert(fc.property(size, size, fc.constantFrom(1, 1.5, 4), fc.tuple(drag, drag), covers), {
    seed: 3,
  });
});

test('a photo moves as far as the finger does', () => {
  const [photo, image, page] = [
    { x: 0.5, y: 0.5, zoom: 1 },
    { width: 400, height: 100 },
    { width: 100, height: 100 },
  ];
  const moved = placePhoto(dragPhoto(photo, [30, 30], image, page), image, page);
  expect(moved.x).toBeCloseTo(placePhoto(photo, image, page).x + 30);
  expect(moved.y).toBeCloseTo(0);
});
