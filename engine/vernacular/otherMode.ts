import type { VerseScan } from '../meter/types';

type Scans = Record<'classical' | 'vernacular', VerseScan>;

/** The odds, in nats, that the words must give the other mode, by how much lower its `misfit` is. */
const NEEDED_ODDS = [4, 1.5, 0];

/** 0 for a sound verse, 1 for a broken one, and 2 for one whose meter is not recognised. */
function misfit({ meter, hemistichs }: VerseScan): number {
  return meter ? Number(hemistichs.some(({ breaks }) => breaks.length)) : 2;
}

/**
 * Whether text scanned in `mode` plainly belongs to the other one, from its unpinned scans in
 * both. The fit alone cannot say: a broken line of fuṣḥā often scans once its endings are dropped.
 * So the words have to be the other mode's too.
 */
export function belongsToOtherMode(mode: keyof Scans, { classical, vernacular }: Scans): boolean {
  const [own, other, sign] =
    mode === 'classical' ? [classical, vernacular, 1] : [vernacular, classical, -1];
  if (!other.meter || misfit(other) > misfit(own)) return false;
  const odds = sign * (vernacular.dialectOdds ?? 0);
  return odds >= NEEDED_ODDS[misfit(own) - misfit(other)];
}
