import type { Status } from '@/domain/threshold-rules';

import type { IconName } from './icon';
import type { ColorName } from './tokens';

interface StatusStyle {
  value: ColorName;
  label: ColorName;
  background: ColorName;
  icon: IconName | null;
}

export const STATUS_STYLES: Record<Status, StatusStyle> = {
  within: {
    value: 'statusWithin',
    label: 'statusWithin',
    background: 'statusWithinBackground',
    icon: 'check',
  },
  flagged: {
    value: 'statusFlagged',
    label: 'statusFlagged',
    background: 'statusFlaggedBackground',
    icon: 'warning',
  },
  notEvaluated: { value: 'text', label: 'textMuted', background: 'surfaceAlt', icon: null },
};
