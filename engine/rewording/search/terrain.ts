/** All the points of one meter, and every place among them where a rhythm fits. */
import { remembering } from '../work';
import { ANY_WORD } from './graph';
import { landingsOf, type Point } from './track';

/** A rhythm's way from one point to another. */
interface Stride {
  from: number;
  to: Point;
  cost: number;
}

/** Strides that stay within a hemistich, and those that end one. */
interface Strides {
  onward: Stride[];
  closing: Stride[];
}

export interface Terrain {
  points: Point[];
  /** The points at which a hemistich opens. */
  openings: Point[];
  stridesOf(beats: string, opensLine: boolean): Strides;
}

/** Gives each point that the starts lead to its `seat`. */
export function surveyTerrain(starts: Point[]): Terrain {
  const reached = new Set(starts);
  for (const point of reached)
    for (const beat of '01')
      for (const landing of landingsOf(point, beat)) reached.add(landing.point);
  const points = [...reached];
  points.forEach((point, seat) => (point.seat = seat));
  const openings = points.filter(
    (point) => starts.includes(point) || (point.next !== ANY_WORD && !point.darb),
  );

  function stridesFrom(origins: Point[]) {
    const stridesOf: (beats: string) => Strides = remembering((beats) => {
      if (!beats)
        return { onward: origins.map((to) => ({ from: to.seat, to, cost: 0 })), closing: [] };
      const strides: Strides = { onward: [], closing: [] };
      const beat = beats[beats.length - 1];
      for (const { from, to, cost } of stridesOf(beats.slice(0, -1)).onward)
        for (const landing of landingsOf(to, beat))
          (landing.point.next === ANY_WORD ? strides.onward : strides.closing).push({
            from,
            to: landing.point,
            cost: cost + landing.cost,
          });
      return strides;
    });
    return stridesOf;
  }

  const fromOpenings = stridesFrom(openings);
  const fromMidline = stridesFrom(points.filter((point) => !openings.includes(point)));
  return {
    points,
    openings,
    stridesOf: (beats, opensLine) => (opensLine ? fromOpenings : fromMidline)(beats),
  };
}
