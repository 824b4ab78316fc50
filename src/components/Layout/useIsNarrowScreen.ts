import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme/tokens';

const NARROW_WIDTH = 360;

/** True on a small phone, and on a larger one whose text is enlarged. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < NARROW_WIDTH;
}
