import { useMemo } from 'react';

import type { Look } from '../../services/looks/look';
import { setStage, type Stage } from '../../services/looks/stage';

/** One stage for as long as the look and the surface stay, so that its pictures are kept too. */
export function useStage(
  look: Look,
  width: number,
  height: number,
  unsafeX = 0,
  unsafeY = 0,
): Stage {
  return useMemo(
    () => setStage(look, { width, height }, [unsafeX, unsafeY]),
    [look, width, height, unsafeX, unsafeY],
  );
}
