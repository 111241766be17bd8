import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

const NARROW_WIDTH = 360;

/** Returns the factor by which the app's text is enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns true on a small phone, and on a larger one whose text is enlarged. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_WIDTH;
}
