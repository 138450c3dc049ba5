import { clamp, type Box, type Point, type Size } from './geometry';
import type { Photo } from './look';

/** Where the whole photo lies when it covers the page. It never leaves an edge bare. */
export function placePhoto({ x, y, zoom }: Photo, image: Size, page: Size): Box {
  const scale = Math.max(page.width / image.width, page.height / image.height) * zoom;
  const [width, height] = [image.width * scale, image.height * scale];
  return { x: (page.width - width) * x, y: (page.height - height) * y, width, height };
}

/** The photo after a finger has dragged it this far across the page. */
export function dragPhoto(photo: Photo, [dx, dy]: Point, image: Size, page: Size): Photo {
  const { width, height } = placePhoto(photo, image, page);
  const slide = (from: number, by: number, overflow: number) =>
    overflow < 1 ? from : clamp(from - by / overflow, 0, 1);
  return {
    ...photo,
    x: slide(photo.x, dx, width - page.width),
    y: slide(photo.y, dy, height - page.height),
  };
}
