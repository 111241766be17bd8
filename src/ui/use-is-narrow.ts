import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

const NARROW_WIDTH = 360;

/** Returns true on a small phone, and on a larger one whose text is enlarged. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < NARROW_WIDTH;
}
