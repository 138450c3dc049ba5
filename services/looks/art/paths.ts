import { midpoint, polar, times, type Box, type Point } from '../geometry';

export const pair = ([x, y]: Point) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

export const polyline = (points: Point[]) => `M${points.map(pair).join('L')}`;

const polygon = (points: Point[]) => `${polyline(points)}Z`;

/** A curve that rounds each corner of the polyline, and keeps its two ends. */
export function smooth(points: Point[]): string {
  const bends = points
    .slice(1, -1)
    .map((point, index) => `Q${pair(point)} ${pair(midpoint(point, points[index + 2]))}`);
  return `M${pair(points[0])}${bends.join('')}L${pair(points[points.length - 1])}`;
}

export const rectangle = ({ x, y, width, height }: Box) =>
  `M${pair([x, y])}h${width}v${height}h${-width}Z`;

export function circle(radius: number, [x, y]: Point = [0, 0]): string {
  const arcTo = (end: number) => `A${pair([radius, radius])} 0 1 1 ${pair([end, y])}`;
  return `M${pair([x - radius, y])}${arcTo(x + radius)}${arcTo(x - radius)}Z`;
}

export function star(tips: number, outer: number, inner: number, centre?: Point): string {
  const corner = (index: number) =>
    polar(index % 2 === 0 ? outer : inner, (index * 180) / tips - 90, centre);
  return polygon(times(tips * 2, corner));
}

export const diamond = (halfWidth: number, halfHeight: number, centre?: Point) =>
  star(2, halfHeight, halfWidth, centre);
