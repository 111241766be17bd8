import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_TRACE_PATH, palettes, radii } from './tokens';

export function BrandMark(): ReactElement {
  return (
    <Svg aria-hidden width={40} height={40} viewBox="0 0 40 40">
      <Rect width={40} height={40} rx={radii.chip} fill={palettes.light.heroStart} />
      <Path
        d={BRAND_TRACE_PATH}
        fill="none"
        stroke={palettes.light.onHero}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
