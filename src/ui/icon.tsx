import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from './palette';
import type { ColorName } from './tokens';

const CIRCLE = 'M21 12a9 9 0 1 1-18 0a9 9 0 1 1 18 0';

/** Stroked paths in a 24 × 24 box. */
const ICON_PATHS = {
  arrowUp: 'M12 19V5M6 11l6-6 6 6',
  calendar: 'M5 6h14v14H5zM5 10.5h14M9 3.5V7M15 3.5V7',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevronDown: 'M6 9l6 6 6-6',
  chevronLeft: 'M15 5l-7 7 7 7',
  chevronRight: 'M9 6l6 6-6 6',
  chevronUp: 'M6 15l6-6 6 6',
  clock: `${CIRCLE}M12 7v5l3 2`,
  close: 'M6 6l12 12M18 6L6 18',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  document: 'M6 3h8l4 4v14H6zM9.5 12h5M9.5 16h5',
  folder: 'M3 7a2 2 0 0 1 2-2h4l2 2.5h8a2 2 0 0 1 2 2V17a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2z',
  hourglass: 'M6 3h12M6 21h12M7.5 3v4l4.5 5 4.5-5V3M7.5 21v-4l4.5-5 4.5 5v4',
  import: 'M12 4v11M7.5 11l4.5 4.5 4.5-4.5M5 20h14',
  info: `${CIRCLE}M12 11v5M12 8v.01`,
  lock: 'M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 0 1 7 0v3',
  more: 'M4.5 12h1M11.5 12h1M18.5 12h1',
  pause: 'M9 6v12M15 6v12',
  person: 'M16 8a4 4 0 1 1-8 0a4 4 0 1 1 8 0M4.5 20.5c1-4 4-5.5 7.5-5.5s6.5 1.5 7.5 5.5',
  play: 'M8 5.5v13L18.5 12z',
  plus: 'M12 5v14M5 12h14',
  print: 'M7 8V3h10v5M7 17H4V8h16v9h-3M7 13h10v8H7z',
  pulse: 'M3 12.5h4L9.5 6l4 12 2.5-5.5h5',
  search: 'M18 11a7 7 0 1 1-14 0a7 7 0 1 1 14 0M16.5 16.5L21 21',
  share: 'M12 15V3M8 7l4-4 4 4M8 11H5v10h14V11h-3',
  sigma: 'M17.5 5h-11l6 7-6 7h11',
  sliders: 'M4 8h16M4 16h16M15 5v6M9 13v6',
  stop: 'M7 7h10v10H7z',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
  undo: 'M8 5L4 9l4 4M4 9h10a5.5 5.5 0 0 1 0 11h-4',
  warning: 'M12 4l9.5 16h-19zM12 10v4M12 17v.01',
};

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  name,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={palette[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
