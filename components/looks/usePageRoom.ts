import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, SPACE } from '../../constants/theme';
import type { Size } from '../../services/looks/geometry';

/** The page's column between its margins, and its height between the system's bars. */
export function usePageRoom(): Size {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return {
    width: Math.floor(Math.min(width, COLUMN.maxWidth)) - 2 * SPACE.page,
    height: height - top - bottom,
  };
}
